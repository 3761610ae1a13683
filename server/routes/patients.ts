import type { patientRoutes } from "@shared/api/patients";
import {
  createPatient,
  deletePatient,
  getPatient,
  invitePatient,
  listPatients,
  updatePatient,
} from "../services/patients";
import type { Handlers } from "./handler";

export const patientHandlers: Partial<Handlers<typeof patientRoutes>> = {
  "GET /patients": (context) => listPatients(context),
  "POST /patients": (context, { body }) => createPatient(context, body),
  "GET /patients/:id": (context, { params }) => getPatient(context, params.id),
  "PATCH /patients/:id": (context, { params, body }) => updatePatient(context, params.id, body),
  "DELETE /patients/:id": (context, { params }) => deletePatient(context, params.id),
  "POST /patients/:id/invite": (context, { params }) => invitePatient(context, params.id),
};
