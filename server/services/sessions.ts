import { randomBytes, randomUUID } from "node:crypto";
import jwt from "jsonwebtoken";
import { DAY_MS, shiftInstant } from "../clock";
import type { Platform, SystemContext } from "../context";
import type { Tables } from "../db/tables";
import { Refusal } from "../errors";
import { sign, signaturesMatch } from "../secret";
import { loadAccount, type Identity } from "./access";
import { describeAccount } from "./profile";

const ACCESS_TOKEN_SECONDS = 15 * 60;
export const SESSION_IDLE_MS = 90 * DAY_MS;

type SessionRow = Tables["sessions"];

const secondsNow = (platform: Platform) => Math.floor(platform.clock.now().getTime() / 1000);

export function identityOf(platform: Platform, accessToken: unknown): Identity {
  try {
    const claims = jwt.verify(String(accessToken), platform.secret, {
      algorithms: ["HS256"],
      clockTimestamp: secondsNow(platform),
    }) as { sub: string; sid: string };
    return { userId: claims.sub, sessionId: claims.sid };
  } catch (error) {
    throw new Refusal(error instanceof jwt.TokenExpiredError ? "token_expired" : "unauthorized");
  }
}

/** A token's successor is always the same token, so a lost reply or two tabs refreshing at once do no harm. */
function refreshTokenFor({ secret }: Platform, session: SessionRow, generation: number) {
  return `${session.id}.${generation}.${sign(secret, "refresh", session.id, session.salt, generation)}`;
}

async function tokensFor(context: SystemContext, session: SessionRow, generation: number) {
  const { platform, db } = context;
  const claims = { sub: session.userId, sid: session.id, iat: secondsNow(platform) };
  return {
    accessToken: jwt.sign(claims, platform.secret, { expiresIn: ACCESS_TOKEN_SECONDS }),
    refreshToken: refreshTokenFor(platform, session, generation),
    user: await describeAccount({ ...context, caller: await loadAccount(db, session.id) }),
  };
}

export async function startSession(context: SystemContext, userId: string) {
  const session = {
    id: randomUUID(),
    userId,
    salt: randomBytes(16).toString("base64url"),
    generation: 0,
    expiresAt: shiftInstant(context.now, SESSION_IDLE_MS),
  };
  await context.db.insertInto("sessions").values(session).execute();
  return tokensFor(context, session, 0);
}

async function sessionOf({ platform, db, now }: SystemContext, refreshToken = "") {
  const [, id, digits] = /^([\da-f-]{36})\.(\d{1,9})\./.exec(refreshToken) ?? [];
  if (!id) return undefined;
  const generation = Number(digits);
  const session = await db.selectFrom("sessions").selectAll().where("id", "=", id).executeTakeFirst();
  if (!session || session.expiresAt < now || generation < session.generation) return undefined;
  const isGenuine = signaturesMatch(refreshTokenFor(platform, session, generation), refreshToken);
  return isGenuine ? { ...session, generation } : undefined;
}

export async function refreshSession(context: SystemContext, refreshToken: string | undefined) {
  const session = await sessionOf(context, refreshToken);
  if (!session) throw new Refusal("unauthorized");
  await context.db
    .updateTable("sessions")
    .set({ generation: session.generation, expiresAt: shiftInstant(context.now, SESSION_IDLE_MS) })
    .where("id", "=", session.id)
    .where("generation", "<=", session.generation)
    .execute();
  return tokensFor(context, session, session.generation + 1);
}

export async function endSession(context: SystemContext, refreshToken: string | undefined) {
  const session = await sessionOf(context, refreshToken);
  if (!session) return;
  await context.db.deleteFrom("sessions").where("id", "=", session.id).execute();
  context.afterCommit(() => context.platform.live.disconnect(session.id));
}

/** Their tokens, signed links and sockets stop at once. */
export async function endSessionsOf(context: SystemContext, userId: string, exceptSessionId = "") {
  const ended = await context.db
    .deleteFrom("sessions")
    .where("userId", "=", userId)
    .where("id", "!=", exceptSessionId)
    .returning("id")
    .execute();
  context.afterCommit(() => ended.forEach(({ id }) => context.platform.live.disconnect(id)));
}
