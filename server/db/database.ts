import type { Kysely } from "kysely";
import type { RateLimiterAbstract } from "rate-limiter-flexible";
import type { Server } from "socket.io";
import type { Config } from "../config";
import type { Tables } from "./tables";

export type Db = Kysely<Tables>;

export interface LimiterOptions {
  keyPrefix: string;
  points: number;
  duration: number;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Database {
  /** For reads. Inside `transaction`, use the handle that it passes: on SQLite this one would wait for ever. */
  db: Db;
  /** Resolves once the work is on disk. The work should await nothing but its own queries. */
  transaction<Result>(work: (db: Db) => Promise<Result>): Promise<Result>;
  /** Holds the practice until the transaction ends. Absent where transactions run one at a time anyway. */
  lockPractice?(db: Db, practiceId: string): Promise<void>;
  /** Writes one consistent state to a new SQLite file, while writes go on. */
  saveCopy(file: string): Promise<void>;
  createLimiter(options: LimiterOptions): RateLimiterAbstract;
  /** In place of the limiters' own timers, whose failure would end the process. */
  clearExpiredLimits(now: Date): Promise<void>;
  /** Lets socket events reach the other server processes. */
  joinProcesses?(io: Server): Promise<void>;
  /** Removes what deleted rows left behind in the database's files. */
  scrub?(): Promise<void>;
  close(): Promise<void>;
}

export async function openDatabase(config: Config): Promise<Database> {
  if (config.DATABASE_URL) return (await import("./postgres")).openPostgres(config.DATABASE_URL);
  return (await import("./sqlite")).openSqlite(config.DATA_DIR);
}
