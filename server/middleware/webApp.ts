import path from "node:path";
import { Router } from "express";
import staticWithCompression from "express-static-gzip";

/** The browser app. Files with a hash in their name never change; any other address is one of its screens. */
export function webApp(folder: string) {
  const serveFiles = staticWithCompression(folder, {
    enableBrotli: true,
    index: false,
    orderPreference: ["br"],
    serveStatic: {
      cacheControl: false,
      setHeaders(response, file) {
        const isHashed = /[.-][\da-f]{32}[.@]/.test(path.basename(file));
        response.setHeader("Cache-Control", isHashed ? "public, max-age=31536000, immutable" : "no-cache");
      },
    },
  });
  return Router()
    .use(serveFiles)
    .get("/{*screen}", (request, response, next) => {
      if (/^\/(_expo|assets)\//.test(request.path)) return next();
      response.set("Cache-Control", "no-cache").sendFile("index.html", { root: folder });
    });
}
