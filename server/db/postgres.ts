import { Kysely, PostgresDialect, sql } from "kysely";
import pg from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { insertRows, tablesOf } from "./copy";
import type { Database, Db } from "./database";
import { appliedMigrations, migrateTo } from "./migrate";

const SETUP_LOCK = 7_410_001;
const BIGINT = 20;
const NUMERIC = 1700;

/** Counts and sums arrive as numbers, as they do from SQLite. */
const types = {
  getTypeParser: (oid: number, format?: "text") =>
    oid === BIGINT || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
} as pg.CustomTypesConfig;

/** The two libraries' own tables, which hold nothing that must last. */
function createWorkingTables(db: Db) {
  return db.transaction().execute(async (setup) => {
    await sql`select pg_advisory_xact_lock(${SETUP_LOCK})`.execute(setup);
    await sql`create table if not exists rate_limits (
      key varchar(255) primary key, points integer not null default 0, expire bigint)`.execute(setup);
    await sql`create table if not exists socket_io_attachments (
      id bigserial unique, created_at timestamptz default now(), payload bytea)`.execute(setup);
  });
}

async function* rowsOf(transaction: Db, table: string) {
  await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(transaction);
  for (;;) {
    const { rows } = await sql<object>`fetch 1000 from copied`.execute(transaction);
    if (rows.length === 0) break;
    yield* rows;
  }
  await sql`close copied`.execute(transaction);
}

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  // Unheard, a lost connection would end the process. Its query fails too, and is reported there.
  pool.on("error", () => undefined);
  pool.on("connect", (client) => client.on("error", () => undefined));
  const db: Db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  await createWorkingTables(db);

  return {
    db,
    transaction: (work) => db.transaction().execute(work),
    async lockPractice(transaction, practiceId) {
      await transaction
        .selectFrom("practices")
        .select("id")
        .where("id", "=", practiceId)
        .forNoKeyUpdate()
        .execute();
    },
    async saveCopy(file) {
      const copy = (await import("./sqlite")).openSqliteFile(file);
      try {
        await migrateTo(copy, (await appliedMigrations(db)).at(-1));
        const tables = await tablesOf(copy);
        const reading = db.transaction().setIsolationLevel("repeatable read");
        await reading.execute(async (source) => {
          for (const table of tables) await insertRows(copy, table, rowsOf(source, table));
        });
      } finally {
        await copy.destroy();
      }
    },
    createLimiter: (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
      }),
    async clearExpiredLimits(now) {
      await sql`delete from rate_limits where expire < ${now.getTime()}`.execute(db);
    },
    async joinProcesses(io) {
      const { createAdapter } = await import("@socket.io/postgres-adapter");
      // The adapter never gives back a connection that it has lost, which would drain the pool in time.
      async function connect() {
        const client = await pool.connect();
        return client.once("end", () => client.release(true));
      }
      io.adapter(createAdapter({ connect, query: pool.query.bind(pool) } as pg.Pool));
    },
    close: () => db.destroy(),
  };
}
