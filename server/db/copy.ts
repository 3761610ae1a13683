import { sql, type Kysely } from "kysely";
import type { Db } from "./database";

const ROWS_AN_INSERT = 500;

const untyped = (db: Db) => db as unknown as Kysely<Record<string, object>>;

/** Our tables in a SQLite file, in the order of their creation, which puts each after those it refers to. */
export async function tablesOf(sqlite: Db) {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema
    where type = 'table' and name not like 'kysely%' and name not like 'sqlite%' order by rowid`.execute(
    sqlite,
  );
  return rows.map((row) => row.name);
}

export async function insertRows(db: Db, table: string, rows: AsyncIterable<object> | Iterable<object>) {
  const batch: object[] = [];
  const flush = () => untyped(db).insertInto(table).values(batch.splice(0)).execute();
  for await (const row of rows) if (batch.push(row) === ROWS_AN_INSERT) await flush();
  if (batch.length > 0) await flush();
}

/** Makes the target, on either database, hold exactly the rows of a SQLite file with the same migrations. */
export async function replaceRows(target: Db, sqlite: Db) {
  const tables = await tablesOf(sqlite);
  for (const table of [...tables].reverse()) await untyped(target).deleteFrom(table).execute();
  for (const table of tables)
    await insertRows(target, table, untyped(sqlite).selectFrom(table).selectAll().stream());
}
