import type { appointmentRoutes } from "@shared/api/appointments";
import {
  changeAppointment,
  createAppointment,
  getAppointment,
  listAppointments,
} from "../services/appointments";
import type { Handlers } from "./handler";

export const appointmentHandlers: Handlers<typeof appointmentRoutes> = {
  "GET /appointments": (context, { query }) => listAppointments(context, query),
  "POST /appointments": (context, { body }) => createAppointment(context, body),
  "GET /appointments/:id": (context, { params }) => getAppointment(context, params.id),
  "PATCH /appointments/:id": (context, { params, body }) => changeAppointment(context, params.id, body),
};
