import type { systemRoutes } from "@shared/api/system";
import type { Handlers } from "./handler";

export const systemHandlers: Handlers<typeof systemRoutes> = {
  "GET /health": async ({ db }) => {
    await db.selectFrom("job_runs").select("name").limit(1).execute();
    return { status: "ok" as const };
  },
  "GET /config": ({ platform }) => ({
    mailAvailable: platform.mailer !== null,
    sentryDsn: platform.config.SENTRY_DSN ?? null,
  }),
  "GET /openapi.json": async () => ({ ...(await import("../openapi")).openApiDocument }),
};
