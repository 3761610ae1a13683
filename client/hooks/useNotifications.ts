import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { localNotifications, type Permission } from "@/lib/device/localNotifications";
import { queueWrite } from "@/lib/outbox";
import { notificationsQuery, shownOnScreen } from "@/lib/push";
import { useApiQuery } from "@/lib/queries";
import { useSession } from "@/lib/session";
import type { Notification } from "@shared/api/notifications";
import type { NotificationKind } from "@shared/notificationKinds";

import { useIsForeground, useIsInView } from "./useIsInView";

interface About {
  patientId?: string;
  subjectId?: string;
}

const matches = (news: Notification, kinds: readonly string[], { patientId, subjectId }: About) =>
  kinds.includes(news.kind) &&
  (!patientId || news.patientId === patientId) &&
  (!subjectId || news.subjectId === subjectId);

/** Newest first. They come from the server, so badges work whatever the permission. */
export function useUnread(kinds: readonly NotificationKind[], about: About = {}) {
  const enabled = useSession((state) => state.status === "signedIn");
  const { data = [] } = useApiQuery(notificationsQuery, undefined, { enabled });
  return data.filter((news) => matches(news, kinds, about));
}

export const useUnreadCount = (kinds: readonly NotificationKind[], patientId?: string) =>
  useUnread(kinds, { patientId }).length;

/** While the calling screen is in view, these notifications count as read and raise no banner. */
export function useMarkRead(kinds: readonly NotificationKind[], { patientId, subjectId }: About = {}) {
  const inView = useIsInView();
  const unreadIds = useUnread(kinds, { patientId, subjectId })
    .map(({ id }) => id)
    .join();
  const kindList = kinds.join();

  useEffect(() => {
    if (!inView || !unreadIds) return;
    const body = { ids: unreadIds.split(",").slice(0, 500) };
    queueWrite("POST /notifications/read", { body }, { disposable: true }).catch(() => {});
  }, [inView, unreadIds]);

  useEffect(() => {
    if (!inView) return;
    const shows = (news: Notification) => matches(news, kindList.split(","), { patientId, subjectId });
    shownOnScreen.add(shows);
    return () => void shownOnScreen.delete(shows);
  }, [inView, kindList, patientId, subjectId]);
}

export function useNotificationTaps(open: (notification: Notification) => void) {
  const onTap = useEffectEvent(open);
  useEffect(() => localNotifications.onTap((news) => onTap(news)), []);
}

export function useNotificationPermission() {
  const [status, setStatus] = useState<Permission>();
  const isForeground = useIsForeground();
  // Again on return, since the user may have been in the system's settings.
  useEffect(() => {
    if (isForeground) localNotifications.permission().then(setStatus, () => {});
  }, [isForeground]);
  const request = useCallback(async () => {
    const answer = await localNotifications.requestPermission();
    setStatus(answer);
    return answer;
  }, []);
  return { status, request };
}
