import { hashKey, type QueryKey } from "@tanstack/react-query";

import type { QueryRouteKey } from "@shared/api";

import { ApiError, callRoute } from "./api";
import { isTemporary } from "./apiError";
import { cacheStore } from "./device/cacheStore";
import type { RequestParts } from "./http";
import { queryClient } from "./queryClient";
import { currentUserId, type SessionPart } from "./session";
import { nextStamp, observeStamp } from "./stamps";

/** A server's answer. It holds every write that was acknowledged before the stamp `asOf`. */
export interface Answer<Data = unknown> {
  data: Data;
  asOf: number;
}

export const queryKeyOf = (route: QueryRouteKey, input: RequestParts = {}) =>
  [route, input.params ?? {}, input.query ?? {}] as const;

export const isRefusal = (error: unknown) => error instanceof ApiError && !isTemporary(error);

async function restore(userId: string, key: QueryKey) {
  const query = queryClient.getQueryCache().find({ queryKey: key });
  if (query?.state.data) return;
  const answer = (await cacheStore.read(userId, hashKey(key)).catch(() => undefined)) as Answer | undefined;
  if (!answer || query?.state.data || query !== queryClient.getQueryCache().find({ queryKey: key })) return;
  observeStamp(answer.asOf);
  saved.set(hashKey(key), answer.data);
  queryClient.setQueryData(key, answer, { updatedAt: 0 });
}

/** Asks the server and the device's cache at once, so that whichever has an answer first is shown. */
export async function fetchAnswer(route: QueryRouteKey, input?: RequestParts): Promise<Answer> {
  const key = queryKeyOf(route, input);
  const userId = currentUserId();
  const restored = userId && restore(userId, key);
  const asOf = nextStamp();
  try {
    return { data: await callRoute(route, input), asOf };
  } catch (error) {
    await restored;
    if (userId && isRefusal(error)) {
      saved.delete(hashKey(key));
      await cacheStore.remove(userId, hashKey(key));
    }
    throw error;
  }
}

const saveDelayMs = 100;
const saved = new Map<string, unknown>();
const saveTimers = new Map<string, ReturnType<typeof setTimeout>>();

export function saveAnswersOnDevice() {
  queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, state, queryKey } = event.query;
    if (event.type === "removed") saved.delete(queryHash);
    const userId = currentUserId();
    if (event.type !== "updated" || event.action.type !== "success" || !userId) return;
    const answer = state.data as Answer;
    if (!String(queryKey[0]).startsWith("GET /") || saved.get(queryHash) === answer.data) return;
    saved.set(queryHash, answer.data);
    clearTimeout(saveTimers.get(queryHash));
    // After the paint. If the device is full, the answer is only missing at the next offline start.
    const save = () => cacheStore.write(userId, queryHash, answer).catch(() => saved.delete(queryHash));
    saveTimers.set(queryHash, setTimeout(save, saveDelayMs));
  });
}

/** After an erasure. The device's answers cannot be searched, so all go but those in memory that are clean. */
export async function forgetAnswersAbout(id: string) {
  const userId = currentUserId();
  if (!userId) return;
  await cacheStore.clear(userId);
  for (const query of queryClient.getQueryCache().getAll()) {
    const { queryHash, state } = query;
    if (!state.data) continue;
    if (!`${queryHash}${JSON.stringify(state.data)}`.includes(id))
      await cacheStore.write(userId, queryHash, state.data);
    else if (query.getObserversCount() === 0) queryClient.getQueryCache().remove(query);
  }
}

function forgetAnswers() {
  saveTimers.forEach((timer) => clearTimeout(timer));
  saveTimers.clear();
  queryClient.clear();
}

export const cachedAnswers: SessionPart = {
  open: forgetAnswers,
  async clear(userId) {
    forgetAnswers();
    await cacheStore.clear(userId);
  },
};
