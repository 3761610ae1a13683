import { CompiledQuery } from "kysely";
import type { Db } from "./database";

interface Job {
  work(db: Db): Promise<unknown>;
  resolve(result: unknown): void;
  reject(error: unknown): void;
}

const MOST_JOBS_A_COMMIT = 200;

/**
 * Transactions for SQLite, where syncing the disk costs far more than the queries. Those that arrive
 * together share one commit, each in a savepoint of its own, and none is answered before that commit.
 */
export function groupCommit(database: Db, isInTransaction: () => boolean) {
  const waiting: Job[] = [];
  let isRunning = false;

  async function commit(db: Db, jobs: Job[]) {
    const run = (statement: string) => db.executeQuery(CompiledQuery.raw(statement));
    const answers: (() => void)[] = [];
    // Immediate, so that it waits for another process's write rather than failing halfway.
    await run("begin immediate");
    try {
      for (const job of jobs) {
        await run("savepoint job");
        try {
          const result = await job.work(db);
          answers.push(() => job.resolve(result));
        } catch (error) {
          // On a full disk SQLite ends the whole transaction.
          if (!isInTransaction()) throw error;
          await run("rollback to job");
          answers.push(() => job.reject(error));
        }
        await run("release job");
      }
      await run("commit");
    } finally {
      if (isInTransaction()) await run("rollback");
    }
    return answers;
  }

  async function runWaiting() {
    const jobs = waiting.splice(0, MOST_JOBS_A_COMMIT);
    try {
      for (const answer of await database.connection().execute((db) => commit(db, jobs))) answer();
    } catch (error) {
      for (const job of jobs) job.reject(error);
    }
    isRunning = waiting.length > 0;
    if (isRunning) setImmediate(runWaiting);
  }

  return <Result>(work: (db: Db) => Promise<Result>) =>
    new Promise<Result>((resolve, reject) => {
      waiting.push({ work, resolve, reject });
      if (!isRunning) setImmediate(runWaiting);
      isRunning = true;
    });
}
