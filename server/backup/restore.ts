import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import path from "node:path";
import { inTransaction, type Platform, type SystemContext } from "../context";
import { replaceRows } from "../db/copy";
import { migrate } from "../db/migrate";
import { OperatorError } from "../errors";
import { makePrivateFolder } from "../files";
import { fileStore } from "../gateways/mediaStore";
import { removeOrphanedFiles } from "../jobs/cleanUp";
import { disableUser, eraseUser } from "../services/accountErasure";
import { erasePatient } from "../services/erasure";
import { readLedger, recordInLedger, type LedgerEntry } from "../services/ledger";
import { workFolder } from "../services/uploadFiles";
import { BACKUP_DATABASE, backUp } from "./backUp";

async function raiseInvoiceCounter(
  { db }: SystemContext,
  practiceId: string,
  year: number,
  nextNumber: number,
) {
  const practice = await db
    .selectFrom("practices")
    .select("id")
    .where("id", "=", practiceId)
    .executeTakeFirst();
  if (!practice) return;
  await db
    .insertInto("invoice_counters")
    .values({ practiceId, year, nextNumber })
    .onConflict((conflict) =>
      conflict
        .columns(["practiceId", "year"])
        .doUpdateSet({ nextNumber })
        .where("invoice_counters.nextNumber", "<", nextNumber),
    )
    .execute();
}

function replay(context: SystemContext, entry: LedgerEntry) {
  recordInLedger(context, entry);
  switch (entry.kind) {
    case "erased-patient":
      return erasePatient(context, entry.id);
    case "erased-user":
      return eraseUser(context, entry.id);
    case "deletion-request":
      return disableUser(context, entry.id, entry.requestedAt);
    case "invoice-number":
      return raiseInvoiceCounter(context, entry.id, entry.year, entry.nextNumber);
  }
}

/** The backup may be older than this version, so a copy of it is migrated first. */
async function restoreFrom(platform: Platform, backup: string, copyOfDatabase: string, mayReplace: boolean) {
  const { database, store, config } = platform;
  const source = (await import("../db/sqlite")).openSqliteFile(copyOfDatabase);
  try {
    await migrate({ db: source });
    const holdsData = await database.db.selectFrom("users").select("id").limit(1).executeTakeFirst();
    if (holdsData && !mayReplace) {
      throw new OperatorError(
        "This server already holds data. Add --replace to back that up and then replace it.",
      );
    }
    const replacedData = holdsData ? await backUp(platform) : null;
    const ledger = await readLedger(store, fileStore(config.BACKUP_DIR), fileStore(path.dirname(backup)));

    for (const key of await fileStore(backup).list("media")) await store.putFile(key, path.join(backup, key));
    await inTransaction(platform, async (context) => {
      const { db } = context;
      await replaceRows(db, source);
      // Sign-ins may have been ended since, and a backup holds no chunks of unfinished uploads.
      await db.deleteFrom("sessions").execute();
      await db.deleteFrom("password_resets").execute();
      await db.deleteFrom("job_runs").execute();
      await db.updateTable("media").set({ received: 0 }).where("status", "=", "uploading").execute();
      for (const entry of ledger) await replay(context, entry);
    });
    await removeOrphanedFiles(platform);
    await database.scrub?.();
    return { replacedData };
  } finally {
    await source.destroy();
  }
}

/** Puts a backup into either database, then erases again whoever was erased after it was taken. */
export async function restore(platform: Platform, backup: string, mayReplace: boolean) {
  const file = path.join(backup, BACKUP_DATABASE);
  if (!existsSync(file)) throw new OperatorError(`${backup} is not a backup: it has no ${BACKUP_DATABASE}.`);
  const folder = path.join(workFolder(platform), randomUUID());
  await makePrivateFolder(folder);
  try {
    await copyFile(file, path.join(folder, BACKUP_DATABASE));
    return await restoreFrom(platform, path.resolve(backup), path.join(folder, BACKUP_DATABASE), mayReplace);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
