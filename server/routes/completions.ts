import type { completionRoutes } from "@shared/api/completions";
import type { progressRoutes } from "@shared/api/progress";
import { addCompletion, undoCompletion } from "../services/completions";
import { getLogbook, getProgress, recentComments } from "../services/logbook";
import type { Handlers } from "./handler";

export const completionHandlers: Handlers<typeof completionRoutes & typeof progressRoutes> = {
  "POST /completions": (context, { body }) => addCompletion(context, body),
  "POST /completions/:id/undo": (context, { params, body }) => undoCompletion(context, params.id, body),
  "GET /patients/:id/logbook": (context, { params, query }) => getLogbook(context, params.id, query.since),
  "GET /patients/:id/progress": (context, { params }) => getProgress(context, params.id),
  "GET /recent-comments": (context) => recentComments(context),
};
