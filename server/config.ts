import { isIP } from "node:net";
import path from "node:path";
import { z } from "zod";
import { sentryIsOutsideEu } from "@shared/sentryRegion";
import { OperatorError } from "./errors";
import { packageRoot } from "./paths";

const count = z.coerce.number().int().min(0);
const urlWith = (protocol: RegExp) => z.url({ protocol }).optional();

const settings = z.object({
  PORT: count.max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  DATA_DIR: z.string().default("data"),
  CACHE_DIR: z.string().optional(),
  WEB_DIR: z.string().default(path.join(packageRoot, "dist", "web")),
  DATABASE_URL: urlWith(/^postgres(ql)?$/),
  SECRET: z.string().min(32).optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TLS_PROXIES: count.max(5).default(0),
  SMTP_URL: urlWith(/^smtps?$/),
  MAIL_FROM: z.string().optional(),
  S3_URL: urlWith(/^https?$/),
  S3_REGION: z.string().optional(),
  S3_ACCESS_KEY: z.string().optional(),
  S3_SECRET_KEY: z.string().optional(),
  SENTRY_DSN: urlWith(/^https$/),
  STORAGE_LIMIT_GB: z.coerce.number().positive().default(50),
  BACKUP_DIR: z.string().optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
});

type Settings = z.infer<typeof settings>;
export type Config = Settings & { CACHE_DIR: string; BACKUP_DIR: string };

export function isLoopback(host: string) {
  const bare = host.replace(/^\[|\]$/g, "");
  return bare === "localhost" || bare === "::1" || (isIP(bare) === 4 && bare.startsWith("127."));
}

const isRemote = (url: string) => !isLoopback(new URL(url).hostname);

function databaseLacksTls(databaseUrl: string) {
  const { hostname, searchParams } = new URL(databaseUrl);
  // The driver lets `?host=` override the address; a path there is a Unix socket.
  const host = searchParams.getAll("host").at(-1) ?? decodeURIComponent(hostname);
  const isLocal = host.startsWith("/") || isLoopback(host);
  return !isLocal && searchParams.getAll("sslmode").at(-1) !== "verify-full";
}

function problemsOf(given: Settings) {
  const { DATABASE_URL, S3_URL, SENTRY_DSN } = given;
  return [
    Boolean(given.TLS_CERT) !== Boolean(given.TLS_KEY) && "TLS_CERT and TLS_KEY must be set together.",
    given.SMTP_URL && !given.MAIL_FROM && "SMTP_URL needs MAIL_FROM, the sender's address.",
    DATABASE_URL &&
      databaseLacksTls(DATABASE_URL) &&
      "DATABASE_URL is on another machine, so it needs TLS: add ?sslmode=verify-full.",
    S3_URL &&
      !(given.S3_REGION && given.S3_ACCESS_KEY && given.S3_SECRET_KEY) &&
      "S3_URL needs S3_REGION, S3_ACCESS_KEY and S3_SECRET_KEY.",
    S3_URL &&
      !given.SECRET &&
      "S3_URL needs SECRET, the same on every machine: at least 32 random characters.",
    S3_URL &&
      isRemote(S3_URL) &&
      new URL(S3_URL).protocol !== "https:" &&
      "S3_URL is on another machine, so it must begin with https://.",
    SENTRY_DSN &&
      sentryIsOutsideEu(SENTRY_DSN) &&
      "SENTRY_DSN must be in Sentry's EU region (de.sentry.io) or self-hosted.",
  ].filter(Boolean);
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const parsed = settings.safeParse(Object.fromEntries(Object.entries(environment).filter(([, v]) => v)));
  if (!parsed.success) {
    const names = new Set(parsed.error.issues.map((issue) => issue.path.join(".")));
    throw new OperatorError(`Not a valid setting: ${[...names].join(", ")}. See --help.`);
  }
  const problems = problemsOf(parsed.data);
  if (problems.length > 0) throw new OperatorError(problems.join("\n"));

  const dataDir = path.resolve(parsed.data.DATA_DIR);
  return {
    ...parsed.data,
    DATA_DIR: dataDir,
    CACHE_DIR: path.resolve(parsed.data.CACHE_DIR ?? path.join(dataDir, "cache")),
    BACKUP_DIR: path.resolve(parsed.data.BACKUP_DIR ?? path.join(dataDir, "backups")),
  };
}

export function requireTlsOffLoopback(config: Config) {
  if (isLoopback(config.HOST) || config.TLS_CERT || config.TLS_PROXIES > 0) return;
  throw new OperatorError(
    `Other machines can reach HOST=${config.HOST}, so it needs TLS. Set TLS_CERT and TLS_KEY, ` +
      "or TLS_PROXIES=1 if a proxy in front of this server provides it.",
  );
}
