import { z } from "zod";
import { bodyRegions } from "../exercises/vocabulary";
import { languages } from "../languages";
import { planLimits } from "../plans/vocabulary";
import { exerciseId, id, requiredText } from "./fields";
import { dose, doseInput, hasNoRepeatedId } from "./plans";
import { defineRoutes } from "./route";

export const template = z.object({
  id: z.string(),
  practiceId: id.nullable().describe("Null for a starter template, which is model-written and read-only"),
  name: z.string(),
  bodyRegion: z.enum(bodyRegions).nullable().describe("Starter templates only"),
  version: z.int(),
  items: z.array(dose.extend({ id: z.string(), exerciseId })),
});
export type Template = z.infer<typeof template>;

export const templateInput = z.object({
  name: requiredText(planLimits.nameLength),
  items: z
    .array(doseInput.safeExtend({ id: id.optional(), exerciseId }))
    .min(1)
    .max(planLimits.items)
    .refine(hasNoRepeatedId, "repeatedId"),
});

export const templateRoutes = defineRoutes({
  "GET /templates": {
    summary: "The practice's own plan templates by name, then the starter templates",
    access: "therapist",
    query: z.object({ lang: z.enum(languages).default("en") }),
    response: z.array(template),
  },
  "POST /templates": {
    summary: "Create a template",
    access: "therapist",
    body: templateInput.extend({ id: id.optional() }),
    response: template,
    creates: true,
  },
  "PUT /templates/:id": {
    summary: "Change an own template; a stale `version` gives 412",
    access: "therapist",
    body: templateInput.extend({ version: z.int().min(0).max(1_000_000_000) }),
    response: template,
  },
  "DELETE /templates/:id": {
    summary: "Delete an own template; plans made from it stay",
    access: "therapist",
  },
});
