import { joinFacts } from "@/components/Text";
import type { Tone } from "@/constants/theme";
import { i18n } from "@/lib/i18n";
import type { DayEntry } from "@shared/adherence/due";
import type { CalendarDate } from "@shared/dates";
import { formats } from "@shared/format";
import type { Language } from "@shared/languages";
import { amountText, doseChangeTexts, sideText } from "@shared/plans/doseText";

import { skipOf } from "./logging";

/** All that an exercise's card says, as plain values, so that a card renders only when its words change. */
export function entryFacts(entry: DayEntry, date: CalendarDate, language: Language) {
  const { t } = i18n;
  const { item, plan, state, news, timesDone, daysDone, nextDueOn } = entry;
  const skipReason = skipOf(entry)?.skipReason;
  const before = plan.revisions.find(
    ({ itemId, stopsOn }) => itemId === item.itemId && item.from && stopsOn === item.from,
  );
  const tags: { label: string; tone: Tone }[] = [];
  if (news) tags.push({ label: t(`today.news.${news}`), tone: "blue" });
  if (item.timesPerDay > 1 && (entry.isScheduled || timesDone > 0)) {
    const done = Math.min(timesDone, item.timesPerDay);
    const label = t("today.timesToday", { done, total: item.timesPerDay });
    tags.push({ label, tone: timesDone > 0 ? "success" : "accent" });
  }
  if (skipReason && state === "skipped") {
    const reason = t(`progress.skipReason.${skipReason}`);
    tags.push({ label: t("progress.skipped", { reason }), tone: "neutral" });
  }
  if (state === "rest" && nextDueOn) {
    tags.push({
      label: t("today.nextDue", { day: formats[language].day(nextDueOn, date) }),
      tone: "neutral",
    });
  }
  return {
    itemId: item.itemId,
    side: item.side,
    isDone: state === "done",
    amount: amountText(item, language),
    details: joinFacts([item.side && sideText(item.side, language), item.load]),
    changes: news === "changed" && before ? doseChangeTexts(before, item, language) : [],
    note: item.note,
    tags,
    week: t("today.lastDays", { done: daysDone, total: item.perWeek }),
    weekDots: Array.from({ length: item.perWeek }, (_, index) => index < daysDone),
    lastLogId: entry.logs.at(-1)?.id,
  };
}

export type EntryFacts = ReturnType<typeof entryFacts>;
