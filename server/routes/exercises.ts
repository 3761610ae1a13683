import { readFile } from "node:fs/promises";
import { demoHash, hasDemo } from "@catalogue/demos";
import type { exerciseRoutes } from "@shared/api/exercises";
import { demoFiles } from "@shared/exercises/demoPaths";
import { Refusal } from "../errors";
import { catalogue, catalogueIds } from "../services/catalogue";
import type { Handlers } from "./handler";

export const exerciseHandlers: Partial<Handlers<typeof exerciseRoutes>> = {
  "GET /exercises": (_context, { query }) => catalogue[query.lang],
  "GET /demos/:exerciseId/:hash/:file": async ({ platform }, { params, response }) => {
    const { exerciseId, hash, file } = params;
    const kind = demoFiles.find((name) => file === `${name}.webp`);
    if (!kind || !catalogueIds.has(exerciseId) || !hasDemo(exerciseId)) throw new Refusal("not_found");
    // A device may still hold the address of an earlier drawing.
    if (hash !== demoHash(exerciseId)) return response.redirect(`../${demoHash(exerciseId)}/${file}`);
    const picture = await readFile(await platform.demos.fileOf(exerciseId, kind));
    response.set("Cache-Control", "public, max-age=31536000, immutable").type("webp").send(picture);
  },
};
