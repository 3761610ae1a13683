import { isIPv6 } from "node:net";
import { RateLimiterRes, type RateLimiterAbstract } from "rate-limiter-flexible";
import type { Platform } from "../context";
import type { Database } from "../db/database";
import { Refusal } from "../errors";
import { sign } from "../secret";

const MINUTE = 60;
const HOUR = 60 * MINUTE;

/** Tries within so many seconds. An address allows more, since a whole waiting room may share it. */
const rateLimits = {
  signUpByAddress: { points: 200, duration: HOUR },
  signInByEmailAndAddress: { points: 10, duration: 15 * MINUTE },
  signInByEmail: { points: 100, duration: HOUR },
  signInByAddress: { points: 100, duration: 15 * MINUTE },
  passwordByAccount: { points: 10, duration: 15 * MINUTE },
  resetMailByEmail: { points: 5, duration: HOUR },
  resetMailByAddress: { points: 50, duration: HOUR },
  resetCodeByEmail: { points: 10, duration: 15 * MINUTE },
  resetCodeByAddress: { points: 50, duration: 15 * MINUTE },
  joinByAccount: { points: 10, duration: HOUR },
  importByAccount: { points: 1000, duration: HOUR },
  joinByAddress: { points: 50, duration: HOUR },
};

type LimitName = keyof typeof rateLimits;
export type Limiters = Record<LimitName, RateLimiterAbstract>;
type Keys = Partial<Record<LimitName, string>>;

export function createLimiters(database: Database) {
  const entries = Object.entries(rateLimits);
  return Object.fromEntries(
    entries.map(([keyPrefix, limit]) => [keyPrefix, database.createLimiter({ keyPrefix, ...limit })]),
  ) as Limiters;
}

/** One IPv6 subscriber has a whole /64 of addresses. */
export function networkOf(address: string) {
  if (!isIPv6(address) || address.includes(".")) return address;
  const [head = [], tail = []] = address.split("::").map((half) => half.split(":").filter(Boolean));
  return [...head, ...Array<string>(8 - head.length - tail.length).fill("0"), ...tail].slice(0, 4).join(":");
}

/** Keys are hashed, so that the counters hold no email or address. */
function counters({ limiters, secret }: Platform, keys: Keys) {
  return Object.entries(keys).map(([name, key]) => ({
    limiter: limiters[name as LimitName],
    key: sign(secret, "rate limit", key),
  }));
}

/** Call it outside any transaction. */
export async function countTry(platform: Platform, keys: Keys) {
  for (const { limiter, key } of counters(platform, keys)) {
    await limiter.consume(key).catch((refused: unknown) => {
      if (!(refused instanceof RateLimiterRes)) throw refused;
      throw new Refusal("rate_limited", { retryAfterSeconds: Math.ceil(refused.msBeforeNext / 1000) });
    });
  }
}

/** Counts first and gives the try back on success, so that guesses sent at once cannot outrun the count. */
export async function limitFailures<Result>(platform: Platform, keys: Keys, attempt: () => Promise<Result>) {
  await countTry(platform, keys);
  const result = await attempt();
  for (const { limiter, key } of counters(platform, keys)) await limiter.reward(key);
  return result;
}
