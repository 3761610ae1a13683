import type { IconName } from "@/components/Icon";
import { dropAttempt, isFinished, useAttempts } from "@/hooks/useAttempts";
import { addLog, undoLog, type NewLog } from "@/hooks/useCompletions";
import { errorText } from "@/lib/errorText";
import { i18n } from "@/lib/i18n";
import { confirm, showMenu, toast } from "@/lib/overlays";
import { currentUser } from "@/lib/session";
import type { DayEntry } from "@shared/adherence/due";
import { isDone } from "@shared/adherence/logs";
import { skipReasons, type SkipReason } from "@shared/plans/vocabulary";

const showFailure = (error: unknown) => toast.error(errorText(error));

/** Stores a log and, with a message, offers to undo it. False, with the reason shown, if the device could not store it. */
export async function logWithUndo(fields: NewLog, title: string, message: string | null) {
  try {
    const id = await addLog(currentUser()?.patient?.id ?? "", fields, title);
    if (message) toast.undo(message, () => void undoLog(id, title).catch(showFailure));
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}

const beingLogged = new Set<string>();

/** Logs an exercise as done, with whatever the player holds of it: pain, effort and comment. */
export async function logDone(planItemId: string, title: string, { quietly = false } = {}) {
  if (beingLogged.has(planItemId)) return false;
  beingLogged.add(planItemId);
  const attempt = useAttempts.getState().byItem[planItemId];
  const answers = attempt &&
    isFinished(attempt) && {
      localDate: attempt.localDate,
      painScore: attempt.painScore,
      effort: attempt.effort,
      comment: attempt.comment?.trim() || undefined,
    };
  const message = quietly ? null : i18n.t("today.ticked", { title });
  const isStored = await logWithUndo({ planItemId, ...answers }, title, message);
  if (isStored) dropAttempt(planItemId);
  beingLogged.delete(planItemId);
  return isStored;
}

/** Takes back the day's last tick, asking first if a pain score or comment would go with it. */
export async function untick({ logs }: DayEntry, title: string) {
  const log = logs.filter((log) => isDone(log) && !log.byTherapist).pop();
  if (!log) return toast.info(i18n.t("today.byTherapist"));
  const question = {
    title: i18n.t("today.takeBack.title"),
    message: i18n.t("today.takeBack.message"),
    confirmLabel: i18n.t("today.takeBack.confirm"),
  };
  if ((log.comment || typeof log.painScore === "number") && !(await confirm(question))) return;
  await undoLog(log.id, title).catch(showFailure);
}

export const skipOf = ({ logs }: DayEntry) => logs.find((log) => log.skipReason);

export function unskip(entry: DayEntry, title: string) {
  const skip = skipOf(entry);
  if (skip) undoLog(skip.id, title).catch(showFailure);
}

const reasonIcons: Record<SkipReason, IconName> = {
  pain: "zap",
  no_time: "clock",
  forgot: "bell-off",
  unsure: "help-circle",
  unwell: "thermometer",
};

export function askWhySkipped(planItemId: string, title: string, onSkipped?: () => void) {
  async function skip(skipReason: SkipReason) {
    if (!(await logWithUndo({ planItemId, skipReason }, title, i18n.t("today.skipped")))) return;
    onSkipped?.();
    dropAttempt(planItemId);
  }
  showMenu({
    title: i18n.t("today.skipWhy"),
    items: skipReasons.map((reason) => ({
      label: i18n.t(`progress.skipReason.${reason}`),
      icon: reasonIcons[reason],
      onPress: () => void skip(reason),
    })),
  });
}
