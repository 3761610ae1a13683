import { z } from "zod";
import {
  bodyRegions,
  equipmentKinds,
  exerciseKinds,
  exerciseLevels,
  exerciseLimits,
  startingPositions,
} from "../exercises/vocabulary";
import { languages } from "../languages";
import { planLimits } from "../plans/vocabulary";
import { exerciseId, id, mediaPathInput, queryFlag, requiredText, text } from "./fields";
import { defineRoutes } from "./route";

export const exercise = z.object({
  id: exerciseId,
  /** Null for the catalogue. */
  practiceId: id.nullable(),
  title: z.string(),
  /** Its other names, in both languages. */
  aliases: z.array(z.string()),
  instructions: z.string().describe("One step a line"),
  cue: z.string(),
  bodyRegion: z.enum(bodyRegions),
  equipment: z.array(z.enum(equipmentKinds)),
  kind: z.enum(exerciseKinds).nullable(),
  position: z.enum(startingPositions).nullable(),
  level: z.enum(exerciseLevels).nullable(),
  oneSided: z.boolean(),
  defaultDose: z.object({
    sets: z.int(),
    reps: z.int().optional(),
    holdSeconds: z.int().optional(),
    perWeek: z.int(),
    timesPerDay: z.int().optional(),
  }),
  easierId: exerciseId.nullable(),
  harderId: exerciseId.nullable(),
  mediaPath: z.string().nullable(),
  /** A `demo` is a drawn animation of the right side; its stills lie beside it. */
  mediaType: z.enum(["demo", "image", "video"]).nullable(),
  deleted: z.boolean(),
});
export type Exercise = z.infer<typeof exercise>;

const count = (most: number) => z.int().min(1).max(most);

const defaultDoseInput = z
  .object({
    sets: count(planLimits.sets),
    reps: count(planLimits.reps).optional(),
    holdSeconds: count(planLimits.holdSeconds).optional(),
    perWeek: count(7),
    timesPerDay: count(planLimits.timesPerDay).optional(),
  })
  .refine((dose) => !dose.reps !== !dose.holdSeconds, { path: ["reps"], message: "repsOrHold" });

export const exerciseFields = z.object({
  title: requiredText(exerciseLimits.titleLength),
  aliases: z.array(requiredText(exerciseLimits.titleLength)).max(exerciseLimits.aliases),
  instructions: text(exerciseLimits.instructionsLength).describe("One step a line"),
  cue: text(exerciseLimits.cueLength),
  bodyRegion: z.enum(bodyRegions),
  equipment: z
    .array(z.enum(equipmentKinds))
    .max(equipmentKinds.length)
    .transform((kinds) => [...new Set(kinds)]),
  kind: z.enum(exerciseKinds).nullable(),
  position: z.enum(startingPositions).nullable(),
  level: z.enum(exerciseLevels).nullable(),
  oneSided: z.boolean(),
  defaultDose: defaultDoseInput,
  mediaPath: mediaPathInput
    .nullable()
    .describe("That of an upload, or of a catalogue exercise to use its demo"),
});
export type ExerciseFields = z.infer<typeof exerciseFields>;

export const exerciseRoutes = defineRoutes({
  "GET /exercises": {
    summary: "The catalogue and the practice's own exercises; for a patient, those of their plans",
    access: "member",
    query: z.object({
      lang: z.enum(languages).default("en"),
      q: text(exerciseLimits.queryLength).optional().describe("Keeps what matches, the best first"),
      includeDeleted: queryFlag.optional(),
    }),
    response: z.array(exercise),
  },
  "POST /exercises": {
    summary: "Add an exercise of the practice's own",
    access: "therapist",
    body: exerciseFields.partial().extend({
      id: id.optional(),
      title: exerciseFields.shape.title,
      bodyRegion: exerciseFields.shape.bodyRegion,
    }),
    response: exercise,
    creates: true,
  },
  "PATCH /exercises/:id": {
    summary: "Change one of the practice's own exercises, in every plan that holds it",
    access: "therapist",
    body: exerciseFields.partial(),
    response: exercise,
  },
  "DELETE /exercises/:id": {
    summary: "Hide one of the practice's own exercises from the library; plans and logs keep it",
    access: "therapist",
  },
  "GET /exercises/:id/usage": {
    summary: "How many patients have the exercise in an active plan",
    access: "therapist",
    response: z.object({ patients: z.int() }),
  },
  "GET /favourite-exercises": {
    summary: "The ids of the practice's favourite exercises",
    access: "therapist",
    response: z.array(exerciseId),
  },
  "PUT /favourite-exercises/:id": { summary: "Mark an exercise as a favourite", access: "therapist" },
  "DELETE /favourite-exercises/:id": { summary: "Take the mark off again", access: "therapist" },
  "GET /demos/:exerciseId/:hash/:file": {
    summary: "A catalogue demo: animation.webp, thumb.webp, start.webp or end.webp",
    access: "public",
    produces: "image/webp",
  },
});
