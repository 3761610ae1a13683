import { Cron } from "croner";
import { HOUR_MS, shiftInstant } from "../clock";
import { inTransaction, type Platform } from "../context";
import type { Job } from "./job";

/** A job that failed, or whose process died, is due again after this. */
const RETRY_AFTER_MS = HOUR_MS;

/** Of all the server's processes, only one wins a due job. */
function claim(platform: Platform, { name }: Job) {
  return inTransaction(platform, async ({ db, now }) => {
    const dueAt = shiftInstant(now, RETRY_AFTER_MS);
    const won = await db
      .insertInto("job_runs")
      .values({ name, dueAt })
      .onConflict((conflict) =>
        conflict.column("name").doUpdateSet({ dueAt }).where("job_runs.dueAt", "<=", now),
      )
      .returning("name")
      .executeTakeFirst();
    return won && now;
  });
}

/** Due times are in the database, so whatever fell due while the server was off runs now. */
export async function runDueJobs(platform: Platform, jobs: Job[]) {
  for (const job of jobs) {
    try {
      const startedAt = await claim(platform, job);
      if (!startedAt) continue;
      await job.run(platform);
      const dueAt = shiftInstant(startedAt, job.everyMs);
      await inTransaction(platform, ({ db }) =>
        db.updateTable("job_runs").set({ dueAt }).where("name", "=", job.name).execute(),
      );
      platform.log.info({ job: job.name }, "A job ran");
    } catch (error) {
      platform.log.error({ error, where: job.name }, "A job failed");
    }
  }
}

export function startJobs(platform: Platform, jobs: Job[]) {
  let running = runDueJobs(platform, jobs);
  const timer = new Cron("* * * * *", { protect: true }, () => {
    running = running.then(() => runDueJobs(platform, jobs));
    return running;
  });
  return async function stop() {
    timer.stop();
    await running;
  };
}
