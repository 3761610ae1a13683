import type { practiceRoutes } from "@shared/api/practice";
import { getPractice, savePractice } from "../services/practice";
import type { Handlers } from "./handler";

export const practiceHandlers: Handlers<typeof practiceRoutes> = {
  "GET /practice": (context) => getPractice(context, context.caller.practiceId),
  "PUT /practice": (context, { body }) => savePractice(context, body),
};
