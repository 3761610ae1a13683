import { useMemo } from "react";

import { invalidateRoutes } from "@/lib/queries";
import { useSession } from "@/lib/session";
import { dayOf } from "@shared/adherence/due";

import { useLogbook } from "./useCompletions";
import { usePlans } from "./usePlans";

/** Empty only in the moment between a sign-out and the end of the patient's screens. */
export const useMyPatientId = () => useSession(({ user }) => user?.patient?.id ?? "");

/** The signed-in patient's plans and logs, with what still waits in the outbox. */
export function useMyHistory() {
  const patientId = useMyPatientId();
  const plansAnswer = usePlans({ id: patientId });
  const logbookAnswer = useLogbook(patientId);
  // Plans that never reached the device must not read as "no exercises".
  const plans = plansAnswer.isUnknown ? undefined : plansAnswer.data;
  const logs = logbookAnswer.data?.logs;
  const history = useMemo(() => plans && logs && { plans, logs }, [plans, logs]);
  return {
    history,
    today: plansAnswer.today,
    isUnknown: plansAnswer.isUnknown,
  };
}

export function useMyDay() {
  const answer = useMyHistory();
  const { history, today } = answer;
  const day = useMemo(() => history && dayOf(history, today), [history, today]);
  return { ...answer, day };
}

export const refetchMyDay = async () =>
  invalidateRoutes(["GET /plans", "GET /patients/:id/logbook", "GET /exercises"]);
