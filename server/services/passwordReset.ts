import type { ParsedBody } from "@shared/api";
import { MINUTE_MS, shiftInstant } from "../clock";
import { inTransaction, type Platform, type SystemContext } from "../context";
import { Refusal } from "../errors";
import { sign } from "../secret";
import { findActiveUser, hashPassword } from "./accounts";
import { randomCode, tidyCode } from "./codes";
import { countTry, limitFailures } from "./rateLimits";
import { endSessionsOf, startSession } from "./sessions";

export const RESET_CODE_MINUTES = 30;

const mails = {
  en: (code: string) => ({
    subject: "Your password reset code",
    text: `Enter this code in Physio Practice to choose a new password:\n\n${code}\n\nIt works once, for ${RESET_CODE_MINUTES} minutes. If you did not ask for it, you need do nothing.`,
  }),
  de: (code: string) => ({
    subject: "Ihr Code für ein neues Passwort",
    text: `Geben Sie diesen Code in Physio Practice ein, um ein neues Passwort zu wählen:\n\n${code}\n\nEr gilt einmal, für ${RESET_CODE_MINUTES} Minuten. Wenn Sie ihn nicht angefordert haben, müssen Sie nichts tun.`,
  }),
};

const hashCode = (platform: Platform, userId: string, code: string) =>
  sign(platform.secret, "reset", userId, tidyCode(code));

/** Null for an address without an account. A new code ends the old one. */
export function issueResetCode(platform: Platform, email: string) {
  return inTransaction(platform, async (context) => {
    const user = await findActiveUser(context, email);
    if (!user) return null;
    const code = `${randomCode(4)}-${randomCode(4)}`;
    const reset = {
      codeHash: hashCode(platform, user.id, code),
      expiresAt: shiftInstant(context.now, RESET_CODE_MINUTES * MINUTE_MS),
    };
    await context.db
      .insertInto("password_resets")
      .values({ userId: user.id, ...reset })
      .onConflict((conflict) => conflict.column("userId").doUpdateSet(reset))
      .execute();
    return code;
  });
}

export async function requestReset(platform: Platform, input: ParsedBody<"POST /auth/reset">, from: string) {
  const { email, language = "en" } = input;
  const { mailer, log } = platform;
  await countTry(platform, { resetMailByAddress: from, resetMailByEmail: email });
  if (mailer) {
    // Not awaited, so that the time taken does not tell whether the address has an account.
    issueResetCode(platform, email)
      .then((code) => (code ? mailer.send({ to: email, ...mails[language](code) }) : undefined))
      .catch((error: unknown) => log.error({ error }, "A password reset mail could not be sent"));
  }
  return { mailAvailable: mailer !== null };
}

export function confirmReset(
  { platform }: SystemContext,
  { email, code, password }: ParsedBody<"POST /auth/reset/confirm">,
  from: string,
) {
  return limitFailures(platform, { resetCodeByAddress: from, resetCodeByEmail: email }, async () => {
    const passwordHash = await hashPassword(password);
    return inTransaction(platform, async (context) => {
      const userId = (await findActiveUser(context, email))?.id ?? "";
      const used = await context.db
        .deleteFrom("password_resets")
        .where("userId", "=", userId)
        .where("codeHash", "=", hashCode(platform, userId, code))
        .where("expiresAt", ">", context.now)
        .returning("userId")
        .executeTakeFirst();
      if (!used) throw new Refusal("reset_code_invalid");
      await context.db.updateTable("users").set({ passwordHash }).where("id", "=", userId).execute();
      await endSessionsOf(context, userId);
      return startSession(context, userId);
    });
  });
}
