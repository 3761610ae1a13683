import type { Tone } from "@/constants/theme";
import { i18n } from "@/lib/i18n";
import { getServerAddress } from "@/lib/serverAddress";
import type { Patient } from "@shared/api/patients";
import { localDateAt, wallTimeAt, type CalendarDate } from "@shared/dates";
import type { Format } from "@shared/format";

/** What dates are shown by: the language's format, and the practice's day and zone. */
export interface Calendar {
  format: Format;
  today: CalendarDate;
  timeZone: string;
}

const statusTones = {
  active: "success",
  invited: "blue",
  notInvited: "neutral",
  expired: "brown",
  archived: "neutral",
} satisfies Record<string, Tone>;

export const hasLiveCode = ({ inviteCode, inviteExpiresAt }: Patient) =>
  inviteCode !== null && Date.parse(inviteExpiresAt ?? "") > Date.now();

export const inviteLinkOf = (code: string) => `${getServerAddress()}/app/join/${code}`;

export function statusOf(patient: Patient) {
  const isWithoutCode = patient.status === "invited" && !hasLiveCode(patient);
  const status = isWithoutCode ? (patient.inviteCode ? "expired" : "notInvited") : patient.status;
  return { label: i18n.t(`patients.status.${status}`), tone: statusTones[status] };
}

/** Tells two people with one name apart. */
export const identityOf = ({ birthDate, phone, email }: Patient, format: Format) =>
  birthDate ? format.date(birthDate, "numeric") : (phone ?? email);

export function nextAppointmentOf({ nextAppointmentAt }: Patient, { format, today, timeZone }: Calendar) {
  if (!nextAppointmentAt) return null;
  const { date, time } = wallTimeAt(nextAppointmentAt, timeZone);
  return `${format.day(date, today)}, ${time}`;
}

export const codeExpiryOf = (
  { inviteExpiresAt }: Patient,
  { format, timeZone }: Calendar,
  style: "short" | "long",
) => (inviteExpiresAt ? format.date(localDateAt(inviteExpiresAt, timeZone), style) : "");

export function activityFactsOf(patient: Patient, { format, today }: Calendar) {
  const { noDataSince, lastActivityOn, lastPainScore, justStarted, noFigureReason } = patient;
  return [
    noFigureReason && i18n.t(`progress.noFigure.${noFigureReason}`),
    justStarted && i18n.t("progress.justStarted"),
    noDataSince
      ? i18n.t("progress.noDataSince", { date: format.date(noDataSince, "short") })
      : lastActivityOn &&
        i18n.t("patients.row.lastActivity", { when: format.relative(lastActivityOn, today) }),
    lastPainScore !== null && i18n.t("progress.painScore", { score: lastPainScore }),
  ];
}
