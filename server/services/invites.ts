import type { ParsedBody } from "@shared/api";
import { localDateAt } from "@shared/dates";
import { limits } from "@shared/limits";
import { DAY_MS, shiftInstant } from "../clock";
import { lockPractice, type SystemContext } from "../context";
import { Refusal } from "../errors";
import { pushGateway } from "../gateways/push";
import { loadAccount, writeAs, type Account, type Context } from "./access";
import { announceToUsers } from "./announce";
import { randomCode, tidyCode } from "./codes";
import { describeAccount } from "./profile";
import { limitFailures } from "./rateLimits";

export async function newInvite({ db, now }: SystemContext) {
  for (;;) {
    const inviteCode = randomCode(6);
    const taken = await db
      .selectFrom("patients")
      .select("id")
      .where("inviteCode", "=", inviteCode)
      .executeTakeFirst();
    if (!taken) return { inviteCode, inviteExpiresAt: shiftInstant(now, limits.inviteDays * DAY_MS) };
  }
}

async function link(context: Context<Account>, input: ParsedBody<"POST /join">) {
  const { db, caller, now } = context;
  const code = tidyCode(input.code);
  const invited = await db
    .selectFrom("patients")
    .innerJoin("practices", "practices.id", "patients.practiceId")
    .select(["patients.id", "practiceId", "joinedOn", "patients.timeZone", "ownerId"])
    .where("inviteCode", "=", code)
    .where("inviteExpiresAt", ">", now)
    .where("status", "=", "invited")
    .where("closedAt", "is", null)
    .executeTakeFirst();
  if (!invited?.ownerId) throw new Refusal("code_not_valid");
  if (caller.patientId) throw new Refusal("already_linked");

  await lockPractice(context, invited.practiceId);
  const timeZone = input.timeZone ?? invited.timeZone;
  const linked = await db
    .updateTable("patients")
    .set({
      userId: caller.userId,
      status: "active",
      inviteCode: null,
      inviteExpiresAt: null,
      timeZone,
      joinedOn: invited.joinedOn ?? localDateAt(now, timeZone),
      linkedAt: now,
    })
    .where("inviteCode", "=", code)
    .returning("id")
    .executeTakeFirst();
  if (!linked) throw new Refusal("code_not_valid");

  await pushGateway(context).notify(invited.ownerId, "patient_joined", { patientId: invited.id });
  announceToUsers(context, [invited.ownerId, caller.userId], {
    routes: ["GET /patients", "GET /patients/:id", "GET /me"],
    patientId: invited.id,
  });
  return describeAccount({ ...context, caller: await loadAccount(db, caller.sessionId) });
}

export function joinPractice(
  { platform, caller }: Context<Account>,
  input: ParsedBody<"POST /join">,
  from: string,
) {
  return limitFailures(platform, { joinByAccount: caller.userId, joinByAddress: from }, () =>
    writeAs(platform, caller, "patientAccount", (context) => link(context, input)),
  );
}
