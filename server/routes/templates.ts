import type { templateRoutes } from "@shared/api/templates";
import { createTemplate, deleteTemplate, listTemplates, updateTemplate } from "../services/templates";
import type { Handlers } from "./handler";

export const templateHandlers: Handlers<typeof templateRoutes> = {
  "GET /templates": (context, { query }) => listTemplates(context, query.lang),
  "POST /templates": (context, { body }) => createTemplate(context, body),
  "PUT /templates/:id": (context, { params, body }) => updateTemplate(context, params.id, body),
  "DELETE /templates/:id": (context, { params }) => deleteTemplate(context, params.id),
};
