import type { patientImportRoutes } from "@shared/api/patientImport";
import type { patientRoutes } from "@shared/api/patients";
import { ownPatient } from "../services/access";
import { importPatients, previewImport } from "../services/patientImport";
import { patientRecord } from "../services/patientRecord";
import {
  createPatient,
  deletePatient,
  getPatient,
  invitePatient,
  listPatients,
  updatePatient,
} from "../services/patients";
import { archivePatient, restorePatient, unlinkPatient } from "../services/patientStatus";
import type { Handlers } from "./handler";

export const patientHandlers: Handlers<typeof patientRoutes & typeof patientImportRoutes> = {
  "GET /patients": (context) => listPatients(context),
  "POST /patients": (context, { body }) => createPatient(context, body),
  "GET /patients/:id": (context, { params }) => getPatient(context, params.id),
  "PATCH /patients/:id": (context, { params, body }) => updatePatient(context, params.id, body),
  "DELETE /patients/:id": (context, { params }) => deletePatient(context, params.id),
  "POST /patients/:id/invite": (context, { params }) => invitePatient(context, params.id),
  "POST /patients/:id/unlink": (context, { params, body }) =>
    unlinkPatient(context, params.id, body.samePerson),
  "POST /patients/:id/archive": (context, { params }) => archivePatient(context, params.id),
  "POST /patients/:id/restore": (context, { params }) => restorePatient(context, params.id),
  "GET /patients/:id/export": async (context, { params }) =>
    patientRecord(context, (await ownPatient(context, params.id)).id),
  "POST /patients/import/preview": {
    slow: (context, { body, query }) => previewImport(context, body, query),
  },
  "POST /patients/import": (context, { body }) => importPatients(context, body),
};
