import { z } from "zod";
import {
  bodyRegions,
  equipmentKinds,
  exerciseKinds,
  exerciseLevels,
  startingPositions,
} from "@shared/exercises/vocabulary";

const entryId = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

const wording = z.strictObject({
  title: z.string().min(3).max(60),
  /** Other names and abbreviations that a therapist would type. */
  aliases: z.array(z.string().min(2).max(60)).min(1),
  steps: z.array(z.string().min(8).max(160)).min(3).max(5),
  cue: z.string().min(8).max(180),
});

const frequency = {
  sets: z.int().min(1).max(6),
  perWeek: z.int().min(1).max(7),
  timesPerDay: z.int().min(2).max(10).optional(),
};

export const entrySchema = z.strictObject({
  /** Plans and logs refer to it, so it never changes and never disappears. */
  id: entryId,
  region: z.enum(bodyRegions),
  kind: z.enum(exerciseKinds),
  position: z.enum(startingPositions),
  level: z.enum(exerciseLevels),
  equipment: z.array(z.enum(equipmentKinds)),
  /** One side works at a time, so a plan can name the side. */
  oneSided: z.boolean(),
  dose: z.union([
    z.strictObject({ ...frequency, reps: z.int().min(1).max(50) }),
    z.strictObject({ ...frequency, holdSeconds: z.int().min(3).max(600) }),
  ]),
  easier: entryId.optional(),
  harder: entryId.optional(),
  en: wording,
  de: wording,
});

export type Entry = z.infer<typeof entrySchema>;
