import { useMemo } from "react";

import { ledgerOf } from "@shared/adherence/ledger";
import { progressOf } from "@shared/adherence/progress";

import { useLogbook } from "./useCompletions";
import { usePlans, type PlanOwner } from "./usePlans";

export interface ProgressOwner extends PlanOwner {
  joinedOn: string | null;
}

/** A patient's plans and logs with the figures that follow from them, worked out on the device. */
export function useProgress({ id, timeZone, joinedOn }: ProgressOwner) {
  const plansAnswer = usePlans({ id, timeZone });
  const logbookAnswer = useLogbook(id);
  const { data: plans, today } = plansAnswer;
  const logbook = logbookAnswer.data;

  const data = useMemo(() => {
    if (!plans || !logbook) return undefined;
    const history = { plans, logs: logbook.logs, joinedOn };
    const zone = timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
    const ledger = ledgerOf(history);
    const progress = progressOf(
      { ...history, timeZone: zone, lastSyncAt: logbook.lastSyncAt },
      today,
      ledger,
    );
    return { history, ledger, progress };
  }, [plans, logbook, joinedOn, timeZone, today]);

  const error = plansAnswer.error ?? logbookAnswer.error;
  return {
    data,
    error,
    isPending: !data && !error,
    /** The device has no copy and the server gave none, so `data` may lack what is stored there. */
    isUnknown: plansAnswer.isUnknown || logbookAnswer.isUnknown,
    refetch: () => Promise.all([plansAnswer.refetch(), logbookAnswer.refetch()]),
  };
}
