import type { RouteInput, RouteOutput, WriteRouteKey } from "@shared/api";

import { ApiError } from "../apiError";
import { isOnline, onConnectivityChange } from "../connectivity";
import type { RequestParts } from "../http";
import { newId } from "../ids";
import { nextStamp } from "../stamps";
import { blockersOf, idsOf } from "./order";
import { addWrite, allWrites, changeWrite, findWrite, removeWrite, useOutbox } from "./store";
import { outboxFormat, uploadRoute, type Write } from "./write";

export { isWriteTo, type Write, type WriteTo } from "./write";

export interface WriteOptions extends Partial<Pick<Write, "recordId" | "thread" | "label" | "disposable">> {
  /** Takes the place of a failed write to the same record and route, as its corrected version. */
  replaceFailed?: boolean;
}

const verdictTimeoutMs = 8000;

function buildWrite(route: WriteRouteKey, input: object, options: WriteOptions = {}): Write {
  // Through JSON, so that the write looks the same before and after a restart.
  const { params, query, body } = JSON.parse(JSON.stringify(input)) as RequestParts;
  return {
    format: outboxFormat,
    id: newId(),
    route,
    params,
    query,
    body,
    recordId: options.recordId ?? params?.id ?? (body as { id?: string } | undefined)?.id ?? route,
    thread: options.thread,
    label: options.label,
    disposable: options.disposable,
    createdAt: new Date().toISOString(),
    queuedStamp: nextStamp(),
    state: "waiting",
  };
}

async function store(write: Write, options?: WriteOptions) {
  const isCorrected = ({ state, route, recordId }: Write) =>
    state === "failed" && route === write.route && recordId === write.recordId;
  const failed = options?.replaceFailed ? allWrites().find(isCorrected) : undefined;
  await addWrite({ ...write, queuedStamp: failed?.queuedStamp ?? write.queuedStamp });
  if (failed) await removeWrite(failed);
}

/** Shows the write at once, and resolves with its id once it is stored on the device. */
export async function queueWrite<Key extends WriteRouteKey>(
  route: Key,
  input: RouteInput<Key>,
  options?: WriteOptions,
) {
  const write = buildWrite(route, input, options);
  await store(write, options);
  return write.id;
}

export type Verdict<Result> = { status: "sent"; result: Result } | { status: "queued"; result?: undefined };

function verdictOn(id: string) {
  return new Promise<Verdict<unknown>>((resolve, reject) => {
    const check = (timedOut = false) => {
      const write = findWrite(id);
      const blocker = blockersOf(allWrites()).get(id);
      const isHeldUp = blocker?.state === "failed" || blocker?.route === uploadRoute;
      if (write?.state === "waiting" && isOnline() && !isHeldUp && !timedOut) return;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
      if (write?.state === "failed" && write.error) {
        const error = new ApiError(write.error.code, write.error.status, write.error.fields);
        removeWrite(write).then(() => reject(error), reject);
      } else {
        resolve(write?.state === "sent" ? { status: "sent", result: write.result } : { status: "queued" });
      }
    };
    const timer = setTimeout(() => check(true), verdictTimeoutMs);
    const stops = [useOutbox.subscribe(() => check()), onConnectivityChange(() => check())];
    check();
  });
}

/**
 * Queues a write and, when online, waits for the server's verdict. A refusal is thrown and leaves the
 * outbox, so the caller must keep what was typed.
 */
export async function submitWrite<Key extends WriteRouteKey>(
  route: Key,
  input: RouteInput<Key>,
  options?: WriteOptions,
) {
  return (await verdictOn(await queueWrite(route, input, options))) as Verdict<RouteOutput<Key>>;
}

export const retryWrite = (id: string) =>
  changeWrite(id, { state: "waiting", error: undefined, refusals: 0 });

/** Also drops the unsent files that only this write needed. */
export async function discardWrite(id: string) {
  const write = findWrite(id);
  if (!write) return;
  const others = allWrites().filter((other) => other !== write && other.state !== "sent");
  const isNeededBy = (upload: Write) => (user: Write) => idsOf(user).mentioned.includes(upload.recordId);
  const orphans = others.filter(
    (other) => other.route === uploadRoute && isNeededBy(other)(write) && !others.some(isNeededBy(other)),
  );
  await Promise.all([write, ...orphans].map(removeWrite));
}

/** Every write, oldest first, with the recently sent ones. */
export const useWrites = () => useOutbox((state) => state.writes);
