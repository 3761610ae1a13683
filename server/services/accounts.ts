import { randomUUID } from "node:crypto";
import { hash, verify } from "@node-rs/argon2";
import type { ParsedBody } from "@shared/api";
import { inTransaction, type SystemContext } from "../context";
import { Refusal } from "../errors";
import { writeAs, type Account, type Context } from "./access";
import { countTry, limitFailures } from "./rateLimits";
import { endSessionsOf, startSession } from "./sessions";

// Hashing is slow on purpose, so it always happens outside a transaction.

/** Normalised, since keyboards encode the same accented letter in different ways. */
export const hashPassword = (password: string) => hash(password.normalize("NFKC"));
const passwordMatches = (passwordHash: string, password: string) =>
  verify(passwordHash, password.normalize("NFKC"));

export function findActiveUser({ db }: SystemContext, email: string) {
  return db
    .selectFrom("users")
    .select(["id", "passwordHash"])
    .where("email", "=", email)
    .where("deletionRequestedAt", "is", null)
    .executeTakeFirst();
}

export async function signUp(
  { platform }: SystemContext,
  input: ParsedBody<"POST /auth/signup">,
  from: string,
) {
  await countTry(platform, { signUpByAddress: from });
  const passwordHash = await hashPassword(input.password);
  return inTransaction(platform, async (context) => {
    const user = await context.db
      .insertInto("users")
      .values({
        id: randomUUID(),
        role: input.role,
        email: input.email,
        displayName: input.displayName,
        passwordHash,
        mutedNotifications: "[]",
        privacyAcceptedAt: context.now,
        createdAt: context.now,
      })
      .onConflict((conflict) => conflict.column("email").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!user) throw new Refusal("email_taken");
    return startSession(context, user.id);
  });
}

export function signIn(context: SystemContext, input: ParsedBody<"POST /auth/login">, from: string) {
  const { email, password } = input;
  const keys = { signInByAddress: from, signInByEmailAndAddress: `${email} ${from}`, signInByEmail: email };
  return limitFailures(context.platform, keys, async () => {
    const user = await findActiveUser(context, email);
    // An unknown address takes as long as a wrong password.
    const matches = await (user ? passwordMatches(user.passwordHash, password) : hashPassword(password));
    if (!user || !matches) throw new Refusal("wrong_credentials");
    return inTransaction(context.platform, (transaction) => startSession(transaction, user.id));
  });
}

export function confirmPassword({ platform, db, caller }: Context<Account>, password: string) {
  return limitFailures(platform, { passwordByAccount: caller.userId }, async () => {
    const user = await db
      .selectFrom("users")
      .select("passwordHash")
      .where("id", "=", caller.userId)
      .executeTakeFirstOrThrow();
    if (!(await passwordMatches(user.passwordHash, password))) throw new Refusal("wrong_password");
  });
}

export async function changePassword(context: Context<Account>, input: ParsedBody<"POST /me/password">) {
  await confirmPassword(context, input.currentPassword);
  const passwordHash = await hashPassword(input.password);
  const { userId, sessionId } = context.caller;
  await writeAs(context.platform, context.caller, "account", async (transaction) => {
    await transaction.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
    await transaction.db.deleteFrom("password_resets").where("userId", "=", userId).execute();
    await endSessionsOf(transaction, userId, sessionId);
  });
}
