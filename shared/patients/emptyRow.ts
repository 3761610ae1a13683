import { emptySummary } from "../adherence/summary";
import type { Patient, PatientRecord } from "../api/patients";

/** What a row shows beside the record, for a patient with no plan, message, video or appointment. */
export const emptyRow: Omit<Patient, keyof PatientRecord> = {
  ...emptySummary,
  unreadMessages: 0,
  waitingVideos: 0,
  nextAppointmentAt: null,
  hasAppointmentToday: false,
};
