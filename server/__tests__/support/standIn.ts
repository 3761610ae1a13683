import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readConfig } from "@server/config";
import { migrate } from "@server/db/migrate";
import { openSqlite } from "@server/db/sqlite";
import { packageRoot } from "@server/paths";
import { closePlatform, openPlatform } from "@server/platform";
import { startServer } from "@server/server";
import { people } from "./apiClient";
import { emptyPostgres } from "./databases";
import { faultSwitch } from "./faultSwitch";
import { memoryMailer, memoryStore, testClock } from "./memoryGateways";

/** The real server on an in-memory database and gateways, with a fault switch and a clock that tests set. */
export async function startStandIn({ database = "sqlite", now, settings, parts } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), "physio-test-"));
  const postgres = database === "postgres" ? await emptyPostgres() : null;
  const config = readConfig({
    PORT: "0",
    DATA_DIR: folder,
    CACHE_DIR: path.join(packageRoot, ".cache"),
    DATABASE_URL: postgres?.url,
    ...settings,
  });
  const gateways = { clock: testClock(now), store: memoryStore(), mailer: memoryMailer() };
  // The real log hides what went wrong, which is what a failing test needs to know.
  const log = { error: ({ error, where }) => console.error(where, error), warn() {}, info() {} };
  const opened = await openPlatform(config, {
    ...gateways,
    log,
    ...(!postgres && { database: openSqlite() }),
    ...parts,
  });
  await migrate(opened.database);
  const faults = faultSwitch();
  const { url, platform, stop } = await startServer(opened, faults.around);

  return {
    url,
    platform,
    db: platform.database.db,
    faults,
    ...gateways,
    ...people(url),
    async close() {
      await stop();
      await closePlatform(platform);
      await postgres?.drop();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
