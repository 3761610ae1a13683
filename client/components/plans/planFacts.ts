import type { TFunction } from "i18next";

import type { DoseInput, Plan } from "@shared/api/plans";
import type { Format } from "@shared/format";
import { estimatedMinutes } from "@shared/plans/dose";

export const sizeFacts = (items: readonly DoseInput[], t: TFunction) => [
  t("plans.exercises", { count: items.length }),
  ...(items.length > 0 ? [t("plans.minutes", { count: estimatedMinutes(items) })] : []),
];

export function periodText(
  plan: Pick<Plan, "startDate" | "endDate">,
  today: string,
  t: TFunction,
  format: Format,
) {
  const isThisYear = [plan.startDate, plan.endDate ?? today].every((day) =>
    day.startsWith(today.slice(0, 4)),
  );
  const date = (value: string) => format.date(value, isThisYear ? "short" : "medium");
  if (plan.endDate) return `${date(plan.startDate)} – ${date(plan.endDate)}`;
  return t("plans.from", { date: date(plan.startDate) });
}
