import { useEffect } from "react";

import { deviceTimeZone } from "@/hooks/useAccount";
import { offlinePathsOf, useExercises } from "@/hooks/useExercises";
import { useIsForeground } from "@/hooks/useIsInView";
import { useMyPatientId } from "@/hooks/useMyDay";
import { usePlans } from "@/hooks/usePlans";
import { useReminderSchedule } from "@/hooks/useReminders";
import { useIsOnline } from "@/lib/connectivity";
import { reminders } from "@/lib/device/reminders";
import { useKeepOffline } from "@/lib/media";
import { isWriteTo, queueWrite } from "@/lib/outbox";
import { allWrites } from "@/lib/outbox/store";
import { currentUser } from "@/lib/session";
import { openTab } from "@/navigation/navigationRef";

function useDemosOffline() {
  const { data: plans } = usePlans({ id: useMyPatientId() });
  // Both languages, so that a change of language works without a connection too.
  const { byId } = useExercises("en");
  useExercises("de");
  useKeepOffline(
    plans
      ?.filter((plan) => plan.status === "active")
      .flatMap((plan) => plan.items.flatMap((item) => offlinePathsOf(byId.get(item.exerciseId)))),
  );
}

/** The server counts days in the patient's zone, so it has to hear of a journey. */
function useTimeZoneReport() {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  useEffect(() => {
    const timeZone = deviceTimeZone();
    const known = currentUser()?.patient?.timeZone;
    if (!isForeground || !isOnline || !known || known === timeZone) return;
    const isOnItsWay = allWrites().some(
      (write) => isWriteTo(write, "PATCH /me") && write.state !== "sent" && write.body.timeZone === timeZone,
    );
    if (!isOnItsWay) queueWrite("PATCH /me", { body: { timeZone } }, { disposable: true }).catch(() => {});
  }, [isForeground, isOnline]);
}

/** What a patient's device sees to, whichever screen is open. */
export function PatientUpkeep() {
  useDemosOffline();
  useTimeZoneReport();
  useReminderSchedule();
  useEffect(() => reminders.onTap(() => openTab("Today")), []);
  return null;
}
