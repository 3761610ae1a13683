import { constants } from "node:zlib";
import compression from "compression";
import express from "express";
import type { Platform } from "./context";
import { Refusal } from "./errors";
import { mountContract } from "./middleware/contractRoutes";
import { errorHandler } from "./middleware/errorHandler";
import { securityHeaders } from "./middleware/securityHeaders";
import { webApp } from "./middleware/webApp";

export function createApp(platform: Platform) {
  const { config, log } = platform;
  const app = express().set("trust proxy", config.TLS_PROXIES).set("etag", false).disable("x-powered-by");
  const compress = compression({
    level: 1,
    threshold: 4096,
    brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  });

  app.use(securityHeaders(config));
  app.use((request, response, next) => {
    // No browser or proxy keeps health data. Public files set their own lifetime.
    response.setHeader("Cache-Control", "no-store");
    if (request.method === "GET") compress(request, response, next);
    else next();
  });
  mountContract(app, platform);
  app.get(/^\/(app)?$/, (_request, response) => response.redirect("/app/"));
  app.use("/app", webApp(config.WEB_DIR));
  app.use(() => {
    throw new Refusal("not_found");
  });
  app.use(errorHandler(log));
  return app;
}
