import { Migrator, type Migration } from "kysely";
import { OperatorError } from "../errors";
import type { Database, Db } from "./database";
import { migrations } from "./migrations";

/** Kysely wraps migrations in a transaction on PostgreSQL, but not on SQLite. */
function allOrNothing({ up }: Migration): Migration {
  return { up: (db) => (db.isTransaction ? up(db) : db.transaction().execute(up)) };
}

/** Up to the named migration, or else the latest. */
export async function migrateTo(db: Db, name?: string) {
  const all = Object.entries(migrations).map(([key, migration]) => [key, allOrNothing(migration)]);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(all) } });
  const { error } = await (name ? migrator.migrateTo(name) : migrator.migrateToLatest());
  if (error) throw error;
}

export async function appliedMigrations(db: Db) {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some((table) => table.name === "kysely_migration")) return [];
  const rows = await db
    .withTables<{ kysely_migration: { name: string } }>()
    .selectFrom("kysely_migration")
    .select("name")
    .execute();
  return rows.map((row) => row.name).sort();
}

/** `beforeChange` runs only when existing data is about to be migrated. */
export async function migrate({ db }: Pick<Database, "db">, beforeChange?: () => Promise<unknown>) {
  const applied = await appliedMigrations(db);
  if (!applied.every((name) => name in migrations)) {
    throw new OperatorError(
      "This data was written by a newer version of Physio Practice. Install that version.",
    );
  }
  if (applied.length === Object.keys(migrations).length) return;
  if (applied.length > 0) await beforeChange?.();
  await migrateTo(db);
}
