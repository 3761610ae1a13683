import { z } from "zod";
import { calendarDate, instant } from "./fields";
import { defineRoutes } from "./route";

const figure = z.object({
  adherence: z.int().nullable().describe("The percentage as shown; null where nothing is prescribed"),
  done: z.int().describe("Distinct pairs of exercise and day"),
  target: z.number().describe("The mean weekly load of the prescribed days, to one decimal"),
});
export type Figure = z.infer<typeof figure>;

export const adherenceSummary = figure.extend({
  noFigureReason: z.enum(["no_plan", "not_joined"]).nullable(),
  strip: z
    .array(z.int().nullable())
    .describe("Exercises done on each of the seven days up to today; null where none was prescribed or done"),
  justStarted: z.boolean(),
  noDataSince: calendarDate.nullable(),
  lastActivityOn: calendarDate.nullable(),
  lastPainScore: z.int().nullable(),
  planInForce: z.boolean(),
  planEndsOn: calendarDate
    .nullable()
    .describe("When the last running or coming plan ends, if all of them do"),
});
export type AdherenceSummary = z.infer<typeof adherenceSummary>;

const week = figure.extend({
  start: calendarDate,
  partial: z.boolean().describe("Still running, or prescribed on fewer than seven days"),
});
export type Week = z.infer<typeof week>;

const painDay = z.object({ localDate: calendarDate, score: z.int() });
export type PainDay = z.infer<typeof painDay>;

export const progress = adherenceSummary.extend({
  today: calendarDate,
  weeks: z.array(week).describe("Monday to Sunday, oldest first"),
  weeksOnTarget: z.int(),
  pain: z.array(painDay).describe("Each day's highest score, oldest first"),
  lastSyncAt: instant.nullable(),
});
export type Progress = z.infer<typeof progress>;

export const progressRoutes = defineRoutes({
  "GET /patients/:id/progress": {
    summary: "A patient's 7-day adherence, weekly adherence and pain",
    access: "member",
    response: progress,
  },
});
