import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { onTestFinished } from "vitest";
import { emptyPostgres } from "./databases";
import { startServerProcess } from "./serverProcess";

// Each of these goes when its test ends.

export async function scratchFolder() {
  const folder = await mkdtemp(path.join(tmpdir(), "physio-scratch-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true, maxRetries: 3 }));
  return folder;
}

export async function scratchPostgres() {
  const { url, drop } = await emptyPostgres();
  onTestFinished(drop);
  return url;
}

export async function scratchServer(...start) {
  const server = await startServerProcess(...start);
  onTestFinished(() => server.stop("SIGKILL"));
  return server;
}
