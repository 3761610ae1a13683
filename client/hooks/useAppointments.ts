import { useMemo } from "react";

import { newId } from "@/lib/ids";
import { removeById } from "@/lib/lists";
import { submitWrite, type WriteTo } from "@/lib/outbox";
import { defineQuery, useApiQuery } from "@/lib/queries";
import { currentUser, useSession } from "@/lib/session";
import type { RouteInput } from "@shared/api";
import type { Appointment } from "@shared/api/appointments";
import { durationMinutes } from "@shared/appointments/rules";
import { addDays, localDateAt, weekStart, type CalendarDate } from "@shared/dates";

import { knownFromLists, queuedCreate } from "./knownRecords";
import { useLocalDate } from "./useLocalDate";

type Filter = NonNullable<RouteInput<"GET /appointments">["query"]>;
export type NewAppointment = RouteInput<"POST /appointments">["body"];
export type AppointmentChange = RouteInput<"PATCH /appointments/:id">["body"];

/** Appointments show in this zone, wherever the device is. */
export const usePracticeZone = () => useSession(({ user }) => user?.practice?.timeZone ?? "UTC");

function draftOf({ body, recordId, label }: WriteTo<"POST /appointments">): Appointment {
  const user = currentUser();
  return {
    id: recordId,
    practiceId: user?.practice?.id ?? "",
    patientId: body.patientId ?? user?.patient?.id ?? "",
    patientName: label ?? "",
    start: body.start,
    durationMin: body.durationMin ?? durationMinutes.usual,
    type: body.type ?? "",
    location: body.location ?? null,
    note: body.note ?? null,
    requestNote: body.requestNote ?? null,
    status: user?.role === "patient" ? "requested" : "scheduled",
  };
}

function matches(entry: Appointment, { from, to, patientId, status }: Filter) {
  const date = localDateAt(entry.start, currentUser()?.practice?.timeZone ?? "UTC");
  return (
    date >= (from ?? date) &&
    date <= (to ?? date) &&
    entry.patientId === (patientId ?? entry.patientId) &&
    entry.status === (status ?? entry.status)
  );
}

function place(list: Appointment[], entry: Appointment, filter: Filter = {}) {
  const others = removeById(list, entry.id);
  return matches(entry, filter) ? [...others, entry].sort((a, b) => (a.start < b.start ? -1 : 1)) : others;
}

const changed = (entry: Appointment, { body, result }: WriteTo<"PATCH /appointments/:id">) =>
  result ?? { ...entry, ...body };

function knownAppointment(id: string) {
  const booking = queuedCreate("POST /appointments", id);
  return knownFromLists<Appointment>("GET /appointments", id) ?? (booking && draftOf(booking));
}

const appointmentsQuery = defineQuery("GET /appointments", {
  whenUnknown: () => [],
  pending: {
    "POST /appointments": (list, write, { query }) =>
      list.some(({ id }) => id === write.recordId)
        ? list
        : place(list, write.result ?? draftOf(write), query),
    "PATCH /appointments/:id": (list, write, { query }) => {
      const { id } = write.params;
      const entry = write.result ?? list.find((listed) => listed.id === id) ?? knownAppointment(id);
      return entry ? place(list, changed(entry, write), query) : list;
    },
  },
});

const appointmentQuery = defineQuery("GET /appointments/:id", {
  whenUnknown: ({ params }) => knownAppointment(params.id),
  pending: {
    "PATCH /appointments/:id": (entry, write) =>
      entry.id === write.params.id ? changed(entry, write) : entry,
  },
});

export const useAppointment = (id: string) => useApiQuery(appointmentQuery, { params: { id } });

/** Earliest first. A patient gets their own. */
export const useAppointments = (filter: Filter = {}) => useApiQuery(appointmentsQuery, { query: filter });

const weekOf = (date: CalendarDate) => ({ from: weekStart(date), to: addDays(weekStart(date), 6) });

export const useWeekAppointments = (date: CalendarDate) => useAppointments(weekOf(date));

export const prefetchWeek = (date: CalendarDate) => appointmentsQuery.prefetch({ query: weekOf(date) });

export const useAppointmentRequests = () => useAppointments({ status: "requested" });

/** Today's scheduled and completed appointments, earliest first. */
export function useTodaysAppointments() {
  const timeZone = usePracticeZone();
  const today = useLocalDate(timeZone);
  const { data: week, error, isPending, isUnknown, refetch } = useWeekAppointments(today);
  const data = useMemo(
    () =>
      week?.filter(
        ({ start, status }) =>
          (status === "scheduled" || status === "completed") && localDateAt(start, timeZone) === today,
      ),
    [week, today, timeZone],
  );
  return { data, error, isPending, isUnknown, refetch, timeZone };
}

export const bookAppointment = (fields: NewAppointment, patientName?: string) =>
  submitWrite("POST /appointments", { body: { id: newId(), ...fields } }, { label: patientName });

export const changeAppointment = ({ id, patientName }: Appointment, body: AppointmentChange) =>
  submitWrite(
    "PATCH /appointments/:id",
    { params: { id }, body },
    { label: patientName, replaceFailed: true },
  );
