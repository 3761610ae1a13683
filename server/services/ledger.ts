import { createHash } from "node:crypto";
import { json } from "node:stream/consumers";
import type { Platform, SystemContext } from "../context";

/** What a restore must never undo. Entries hold ids only, and live in the store, outside the backups. */
export type LedgerEntry =
  | { kind: "erased-patient" | "erased-user"; id: string }
  | { kind: "deletion-request"; id: string; requestedAt: string }
  | { kind: "invoice-number"; id: string; year: number; nextNumber: number };

/** Recording the same entry again changes nothing. */
export function recordInLedger({ platform, afterCommit }: SystemContext, entry: LedgerEntry) {
  const content = Buffer.from(JSON.stringify(entry));
  const name = createHash("sha256").update(content).digest("hex").slice(0, 32);
  afterCommit(() => platform.store.put(`ledger/${name}`, content));
}

export async function readLedger({ store }: Platform) {
  const entries: LedgerEntry[] = [];
  for (const key of await store.list("ledger"))
    entries.push((await json(await store.read(key))) as LedgerEntry);
  return entries;
}
