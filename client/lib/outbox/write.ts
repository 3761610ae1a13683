import type { RouteInput, RouteOutput, WriteRouteKey } from "@shared/api";

import type { AppErrorCode } from "../apiError";

/** Raise this with any change to `Write`, and migrate the older entries in `parseWrite`. */
export const outboxFormat = 1;

interface WriteState {
  format: typeof outboxFormat;
  id: string;
  /** Writes to one record reach the server in order. */
  recordId: string;
  /** Orders writes to different records, as in a chat. Unlike in a record, a failed one holds up no other. */
  thread?: string;
  /** Names the record in the list of failed writes. */
  label?: string;
  /** Not worth the user's attention, like a read mark: it is not counted as unsent, and a refusal ends it. */
  disposable?: boolean;
  createdAt: string;
  queuedStamp: number;
  /** A sent write stays for a while, to be shown over cached answers that are older than it. */
  state: "waiting" | "failed" | "sent";
  sentStamp?: number;
  refusals?: number;
  error?: { code: AppErrorCode; status: number; fields?: Record<string, string> };
}

export type WriteTo<Key extends WriteRouteKey> = WriteState &
  RouteInput<Key> & { route: Key; result?: RouteOutput<Key> };

export interface Write extends WriteState {
  route: WriteRouteKey;
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  result?: unknown;
}

export const uploadRoute = "POST /media/uploads";

export const isWriteTo = <Key extends WriteRouteKey>(
  write: Write,
  route: Key,
): write is Write & WriteTo<Key> => write.route === route;

/** Null for an entry that is damaged or comes from a newer version of the app. */
export function parseWrite(text: string): Write | null {
  try {
    const write = JSON.parse(text);
    const isWhole =
      [write.id, write.route, write.recordId].every((value) => typeof value === "string") &&
      typeof write.queuedStamp === "number" &&
      ["waiting", "failed", "sent"].includes(write.state);
    return write.format === outboxFormat && isWhole ? write : null;
  } catch {
    return null;
  }
}
