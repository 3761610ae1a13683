import type { planRoutes } from "@shared/api/plans";
import { deleteDraft, getPlan, listLastDoses, listPlans, planHistory } from "../services/plans";
import { createPlan, updatePlan } from "../services/planSaves";
import type { Handlers } from "./handler";

export const planHandlers: Handlers<typeof planRoutes> = {
  "GET /plans": (context, { query }) => listPlans(context, query.patientId),
  "POST /plans": (context, { body }) => createPlan(context, body),
  "GET /plans/:id": (context, { params }) => getPlan(context, params.id),
  "PUT /plans/:id": (context, { params, body }) => updatePlan(context, params.id, body),
  "DELETE /plans/:id": (context, { params }) => deleteDraft(context, params.id),
  "GET /plans/:id/history": (context, { params }) => planHistory(context, params.id),
  "GET /last-doses": (context) => listLastDoses(context),
};
