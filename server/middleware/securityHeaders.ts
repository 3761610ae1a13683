import type { RequestHandler } from "express";
import helmet from "helmet";
import type { Config } from "../config";

export function securityHeaders(config: Config): RequestHandler {
  const isBehindTls = Boolean(config.TLS_CERT) || config.TLS_PROXIES > 0;
  const local = ["'self'", "blob:", "data:"];
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: local,
        mediaSrc: local,
        connectSrc: config.SENTRY_DSN ? [...local, new URL(config.SENTRY_DSN).origin] : local,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: isBehindTls && { includeSubDomains: false },
  });
}
