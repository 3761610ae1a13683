import type { Moment } from "../dates";

export const appointmentStatuses = [
  "requested",
  "scheduled",
  "completed",
  "no_show",
  "cancelled",
  "declined",
] as const;
export type AppointmentStatus = (typeof appointmentStatuses)[number];

export const durationMinutes = { min: 15, max: 120, usual: 30 } as const;

const CANCEL_NOTICE_MS = 86_400_000;

const nextStatuses: Partial<Record<AppointmentStatus, AppointmentStatus[]>> = {
  requested: ["scheduled", "declined"],
  scheduled: ["completed", "no_show", "cancelled"],
};

export const canBecome = (from: AppointmentStatus, to: AppointmentStatus) =>
  nextStatuses[from]?.includes(to) ?? false;

/** Once it is not open, an appointment keeps its time and state. */
export const isOpen = (status: AppointmentStatus) => status in nextStatuses;

export const endOf = ({ start, durationMin }: { start: string; durationMin: number }) =>
  new Date(Date.parse(start) + durationMin * 60_000).toISOString();

export const isEarlyEnoughToCancel = (start: string, now: Moment) =>
  Date.parse(start) - new Date(now).getTime() > CANCEL_NOTICE_MS;
