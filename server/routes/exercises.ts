import { readFile } from "node:fs/promises";
import { demoHash, hasDemo } from "@catalogue/demos";
import type { exerciseRoutes } from "@shared/api/exercises";
import { demoFiles } from "@shared/exercises/demoPaths";
import { Refusal } from "../errors";
import { catalogueIds } from "../services/catalogue";
import { listExercises } from "../services/exercises";
import { listFavourites, setFavourite } from "../services/favouriteExercises";
import { changeExercise, countPatientsUsing, createExercise, deleteExercise } from "../services/ownExercises";
import type { Handlers } from "./handler";

export const exerciseHandlers: Handlers<typeof exerciseRoutes> = {
  "GET /exercises": (context, { query }) => listExercises(context, query),
  "POST /exercises": (context, { body }) => createExercise(context, body),
  "PATCH /exercises/:id": (context, { params, body }) => changeExercise(context, params.id, body),
  "DELETE /exercises/:id": (context, { params }) => deleteExercise(context, params.id),
  "GET /exercises/:id/usage": (context, { params }) => countPatientsUsing(context, params.id),
  "GET /favourite-exercises": listFavourites,
  "PUT /favourite-exercises/:id": (context, { params }) => setFavourite(context, params.id, true),
  "DELETE /favourite-exercises/:id": (context, { params }) => setFavourite(context, params.id, false),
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
