import { uploadIdOf } from "../mediaPaths";
import type { Write } from "./write";

interface Ids {
  /** The records that a write may bring into being: every `id` in its body. */
  created: string[];
  mentioned: string[];
}

const idsByWrite = new WeakMap<Write, Ids>();

export function idsOf(write: Write): Ids {
  const known = idsByWrite.get(write);
  if (known) return known;
  const ids: Ids = { created: [], mentioned: Object.values(write.params ?? {}) };
  const visit = (value: unknown, key?: string) => {
    if (typeof value === "string") {
      (key === "id" ? ids.created : ids.mentioned).push(uploadIdOf(value) ?? value);
    } else if (value && typeof value === "object") {
      for (const [innerKey, inner] of Object.entries(value)) visit(inner, innerKey);
    }
  };
  visit(write.body);
  idsByWrite.set(write, ids);
  return ids;
}

const blockersByOutbox = new WeakMap<Write[], Map<string, Write>>();

/**
 * For each unsent write that has to wait, the write at the head of what it waits for. A write waits for
 * earlier ones to its record or thread, and for those that create a record or file that it names.
 */
export function blockersOf(writes: Write[]) {
  const known = blockersByOutbox.get(writes);
  if (known) return known;
  const blockers = new Map<string, Write>();
  const byRecord = new Map<string, Write>();
  const byCreated = new Map<string, Write>();
  const byThread = new Map<string | undefined, Write>();
  for (const write of writes) {
    if (write.state === "sent") continue;
    const { created, mentioned } = idsOf(write);
    const blocker =
      byRecord.get(write.recordId) ??
      mentioned.map((id) => byCreated.get(id)).find(Boolean) ??
      byThread.get(write.thread);
    if (blocker) blockers.set(write.id, blocker);
    const head = blocker ?? write;
    byRecord.set(write.recordId, head);
    for (const id of created) byCreated.set(id, head);
    if (write.thread && write.state === "waiting" && head.state === "waiting")
      byThread.set(write.thread, head);
  }
  blockersByOutbox.set(writes, blockers);
  return blockers;
}

const versionOf = (value: unknown) => {
  const version = (value as { version?: unknown } | null | undefined)?.version;
  return typeof version === "number" ? version : undefined;
};

/** Moves a body's version past this device's own earlier saves, which must not count as a conflict. */
export function bodyAfterOwnSaves(write: Write, writes: Write[]) {
  let version = versionOf(write.body);
  if (version === undefined) return write.body;
  for (const earlier of writes) {
    const reached = earlier.recordId === write.recordId ? versionOf(earlier.result) : undefined;
    if (reached !== undefined && version === (versionOf(earlier.body) ?? reached - 1)) version = reached;
  }
  return { ...(write.body as object), version };
}
