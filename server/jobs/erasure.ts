import { limits } from "@shared/limits";
import { DAY_MS, HOUR_MS, shiftInstant } from "../clock";
import { inTransaction } from "../context";
import { eraseUser } from "../services/accountErasure";
import type { Job } from "./job";

export const erasureJob: Job = {
  name: "erasure",
  everyMs: HOUR_MS / 4,
  async run(platform) {
    const requestedBy = shiftInstant(platform.clock.now().toISOString(), -limits.erasureDays * DAY_MS);
    const due = await platform.database.db
      .selectFrom("users")
      .select("id")
      .where("deletionRequestedAt", "<=", requestedBy)
      .execute();
    // One account that cannot be erased must not hold up the others.
    const failures: unknown[] = [];
    for (const { id } of due) {
      await inTransaction(platform, (context) => eraseUser(context, id)).catch((error) =>
        failures.push(error),
      );
    }
    if (failures.length > 0) throw failures[0];
  },
};
