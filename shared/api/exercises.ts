import { z } from "zod";
import {
  bodyRegions,
  equipmentKinds,
  exerciseKinds,
  exerciseLevels,
  startingPositions,
} from "../exercises/vocabulary";
import { languages } from "../languages";
import { exerciseId, id, queryFlag } from "./fields";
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

export const exerciseRoutes = defineRoutes({
  "GET /exercises": {
    summary: "The catalogue and the practice's own exercises; for a patient, those of their plans",
    access: "member",
    query: z.object({ lang: z.enum(languages).default("en"), includeDeleted: queryFlag.optional() }),
    response: z.array(exercise),
  },
  "GET /demos/:exerciseId/:hash/:file": {
    summary: "A catalogue demo: animation.webp, thumb.webp, start.webp or end.webp",
    access: "public",
    produces: "image/webp",
  },
});
