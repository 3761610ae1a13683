import { z } from "zod";
import { planLimits, planStatuses, sides } from "../plans/vocabulary";
import { calendarDate, exerciseId, id, instant, optionalText, requiredText } from "./fields";
import { defineRoutes } from "./route";

export const dose = z.object({
  sets: z.int(),
  reps: z.int().nullable(),
  holdSeconds: z.int().nullable(),
  perWeek: z.int().describe("Days a week"),
  timesPerDay: z.int(),
  weekdays: z.array(z.int()).nullable().describe("Fixed days, Monday being 1; perWeek is their count"),
  side: z.enum(sides).nullable(),
  load: z.string().nullable(),
  restSeconds: z.int().nullable(),
  tempo: z.string().nullable(),
  note: z.string().nullable(),
});
export type Dose = z.infer<typeof dose>;

const replacesItemId = id.nullable().describe("The item that this one was swapped for or continues");

export const planItem = dose.extend({
  id,
  planId: id,
  exerciseId,
  order: z.int(),
  replacesItemId,
  lastChange: z
    .object({ kind: z.enum(["added", "changed"]), at: instant })
    .nullable()
    .describe("The latest edit since the plan was activated"),
});
export type PlanItem = z.infer<typeof planItem>;

export const itemRevision = dose.extend({
  itemId: id,
  exerciseId,
  replacesItemId,
  from: calendarDate.nullable().describe("Null: from the plan's start"),
  stopsOn: calendarDate.nullable().describe("The first day on which it no longer applies"),
  removed: z.boolean().describe("It stops because the item was removed"),
});
export type ItemRevision = z.infer<typeof itemRevision>;

export const plan = z.object({
  id,
  patientId: id,
  name: z.string(),
  startDate: calendarDate,
  endDate: calendarDate.nullable(),
  status: z.enum(planStatuses),
  version: z.int(),
  items: z.array(planItem),
  revisions: z.array(itemRevision).describe("What each item, removed ones too, prescribed on which days"),
  activatedOn: calendarDate.nullable(),
  closedOn: calendarDate.nullable().describe("The day on which it was ended by hand"),
  updatedAt: instant,
});
export type Plan = z.infer<typeof plan>;

const count = (max: number) => z.int().min(1).max(max);

/** Extend it for anything that holds doses; the rules between its fields come along. */
export const doseInput = z
  .object({
    sets: count(planLimits.sets),
    reps: count(planLimits.reps).nullish(),
    holdSeconds: count(planLimits.holdSeconds).nullish(),
    perWeek: count(7),
    timesPerDay: count(planLimits.timesPerDay).nullish(),
    weekdays: z.array(count(7)).max(7).nullish(),
    side: z.enum(sides).nullish(),
    load: optionalText(planLimits.shortTextLength),
    restSeconds: z.int().min(0).max(planLimits.restSeconds).nullish(),
    tempo: optionalText(planLimits.shortTextLength),
    note: optionalText(planLimits.noteLength),
  })
  .refine(({ reps, holdSeconds }) => !reps !== !holdSeconds, { path: ["reps"], error: "repsOrHold" })
  .refine(({ weekdays, perWeek }) => !weekdays?.length || new Set(weekdays).size === perWeek, {
    path: ["perWeek"],
    error: "weekdayCount",
  });
export type DoseInput = z.input<typeof doseInput>;

export const planItemInput = doseInput.safeExtend({
  id: id.optional(),
  exerciseId,
  replacesItemId: id.nullish(),
});
export type PlanItemInput = z.input<typeof planItemInput>;

export function hasNoRepeatedId(items: readonly { id?: string }[]) {
  const ids = items.flatMap((item) => item.id ?? []);
  return new Set(ids).size === ids.length;
}

export const planInput = z
  .object({
    name: requiredText(planLimits.nameLength),
    startDate: calendarDate,
    endDate: calendarDate.nullish(),
    status: z.enum(planStatuses).describe("`ended` ends an active plan by hand"),
    items: z.array(planItemInput).max(planLimits.items),
    editedOn: calendarDate.optional().describe("The patient's date when a save that waited offline was made"),
  })
  .refine(({ startDate, endDate }) => !endDate || endDate >= startDate, {
    path: ["endDate"],
    error: "beforeStart",
  })
  .refine(({ items }) => hasNoRepeatedId(items), { path: ["items"], error: "repeatedId" });
export type PlanInput = z.input<typeof planInput>;

export const planChange = z.discriminatedUnion("kind", [
  z.object({ kind: z.enum(["created", "activated", "ended", "reordered"]) }),
  z.object({
    kind: z.enum(["name", "startDate", "endDate"]),
    before: z.string().nullable(),
    after: z.string().nullable(),
  }),
  z.object({ kind: z.enum(["added", "removed"]), itemId: id, exerciseId, dose }),
  z.object({ kind: z.literal("swapped"), itemId: id, exerciseId, dose, beforeExerciseId: exerciseId }),
  z.object({ kind: z.literal("dose"), itemId: id, exerciseId, dose, before: dose }),
]);
export type PlanChange = z.infer<typeof planChange>;

export const planHistoryEntry = z.object({
  version: z.int(),
  savedAt: instant,
  changes: z.array(planChange),
});
export type PlanHistoryEntry = z.infer<typeof planHistoryEntry>;

export const lastDose = dose.omit({ note: true, side: true }).extend({ exerciseId, usedAt: instant });
export type LastDose = z.infer<typeof lastDose>;

export const planRoutes = defineRoutes({
  "GET /plans": {
    summary: "Plans, the latest start first; a patient gets their own, without drafts",
    access: "member",
    query: z.object({ patientId: id.optional() }),
    response: z.array(plan),
  },
  "POST /plans": {
    summary: "Create a plan; an active one notifies the patient",
    access: "therapist",
    body: planInput.safeExtend({ id: id.optional(), patientId: id }),
    response: plan,
    creates: true,
  },
  "GET /plans/:id": { summary: "One plan", access: "member", response: plan },
  "PUT /plans/:id": {
    summary: "Save a plan, from the patient's today on; a stale `version` gives 412",
    access: "therapist",
    body: planInput.safeExtend({ version: z.int().min(0).max(1_000_000_000) }),
    response: plan,
  },
  "DELETE /plans/:id": { summary: "Delete a draft", access: "therapist" },
  "GET /plans/:id/history": {
    summary: "What each save changed, newest first",
    access: "therapist",
    response: z.array(planHistoryEntry),
  },
  "GET /last-doses": {
    summary: "The dose that the therapist last gave each exercise, the latest first",
    access: "therapist",
    response: z.array(lastDose),
  },
});
