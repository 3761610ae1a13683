import { once } from "node:events";
import { readFileSync } from "node:fs";
import http, { type RequestListener } from "node:http";
import https from "node:https";
import { isIPv6, type AddressInfo } from "node:net";
import { createApp } from "./app";
import type { Platform } from "./context";
import { acceptSockets, createSocketServer, liveOver } from "./sockets";

const DRAIN_MS = 20_000;

/** Serves the API, the sockets and the browser app. `around` lets tests put their fault switch in front. */
export async function startServer(base: Platform, around = (app: RequestListener) => app) {
  const { TLS_CERT, TLS_KEY, HOST, PORT } = base.config;
  const io = createSocketServer();
  const platform = { ...base, live: liveOver(io) };
  const app = around(createApp(platform));
  const server =
    TLS_CERT && TLS_KEY
      ? https.createServer({ cert: readFileSync(TLS_CERT), key: readFileSync(TLS_KEY) }, app)
      : http.createServer(app);
  // Longer than a proxy keeps its own idle connections, so that it never reuses one that is closing.
  server.keepAliveTimeout = 125_000;

  await platform.database.joinProcesses?.(io);
  acceptSockets(io, platform);
  io.attach(server);
  await once(server.listen(PORT, HOST), "listening");
  const { port } = server.address() as AddressInfo;

  return {
    platform,
    url: `${TLS_CERT ? "https" : "http"}://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`,
    /** Takes no new request, and lets those under way finish. */
    async stop() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      server.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
      await io.close();
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
