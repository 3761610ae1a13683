import type { KeyObject } from "node:crypto";
import type { Clock } from "./clock";
import type { Config } from "./config";
import type { Database, Db } from "./db/database";
import type { DemoGallery } from "./gateways/demos";
import type { Live } from "./gateways/live";
import type { Mailer } from "./gateways/mail";
import type { MediaStore } from "./gateways/mediaStore";
import type { Log } from "./log";
import type { Limiters } from "./services/rateLimits";

/** What one server process is built from. */
export interface Platform {
  config: Config;
  clock: Clock;
  log: Log;
  secret: KeyObject;
  database: Database;
  limiters: Limiters;
  store: MediaStore;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  live: Live;
  demos: DemoGallery;
}

/** Access without a caller: for jobs, the command line and public routes. */
export interface SystemContext {
  platform: Platform;
  db: Db;
  /** One instant for the whole request. */
  now: string;
  /** Runs once the work has succeeded and is on disk, before the caller is answered. */
  afterCommit(effect: () => unknown): void;
}

type Work<Result> = (context: SystemContext) => Promise<Result> | Result;

async function withEffects<Result>(
  platform: Platform,
  run: (work: (db: Db) => Promise<Result>) => Promise<Result>,
  work: Work<Result>,
) {
  const effects: (() => unknown)[] = [];
  const afterCommit = (effect: () => unknown) => void effects.push(effect);
  const result = await run(async (db) =>
    work({ platform, db, now: platform.clock.now().toISOString(), afterCommit }),
  );
  for (const effect of effects) await effect();
  return result;
}

export function outsideTransaction<Result>(platform: Platform, work: Work<Result>) {
  return withEffects(platform, (start) => start(platform.database.db), work);
}

export function inTransaction<Result>(platform: Platform, work: Work<Result>) {
  return withEffects(platform, platform.database.transaction, work);
}

/** Needed only without a caller: a caller's writes hold their practice already. */
export async function lockPractice({ platform, db }: SystemContext, practiceId: string) {
  await platform.database.lockPractice?.(db, practiceId);
}
