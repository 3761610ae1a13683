import { Migrator, type Migration } from "kysely";
import { OperatorError } from "../errors";
import type { Database } from "./database";
import { migrations } from "./migrations";

/** Kysely wraps migrations in a transaction on PostgreSQL, but not on SQLite. */
function allOrNothing({ up }: Migration): Migration {
  return { up: (db) => (db.isTransaction ? up(db) : db.transaction().execute(up)) };
}

export function migratorFor({ db }: Database) {
  const all = Object.entries(migrations).map(([name, migration]) => [name, allOrNothing(migration)]);
  return new Migrator({ db, provider: { getMigrations: async () => Object.fromEntries(all) } });
}

export function refuseNewerData(appliedNames: string[]) {
  if (appliedNames.every((name) => name in migrations)) return;
  throw new OperatorError(
    "This data was written by a newer version of Physio Practice. Install that version.",
  );
}

export async function appliedMigrations(db: Database["db"]) {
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
export async function migrate(database: Database, beforeChange?: () => Promise<unknown>) {
  const applied = await appliedMigrations(database.db);
  refuseNewerData(applied);
  if (applied.length === Object.keys(migrations).length) return;
  if (applied.length > 0) await beforeChange?.();
  const { error } = await migratorFor(database).migrateToLatest();
  if (error) throw error;
}
