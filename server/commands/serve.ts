import { once } from "node:events";
import type { Platform } from "../context";
import { jobs } from "../jobs";
import { startJobs } from "../jobs/scheduler";
import { startServer } from "../server";
import { catalogue } from "../services/catalogue";

/** Resolves once the process has been told to stop and has answered the requests under way. */
export async function serve(base: Platform, afterAddress = "") {
  // The listeners stay, because npm passes on a Ctrl-C that this process has had already.
  const stopping = new AbortController();
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopping.abort());
  const toldToStop = once(stopping.signal, "abort");

  const { url, platform, stop } = await startServer(base);
  console.log(`Physio Practice is running at ${url}/app/${afterAddress}`);
  const stopJobs = startJobs(platform, jobs);
  void platform.demos.warm(catalogue.en.filter((exercise) => exercise.mediaPath).map(({ id }) => id));

  await toldToStop;
  await Promise.all([stop(), stopJobs()]);
}
