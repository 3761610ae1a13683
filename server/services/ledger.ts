import { createHash } from "node:crypto";
import { json } from "node:stream/consumers";
import type { Platform, SystemContext } from "../context";
import { fileStore, type MediaStore } from "../gateways/mediaStore";

/** What a restore must never undo. Entries hold ids only, and live in the store, outside the backups. */
export type LedgerEntry =
  | { kind: "erased-patient" | "erased-user"; id: string }
  | { kind: "deletion-request"; id: string; requestedAt: string }
  | { kind: "invoice-number"; id: string; year: number; nextNumber: number };

function entryFile(entry: LedgerEntry) {
  const content = Buffer.from(JSON.stringify(entry));
  return { key: `ledger/${createHash("sha256").update(content).digest("hex").slice(0, 32)}`, content };
}

/** A second copy lies beside the backups, in case the store is lost with the database. */
export async function writeLedgerEntry({ store, config, log }: Platform, entry: LedgerEntry) {
  const { key, content } = entryFile(entry);
  await store.put(key, content);
  await fileStore(config.BACKUP_DIR)
    .put(key, content)
    .catch((error: unknown) => log.error({ error }, "The ledger's copy in BACKUP_DIR could not be written"));
}

/** Recording the same entry again changes nothing. */
export function recordInLedger({ platform, afterCommit }: SystemContext, entry: LedgerEntry) {
  afterCommit(() => writeLedgerEntry(platform, entry));
}

export async function readLedger(...stores: MediaStore[]) {
  const entries = new Map<string, LedgerEntry>();
  for (const store of stores) {
    for (const key of await store.list("ledger"))
      entries.set(key, (await json(await store.read(key))) as LedgerEntry);
  }
  return [...entries.values()];
}
