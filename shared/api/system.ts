import { z } from "zod";
import { defineRoutes } from "./route";

export const systemRoutes = defineRoutes({
  "GET /health": {
    summary: "Whether the server and its database answer",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  "GET /config": {
    summary: "What the app needs to know about this server",
    access: "public",
    response: z.object({ mailAvailable: z.boolean(), sentryDsn: z.string().nullable() }),
  },
  "GET /openapi.json": {
    summary: "This document",
    access: "public",
    response: z.looseObject({}),
  },
});
