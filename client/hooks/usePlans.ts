import { useMemo } from "react";

import { ApiError } from "@/lib/apiError";
import { newId } from "@/lib/ids";
import { removeById, upsertById } from "@/lib/lists";
import { queueWrite, submitWrite, type WriteTo } from "@/lib/outbox";
import { defineQuery, useApiQuery } from "@/lib/queries";
import { errorCodes } from "@shared/api/errors";
import type { Plan } from "@shared/api/plans";
import { applySave, type PlanSave } from "@shared/plans/applySave";
import { doseOf } from "@shared/plans/dose";
import { identifyItems } from "@shared/plans/identifyItems";
import { statusOn } from "@shared/plans/schedule";

import { logbookQuery } from "./useCompletions";
import { currentDateIn, useLocalDate } from "./useLocalDate";

/** Whose plans these are. Without a zone, as on the patient's own device, the device's calendar holds. */
export interface PlanOwner {
  id: string;
  timeZone?: string;
}

const inputFor = (patientId: string) => ({ query: { patientId } });

function outcomeOf(plans: Plan[], save: PlanSave, today: string, now: string) {
  const logs = logbookQuery.peek({ params: { id: save.patientId } })?.logs ?? [];
  const current = plans.find((plan) => plan.id === save.id) ?? null;
  const otherPlans = plans.filter((plan) => plan !== current);
  return applySave(current, save, { today, now, otherPlans, logs, newId });
}

type SaveWrite = WriteTo<"POST /plans"> | WriteTo<"PUT /plans/:id">;

function withSave(plans: Plan[], write: SaveWrite, id: string, patientId: string) {
  const known = plans.find((plan) => plan.id === id);
  if (write.result)
    return known && known.version > write.result.version ? plans : upsertById(plans, write.result);
  const today = write.body.editedOn ?? currentDateIn();
  const { plan } = outcomeOf(plans, { ...write.body, id, patientId }, today, write.createdAt);
  if (!plan) return plans;
  // Further edits build on this save, so they must be just as stale as it is.
  return upsertById(plans, "version" in write.body ? { ...plan, version: write.body.version } : plan);
}

export const plansQuery = defineQuery("GET /plans", {
  pending: {
    "POST /plans": (plans, write, { query }) => {
      const { id, patientId } = write.body;
      const isNew = id && patientId === query?.patientId && !plans.some((plan) => plan.id === id);
      return isNew ? withSave(plans, write, id, patientId) : plans;
    },
    "PUT /plans/:id": (plans, write) => {
      const known = plans.find((plan) => plan.id === write.params.id);
      return known ? withSave(plans, write, known.id, known.patientId) : plans;
    },
    "DELETE /plans/:id": (plans, { params }) => removeById(plans, params.id),
  },
  whenUnknown: () => [],
});

/** A patient's plans, the latest start first, with queued saves applied and each status as of today. */
export function usePlans({ id, timeZone }: PlanOwner) {
  const today = useLocalDate(timeZone);
  const { data: stored, error, isPending, isUnknown, refetch } = useApiQuery(plansQuery, inputFor(id));
  const data = useMemo(
    () =>
      stored
        ?.map((plan) =>
          plan.status === statusOn(plan, today) ? plan : { ...plan, status: statusOn(plan, today) },
        )
        .sort((a, b) => b.startDate.localeCompare(a.startDate)),
    [stored, today],
  );
  return { data, today, error, isPending, isUnknown, refetch };
}

/** The plan as a save would leave it, or why it would be refused. Nothing is stored. */
export function previewSave(owner: PlanOwner, save: PlanSave) {
  const plans = plansQuery.peek(inputFor(owner.id)) ?? [];
  return outcomeOf(plans, save, currentDateIn(owner.timeZone), new Date().toISOString());
}

/**
 * Creates the plan, or with the `version` that the edit began from, changes it. Throws an `ApiError` for a broken
 * rule or a stale version, and the caller then keeps the draft.
 */
export async function savePlan(owner: PlanOwner, save: PlanSave, version?: number) {
  const current = plansQuery.peek(inputFor(owner.id))?.find((plan) => plan.id === save.id) ?? null;
  // A plan that the device does not hold can only be judged by the server.
  const refusal = current || version === undefined ? previewSave(owner, save).refusal : undefined;
  if (refusal) throw new ApiError(refusal, errorCodes[refusal][0]);

  const { id, patientId, name, startDate, endDate, status } = save;
  const items = identifyItems(current, save.items, newId).map((item) => ({
    id: item.id,
    exerciseId: item.exerciseId,
    replacesItemId: item.replacesItemId,
    ...doseOf(item),
  }));
  const body = { name, startDate, endDate, status, items, editedOn: currentDateIn(owner.timeZone) };
  const options = { label: name };
  return version === undefined
    ? submitWrite("POST /plans", { body: { ...body, id, patientId } }, options)
    : submitWrite(
        "PUT /plans/:id",
        { params: { id }, body: { ...body, version } },
        { ...options, replaceFailed: true },
      );
}

/** Ends an active plan by hand, which makes yesterday its last day. */
export const endPlan = (owner: PlanOwner, plan: Plan) =>
  savePlan(owner, { ...plan, status: "ended" }, plan.version);

export async function deleteDraft({ id, name }: Plan) {
  await queueWrite("DELETE /plans/:id", { params: { id } }, { label: name });
}

const historyQuery = defineQuery("GET /plans/:id/history");

export const usePlanHistory = (planId: string, enabled = true) =>
  useApiQuery(historyQuery, { params: { id: planId } }, { enabled });

const lastDosesQuery = defineQuery("GET /last-doses", { whenUnknown: () => [] });

/** The dose that the therapist last gave each exercise, the latest first. */
export const useLastDoses = () => useApiQuery(lastDosesQuery);
