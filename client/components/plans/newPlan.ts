import { putDraft } from "@/hooks/usePlanDrafts";
import { currentLanguage, i18n } from "@/lib/i18n";
import { newId } from "@/lib/ids";
import type { Plan } from "@shared/api/plans";
import { formats } from "@shared/format";
import { contentOf, emptyContent, type PlanContent, type PlanRow } from "@shared/plans/content";
import { continuationOf } from "@shared/plans/continuation";

/** Rows taken from a template or another plan. */
export interface Copy {
  name?: string;
  items: PlanRow[];
}

export function blankPlan(today: string): PlanContent {
  const name = i18n.t("plans.defaultName", { date: formats[currentLanguage()].date(today, "short") });
  return { ...emptyContent, name, startDate: today };
}

/** An empty plan takes the copy's name too. */
export const withCopy = (content: PlanContent, { name, items }: Copy): PlanContent => ({
  ...content,
  name: content.items.length === 0 && name ? name : content.name,
  items: [...content.items, ...items],
});

/** Begins a plan on this device, and gives its id for the editor. */
export function startDraft(patientId: string, today: string, copy: Copy) {
  const [id, base] = [newId(), blankPlan(today)];
  putDraft({ id, patientId, base, content: withCopy(base, copy) });
  return id;
}

/** Begins the plan that follows this one, with any `edits` that came too late for it. */
export function continueAsDraft(plan: Plan, today: string, edits?: PlanContent) {
  const items = edits?.items.map((row, order) => ({ ...row, order, planId: plan.id, lastChange: null }));
  const next = continuationOf(
    { ...plan, name: edits?.name ?? plan.name, items: items ?? plan.items },
    today,
    newId,
  );
  const content = contentOf(next);
  const isSaved = (id: string | null) => plan.items.some((item) => item.id === id);
  content.items = content.items.map((row) =>
    isSaved(row.replacesItemId) ? row : { ...row, replacesItemId: null },
  );
  putDraft({ id: next.id, patientId: plan.patientId, base: blankPlan(today), content });
  return next.id;
}
