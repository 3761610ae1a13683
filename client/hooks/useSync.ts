import { useShallow } from "zustand/react/shallow";

import type { Write } from "@/lib/outbox";
import { blockersOf } from "@/lib/outbox/order";
import { useOutbox } from "@/lib/outbox/store";

export { discardWrite, retryWrite } from "@/lib/outbox";

interface SyncState {
  state: "synced" | "waiting" | "failed";
  /** The record's oldest unsent write. */
  write?: Write;
  /** That write if it failed, or the failed one that it waits for. */
  failed?: Write;
}

function syncStateOf(writes: Write[], recordId: string | undefined): SyncState {
  const write = writes.find((write) => write.recordId === recordId && write.state !== "sent");
  if (!write) return { state: "synced" };
  const failed = [write, blockersOf(writes).get(write.id)].find((held) => held?.state === "failed");
  return { state: failed ? "failed" : "waiting", write, failed };
}

export const useSyncState = (recordId: string | undefined) =>
  useOutbox(useShallow(({ writes }) => syncStateOf(writes, recordId)));

export const useFailedWrites = () =>
  useOutbox(useShallow(({ writes }) => writes.filter(({ state }) => state === "failed")));

export const useUnsentCount = () =>
  useOutbox(({ writes }) => writes.filter(({ state, disposable }) => state !== "sent" && !disposable).length);

export const useUnreadableCount = () => useOutbox((state) => state.unreadable);
