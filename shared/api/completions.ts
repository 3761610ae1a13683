import { z } from "zod";
import { efforts, planLimits, skipReasons } from "../plans/vocabulary";
import { calendarDate, id, instant, instantInput, optionalText } from "./fields";
import { defineRoutes } from "./route";

/** In a logbook, fields without a value are left out, which halves its size. */
export const log = z.object({
  id,
  planItemId: id,
  completedAt: instant,
  localDate: calendarDate,
  painScore: z.int().nullish(),
  comment: z.string().nullish(),
  effort: z.enum(efforts).nullish(),
  skipReason: z.enum(skipReasons).nullish().describe("Set on a skip, which is not a completion"),
  byTherapist: z.boolean().optional(),
  undoneAt: instant.nullish(),
});
export type Log = z.infer<typeof log>;

export const completion = log.required().extend({ patientId: id });
export type Completion = z.infer<typeof completion>;

export const completionInput = z.object({
  id: id.optional(),
  planItemId: id,
  patientId: id.optional().describe("If given, it must be the item's patient"),
  completedAt: instantInput,
  localDate: calendarDate.describe("The day that it counts for, as the device's calendar showed it"),
  painScore: z.int().min(0).max(10).nullish(),
  comment: optionalText(planLimits.commentLength),
  effort: z.enum(efforts).nullish(),
  skipReason: z.enum(skipReasons).nullish(),
});
export type CompletionInput = z.input<typeof completionInput>;

export const logbook = z.object({
  logs: z.array(log),
  total: z.int().describe("How many logs there are in all, which tells a copy that some were erased"),
  lastSyncAt: instant.nullable().describe("When the patient's device last reached the server"),
  cursor: instant.describe("Pass it as `since` to get what has changed after this answer"),
});
export type Logbook = z.infer<typeof logbook>;

export const recentComment = log
  .pick({ id: true, localDate: true, painScore: true, skipReason: true })
  .extend({ patientId: id, comment: z.string() });
export type RecentComment = z.infer<typeof recentComment>;

export const completionRoutes = defineRoutes({
  "POST /completions": {
    summary: "Log an exercise as done or skipped; a therapist's entry is marked as theirs",
    access: "member",
    body: completionInput,
    response: completion,
    creates: true,
  },
  "POST /completions/:id/undo": {
    summary: "Take back one's own log: a patient's of today or yesterday, a therapist's of any date",
    access: "member",
    body: z.object({
      tappedOn: calendarDate.optional().describe("The device's date, for an undo that waited offline"),
    }),
    response: completion,
  },
  "GET /patients/:id/logbook": {
    summary: "All of a patient's logs, oldest first, undone ones too",
    access: "member",
    query: z.object({ since: instantInput.optional() }),
    response: logbook,
  },
  "GET /recent-comments": {
    summary: "The 20 comments that patients sent last, within 14 days",
    access: "therapist",
    response: z.array(recentComment),
  },
});
