import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { reportError } from "@/lib/crashReports";
import { reminders } from "@/lib/device/reminders";
import { createUserStore } from "@/lib/userStore";
import { reminderMoments } from "@shared/adherence/reminders";

import { deviceTimeZone } from "./useAccount";
import { useIsForeground } from "./useIsInView";
import { useMyHistory } from "./useMyDay";
import { useNotificationPermission } from "./useNotifications";

const SETTLE_MS = 1500;

export const useReminderChoice = createUserStore("reminders", { isOn: false, times: ["18:00"] });

export function plannedReminders(history: Parameters<typeof reminderMoments>[0], times: readonly string[]) {
  // A time is empty while it is being typed.
  return reminderMoments(history, times.filter(Boolean), Date.now(), deviceTimeZone());
}

/** Keeps the device's reminders in step with the plans, the logs and the chosen times. */
export function useReminderSchedule() {
  const { t } = useTranslation();
  const { history, today } = useMyHistory();
  const { isOn, times } = useReminderChoice();
  const isForeground = useIsForeground();
  const { status } = useNotificationPermission();

  useEffect(() => {
    if (!isOn) reminders.clear().catch(reportError);
  }, [isOn]);

  useEffect(() => {
    if (!isOn || !history) return;
    const schedule = () =>
      void reminders
        .schedule(plannedReminders(history, times), {
          title: t("today.reminders.title"),
          body: t("today.reminders.body"),
          channel: t("common.nav.Reminders"),
        })
        .catch(reportError);
    // Later, so that a tick paints first. An app on its way to the background cannot wait.
    if (!isForeground) return schedule();
    const timer = setTimeout(schedule, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [isOn, times, history, today, isForeground, status, t]);
}
