import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryObserver } from "@tanstack/react-query";

import type { Notification } from "@shared/api/notifications";

import { callApi } from "./api";
import { localNotifications } from "./device/localNotifications";
import { i18n } from "./i18n";
import { newId } from "./ids";
import { removeById } from "./lists";
import { invalidateRoutes, defineQuery } from "./queries";
import { queryClient } from "./queryClient";
import { currentUser, currentUserId, useSession } from "./session";
import { createUserStore } from "./userStore";

export const notificationsQuery = defineQuery("GET /notifications", {
  pending: { "POST /notifications/read": (unread, { body }) => body.ids.reduce(removeById, unread) },
});

const useRaised = createUserStore("raisedNotifications", { until: "" });

/** What the screens in view already show, and so needs no banner. */
export const shownOnScreen = new Set<(notification: Notification) => boolean>();

async function raiseNew(unread: Notification[]) {
  const { until } = useRaised.getState();
  const fresh = unread.filter(({ createdAt }) => createdAt > until);
  if (!fresh[0]) return;
  useRaised.setState({ until: fresh[0].createdAt });
  const muted = currentUser()?.mutedNotifications ?? [];
  const wanted = fresh.filter(
    (news) => !muted.includes(news.kind) && ![...shownOnScreen].some((shows) => shows(news)),
  );
  if ((await localNotifications.permission()) !== "granted") return;
  const oneOfEachKind = new Map(wanted.reverse().map((news) => [news.kind, news]));
  for (const news of oneOfEachKind.values()) {
    await localNotifications.raise(i18n.t(`notifications.${news.kind}`), news);
  }
}

export function receiveNotification(news: Notification) {
  const isCurrent = notificationsQuery.update(undefined, (unread) => [news, ...removeById(unread, news.id)]);
  if (!isCurrent) void invalidateRoutes(["GET /notifications"]);
}

let registeredFor: string | undefined;

/** With no push vendor, the token is an id that this installation makes up once. */
export async function registerDevice() {
  const userId = currentUserId();
  if (registeredFor === userId) return;
  const token = (await AsyncStorage.getItem("deviceToken")) ?? newId();
  await AsyncStorage.setItem("deviceToken", token);
  await callApi("POST /devices", { body: { token, platform: localNotifications.platform } });
  registeredFor = userId;
}

function watchUnread() {
  return new QueryObserver(queryClient, notificationsQuery.options()).subscribe(() => {
    const unread = notificationsQuery.peek();
    if (unread) void Promise.allSettled([raiseNew(unread), localNotifications.setBadge(unread.length)]);
  });
}

/** Raises a notification for whatever is new, live or on catching up. */
export function startNotifications() {
  localNotifications.start(i18n.t("notifications.channel")).catch(() => {});
  let stop: (() => void) | undefined;
  useSession.subscribe(({ user }, before) => {
    if (user?.id === before.user?.id && user?.state === before.user?.state) return;
    stop?.();
    stop = undefined;
    // Later, since a change of state also empties the cache.
    if (user) setTimeout(() => currentUser() && (stop ??= watchUnread()));
    else void Promise.allSettled([localNotifications.setBadge(0), localNotifications.dismissAll()]);
  });
}
