import { afterEach, beforeEach } from "vitest";
import { startStandIn } from "./standIn";

/** A fresh stand-in for each test of the surrounding `describe`. */
export function standInForEach(options) {
  const server = {};
  beforeEach(async () => void Object.assign(server, await startStandIn(options)));
  afterEach(() => server.close());
  return server;
}
