import { systemClock } from "./clock";
import type { Config } from "./config";
import type { Platform } from "./context";
import { openDatabase } from "./db/database";
import { makePrivateFolder } from "./files";
import { demoGallery } from "./gateways/demos";
import { nobodyListening } from "./gateways/live";
import { smtpMailer } from "./gateways/mail";
import { fileStore } from "./gateways/mediaStore";
import { s3Store } from "./gateways/s3Store";
import { createLog } from "./log";
import { loadSecret } from "./secret";
import { createLimiters } from "./services/rateLimits";

/** Opens the real thing for every part that is not given. The database is not migrated yet. */
export async function openPlatform(config: Config, given: Partial<Platform> = {}): Promise<Platform> {
  await makePrivateFolder(config.DATA_DIR);
  const database = given.database ?? (await openDatabase(config));
  return {
    config,
    clock: systemClock,
    log: given.log ?? createLog(config.LOG_LEVEL),
    secret: await loadSecret(config),
    database,
    limiters: createLimiters(database),
    store: config.S3_URL ? s3Store(config.S3_URL, config) : fileStore(config.DATA_DIR),
    mailer: config.SMTP_URL && config.MAIL_FROM ? smtpMailer(config.SMTP_URL, config.MAIL_FROM) : null,
    live: nobodyListening,
    demos: demoGallery(config.CACHE_DIR),
    ...given,
  };
}

export async function closePlatform(platform: Platform) {
  platform.demos.close();
  await platform.database.close();
}
