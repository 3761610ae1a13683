import { closeSync, openSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, sql, SqliteDialect } from "kysely";
import { RateLimiterSQLite } from "rate-limiter-flexible";
import type { Database, Db } from "./database";
import { groupCommit } from "./groupCommit";

const MOST_CACHED_STATEMENTS = 500;
const LONGEST_CACHED_STATEMENT = 4000;

/** SQLite gives its log files the permissions of this one. */
const createPrivateFile = (file: string) => closeSync(openSync(file, "a", 0o600));

function connect(file: string | undefined, synchronous: "FULL" | "NORMAL") {
  if (file) createPrivateFile(file);
  const connection = new Sqlite(file ?? ":memory:");
  connection.pragma("journal_mode = WAL");
  connection.pragma(`synchronous = ${synchronous}`);
  connection.pragma("foreign_keys = ON");
  connection.pragma("secure_delete = ON");
  connection.pragma("temp_store = MEMORY");
  // Up to 64 MB, filled only as needed: the list of a large practice touches more than the default holds.
  connection.pragma("cache_size = -64000");
  return connection;
}

/** Kysely would prepare every query anew. */
function kyselyOver(connection: Sqlite.Database): Db {
  const statements = new Map<string, Sqlite.Statement>();
  function prepare(text: string) {
    const statement = statements.get(text) ?? connection.prepare(text);
    if (statements.size >= MOST_CACHED_STATEMENTS) statements.clear();
    if (text.length <= LONGEST_CACHED_STATEMENT) statements.set(text, statement);
    return statement;
  }
  return new Kysely({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
}

export const openSqliteFile = (file: string) => kyselyOver(connect(file, "NORMAL"));

/** Without a folder, everything stays in memory. */
export function openSqlite(folder?: string): Database {
  const file = folder && path.join(folder, "practice.sqlite");
  const connection = connect(file, "FULL");
  const db = kyselyOver(connection);
  const transaction = groupCommit(db, () => connection.inTransaction);
  // A file of their own, so that a refused request's rollback cannot take its count along.
  const limits = connect(folder && path.join(folder, "rate-limits.sqlite"), "NORMAL");
  limits.exec(
    "create table if not exists rate_limits (key text primary key, points integer, expire integer)",
  );

  return {
    db,
    transaction,
    async saveCopy(target) {
      createPrivateFile(target);
      await connection.backup(target);
    },
    createLimiter: (options) =>
      new RateLimiterSQLite({
        ...options,
        storeClient: limits,
        storeType: "better-sqlite3",
        tableName: "rate_limits",
        tableCreated: true,
      }),
    async clearExpiredLimits(now) {
      limits.prepare("delete from rate_limits where expire < ?").run(now.getTime());
    },
    async scrub() {
      await sql`pragma wal_checkpoint(truncate)`.execute(db);
    },
    async close() {
      await transaction(async () => undefined).catch(() => undefined);
      limits.close();
      await db.destroy();
    },
  };
}
