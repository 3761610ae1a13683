import { z } from "zod";
import { typedPassword } from "./accounts";
import { instant } from "./fields";
import { defineRoutes } from "./route";

const storedRow = z.record(z.string(), z.unknown());

export const deletionInput = z.object({ password: typedPassword });

export const privacyRoutes = defineRoutes({
  "GET /me/export": {
    summary: "Everything that is stored about the account; for a therapist, the whole practice",
    access: "account",
    response: z.object({
      exportedAt: instant,
      user: storedRow,
      practice: storedRow.nullable(),
      patient: storedRow.nullable().describe("A patient's own record"),
      records: z
        .record(z.string(), z.array(storedRow))
        .describe("Rows by kind; `media` has a link to each file"),
    }),
  },
  "POST /me/deletion": {
    summary: "Disable the account at once, and erase its data after 14 days",
    access: "account",
    body: deletionInput,
    response: z.object({ deletionRequestedAt: instant, erasureAt: instant }),
  },
});
