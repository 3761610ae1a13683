import { callApi } from "@/lib/api";
import { newId } from "@/lib/ids";
import { patchById } from "@/lib/lists";
import { queueWrite } from "@/lib/outbox";
import { defineQuery, useApiQuery, type QueryDefinition } from "@/lib/queries";
import { currentUser } from "@/lib/session";
import type { CompletionInput, Log, Logbook } from "@shared/api/completions";

import { currentDateIn } from "./useLocalDate";

/** Fetches just what has changed, since a logbook can hold years. */
async function fetchNews(patientId: string | undefined) {
  const input = { params: { id: patientId ?? "" } };
  const known = patientId ? logbookQuery.peek(input) : undefined;
  if (!known) return false;
  const news = await callApi("GET /patients/:id/logbook", { ...input, query: { since: known.cursor } });
  let isWhole = false;
  const isApplied = logbookQuery.update(input, (logbook) => {
    const changedIds = new Set(news.logs.map((log) => log.id));
    const logs = [...logbook.logs.filter((log) => !changedIds.has(log.id)), ...news.logs];
    isWhole = logs.length === news.total;
    return { ...news, logs };
  });
  return isApplied && isWhole;
}

export const logbookQuery: QueryDefinition<"GET /patients/:id/logbook"> = defineQuery(
  "GET /patients/:id/logbook",
  {
    pending: {
      "POST /completions": (logbook, { body, result }, { params }) => {
        const { id, patientId, ...fields } = body;
        if (!id || patientId !== params.id || logbook.logs.some((log) => log.id === id)) return logbook;
        const log: Log = result ?? { ...fields, id, byTherapist: currentUser()?.role === "therapist" };
        return { ...logbook, logs: [...logbook.logs, log] };
      },
      "POST /completions/:id/undo": (logbook, { params, createdAt }) => {
        const logs = patchById(logbook.logs, params.id, (log) => ({
          ...log,
          undoneAt: log.undoneAt ?? createdAt,
        }));
        return logs === logbook.logs ? logbook : { ...logbook, logs };
      },
    },
    whenUnknown: (): Logbook => ({ logs: [], total: 0, lastSyncAt: null, cursor: new Date(0).toISOString() }),
    onChange: ({ patientId }) => fetchNews(patientId),
  },
);

/** All of a patient's logs, in no fixed order, with those that still wait in the outbox. */
export function useLogbook(patientId: string) {
  return useApiQuery(logbookQuery, { params: { id: patientId } });
}

/** Loads a logbook ahead of the screen that shows it. */
export const prefetchLogbook = (patientId: string) => logbookQuery.prefetch({ params: { id: patientId } });

export type NewLog = Omit<CompletionInput, "id" | "patientId" | "completedAt" | "localDate"> & {
  /** Today on this device, unless given. */
  localDate?: string;
};

/** Logs a completion, or with `skipReason` a skip. Resolves with the log's id once it is stored on the device. */
export async function addLog(patientId: string, fields: NewLog, label?: string) {
  const id = newId();
  const stamp = { completedAt: new Date().toISOString(), localDate: fields.localDate ?? currentDateIn() };
  await queueWrite("POST /completions", { body: { ...fields, ...stamp, patientId, id } }, { label });
  return id;
}

export async function undoLog(logId: string, label?: string) {
  const input = { params: { id: logId }, body: { tappedOn: currentDateIn() } };
  await queueWrite("POST /completions/:id/undo", input, { label });
}

const recentCommentsQuery = defineQuery("GET /recent-comments");

export const useRecentComments = () => useApiQuery(recentCommentsQuery);
