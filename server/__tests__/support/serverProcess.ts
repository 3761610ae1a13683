import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer } from "node:net";
import path from "node:path";
import { packageRoot } from "@server/paths";

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** The built physio-practice command, with nothing of this shell's settings. */
export function spawnCommand(words, settings, command = path.join(packageRoot, "dist/cli.js")) {
  const env = { PATH: process.env.PATH, PORT: "0", CACHE_DIR: path.join(packageRoot, ".cache"), ...settings };
  const child = spawn(process.execPath, [command, ...words], { env });
  const run = { child, output: "", exited: once(child, "exit").then(([code]) => code) };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (run.output += text));
  return run;
}

export async function runCommand(words, settings) {
  const run = spawnCommand(words, settings);
  await once(run.child, "close");
  return { code: await run.exited, output: run.output.trim() };
}

export async function startServerProcess(settings, words = [], command) {
  const run = spawnCommand(words, settings, command);
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on("data", () => {
      const address = /running at (\S+)\/app\//.exec(run.output)?.[1];
      if (address) resolve(address);
    });
    run.exited.then(() => reject(new Error(`The server ended: ${run.output}`)));
  });
  return Object.assign(run, {
    url,
    /** In MB, on Linux: `VmRSS` is the memory in use now, `VmHWM` the most so far. */
    memory: (field = "VmRSS") =>
      Number(
        new RegExp(`${field}:\\s*(\\d+)`).exec(readFileSync(`/proc/${run.child.pid}/status`, "utf8"))[1],
      ) / 1024,
    stop(signal = "SIGTERM") {
      run.child.kill(signal);
      return run.exited;
    },
  });
}
