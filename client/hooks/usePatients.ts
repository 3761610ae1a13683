import { useEffect, useMemo, useRef } from "react";

import { callApi } from "@/lib/api";
import { ApiError } from "@/lib/apiError";
import { newId } from "@/lib/ids";
import { patchById, removeById, upsertById } from "@/lib/lists";
import { queueWrite, submitWrite, type WriteTo } from "@/lib/outbox";
import { defineQuery, invalidateRoutes, useApiQuery } from "@/lib/queries";
import { forgetAnswersAbout } from "@/lib/queryCache";
import { currentUser, useSession } from "@/lib/session";
import type { Change } from "@shared/api/events";
import type { Patient, PatientFields } from "@shared/api/patients";
import { emptyRow } from "@shared/patients/emptyRow";

import { useLocalDate } from "./useLocalDate";
import { dropDrafts } from "./usePlanDrafts";

function draftOf(id: string, { body }: WriteTo<"POST /patients">): Patient {
  const practice = currentUser()?.practice;
  return {
    ...emptyRow,
    birthDate: null,
    phone: null,
    email: null,
    address: null,
    diagnosisNote: "",
    insuranceNote: null,
    ...body,
    id,
    practiceId: practice?.id ?? "",
    userId: null,
    inviteCode: null,
    inviteExpiresAt: null,
    status: "invited",
    timeZone: practice?.timeZone ?? "UTC",
    joinedOn: null,
    accountEmail: null,
    erasureAt: null,
  };
}

const putRow = (row: Patient): boolean => patientsQuery.update(undefined, (list) => upsertById(list, row));

/** One patient's news costs one row, not the whole list. */
async function refreshRow({ patientId }: Change) {
  return patientId ? putRow(await callApi("GET /patients/:id", { params: { id: patientId } })) : false;
}

export const patientsQuery = defineQuery("GET /patients", {
  pending: {
    "POST /patients": (list, write) => {
      const { id } = write.body;
      return !id || list.some((row) => row.id === id) ? list : [...list, write.result ?? draftOf(id, write)];
    },
    "PATCH /patients/:id": (list, { params, body }) => patchById(list, params.id, body),
    "POST /patients/:id/archive": (list, { params, result }) =>
      patchById(list, params.id, result ?? { status: "archived", inviteCode: null, inviteExpiresAt: null }),
    "POST /patients/:id/restore": (list, { params, result }) =>
      patchById(list, params.id, (row) => result ?? { ...row, status: row.userId ? "active" : "invited" }),
  },
  onChange: refreshRow,
});

/** All of the practice's patients, archived ones too, in no particular order. */
export function usePatients() {
  const today = useLocalDate(useSession(({ user }) => user?.practice?.timeZone));
  const shownOn = useRef(today);
  // At midnight every figure moves on by a day, though nothing was saved.
  useEffect(() => {
    if (shownOn.current !== today) void invalidateRoutes(["GET /patients"]);
    shownOn.current = today;
  }, [today]);
  return useApiQuery(patientsQuery);
}

const notFound = new ApiError("not_found", 404);

export function usePatient(id: string | undefined) {
  const { data: list, error, isPending, refetch } = usePatients();
  const data = useMemo(() => list?.find((row) => row.id === id), [list, id]);
  return { data, error: list && !data ? notFound : error, isPending, refetch };
}

export async function addPatient(fields: PatientFields) {
  const id = newId();
  await submitWrite("POST /patients", { body: { ...fields, id } }, { label: fields.name });
  return id;
}

export const changePatient = ({ id, name }: Patient, body: Partial<PatientFields>) =>
  submitWrite("PATCH /patients/:id", { params: { id }, body }, { label: body.name ?? name });

export const archivePatient = ({ id, name }: Patient) =>
  queueWrite("POST /patients/:id/archive", { params: { id } }, { label: name });

export const restorePatient = ({ id, name }: Patient) =>
  queueWrite("POST /patients/:id/restore", { params: { id } }, { label: name });

// What follows needs a connection: sent late or twice, it could end a code or a link that is in use by then.

export async function renewInvite(id: string) {
  putRow(await callApi("POST /patients/:id/invite", { params: { id } }));
}

export async function unlinkPatient(id: string, samePerson: boolean) {
  putRow(await callApi("POST /patients/:id/unlink", { params: { id }, body: { samePerson } }));
}

export async function erasePatient(id: string) {
  await callApi("DELETE /patients/:id", { params: { id } });
  dropDrafts((draft) => draft.patientId === id);
  if (!patientsQuery.update(undefined, (list) => removeById(list, id)))
    await invalidateRoutes(["GET /patients"]);
  void forgetAnswersAbout(id).catch(() => {});
}

export const fetchPatientRecord = (id: string) => callApi("GET /patients/:id/export", { params: { id } });
