import type { Query } from "@tanstack/react-query";

import type { QueryRouteKey } from "@shared/api";
import type { Change } from "@shared/api/events";

import { refreshUser } from "./api";
import { queryClient } from "./queryClient";

/** Resolves to true if it brought the cache up to date, so that no refetch is needed. */
export type ChangeHandler = (change: Change) => Promise<boolean> | boolean;

export const changeHandlers = new Map<QueryRouteKey, ChangeHandler>();

const queued = new WeakSet<Query>();

async function invalidate(query: Query) {
  if (queued.has(query)) return;
  // A running fetch may have read too early. Cancelling it would starve a list that changes often.
  if (query.state.fetchStatus === "fetching") {
    queued.add(query);
    await query.promise?.catch(() => {});
    queued.delete(query);
  }
  await queryClient.invalidateQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
}

export async function invalidateWhere(predicate: (query: Query) => boolean) {
  await Promise.all(queryClient.getQueryCache().findAll({ predicate }).map(invalidate));
}

export async function invalidateRoutes(routes: QueryRouteKey[]) {
  if (routes.includes("GET /me")) void refreshUser().catch(() => {});
  await invalidateWhere(({ queryKey }) => routes.includes(queryKey[0] as QueryRouteKey));
}

function concerns({ queryKey }: Query, patientId: string | undefined) {
  const [route, params, query] = queryKey as [string, Record<string, string>?, Record<string, string>?];
  const own = route.startsWith("GET /patients/:id") ? params?.id : (params?.patientId ?? query?.patientId);
  return !patientId || !own || own === patientId;
}

async function applyChange(route: QueryRouteKey, patientId: string | undefined) {
  if (route === "GET /me") return refreshUser();
  const handled = await Promise.resolve({ routes: [route], patientId })
    .then(changeHandlers.get(route) ?? (() => false))
    .catch(() => false);
  if (!handled) await invalidateWhere((query) => query.queryKey[0] === route && concerns(query, patientId));
}

const batchMs = 50;
const mostPatientsApart = 5;
const batch = new Map<QueryRouteKey, Set<string | undefined>>();

function applyBatch() {
  for (const [route, patientIds] of batch) {
    const isBroad = patientIds.has(undefined) || patientIds.size > mostPatientsApart;
    for (const patientId of isBroad ? [undefined] : patientIds) applyChange(route, patientId).catch(() => {});
  }
  batch.clear();
}

export function noteChange({ routes, patientId }: Change) {
  if (batch.size === 0) setTimeout(applyBatch, batchMs);
  for (const route of routes) batch.set(route, (batch.get(route) ?? new Set<string>()).add(patientId));
}

/** After a time without the socket, anything may have changed. */
export function catchUp() {
  void refreshUser().catch(() => {});
  void invalidateWhere(() => true);
}

export const refetchFailed = () => void invalidateWhere(({ state }) => state.status === "error");
