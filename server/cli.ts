import { existsSync } from "node:fs";
import { parseArgs } from "node:util";
import { version } from "../package.json";
import { backUp } from "./backup/backUp";
import { restore } from "./backup/restore";
import { demo } from "./commands/demo";
import { help } from "./commands/help";
import { serve } from "./commands/serve";
import { readConfig, requireTlsOffLoopback, type Config } from "./config";
import type { Platform } from "./context";
import { migrate } from "./db/migrate";
import { OperatorError } from "./errors";
import { closePlatform, openPlatform } from "./platform";
import { issueResetCode, RESET_CODE_MINUTES } from "./services/passwordReset";

async function withData(config: Config, work: (platform: Platform) => Promise<unknown>) {
  const platform = await openPlatform(config);
  try {
    await migrate(platform.database, async () =>
      console.log(`Backed up before upgrading: ${await backUp(platform)}`),
    );
    await work(platform);
  } finally {
    await closePlatform(platform);
  }
}

/** A mistyped DATA_DIR must not pass for an empty practice. */
function existingData() {
  const config = readConfig(process.env);
  if (config.DATABASE_URL || existsSync(config.DATA_DIR)) return config;
  throw new OperatorError(`There is no data in ${config.DATA_DIR}. Set DATA_DIR as the server has it.`);
}

const commands: Record<string, { takes?: string; run(argument: string, replace: boolean): Promise<void> }> = {
  start: {
    run() {
      const config = readConfig(process.env);
      requireTlsOffLoopback(config);
      return withData(config, serve);
    },
  },
  demo: { run: () => demo(process.env) },
  backup: { run: () => withData(existingData(), async (platform) => console.log(await backUp(platform))) },
  restore: {
    takes: "FOLDER",
    run: (folder, replace) =>
      withData(readConfig(process.env), async (platform) => {
        const { replacedData } = await restore(platform, folder, replace);
        if (replacedData) console.log(`The data that was replaced is in ${replacedData}`);
        console.log("Restored. Everyone has to sign in again.");
      }),
  },
  "reset-password": {
    takes: "EMAIL",
    run: (email) =>
      withData(existingData(), async (platform) => {
        const code = await issueResetCode(platform, email.trim().toLowerCase());
        if (!code) throw new OperatorError("No account has that email address.");
        console.log(`${code}\nEnter it under "Forgot your password?" within ${RESET_CODE_MINUTES} minutes.`);
      }),
  },
};

async function main() {
  const flag = { type: "boolean" } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { help: { ...flag, short: "h" }, version: flag, replace: flag },
  });
  if (values.help || values.version) return console.log(values.help ? help : version);
  const [name = "start", ...given] = positionals;
  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command) throw new OperatorError(`There is no command "${name}". See --help.`);
  if (given.length !== (command.takes ? 1 : 0)) {
    throw new OperatorError(`Usage: physio-practice ${name} ${command.takes ?? ""}`);
  }
  process.umask(0o077);
  await command.run(given[0] ?? "", values.replace ?? false);
}

main().then(
  () => process.exit(0),
  (error: NodeJS.ErrnoException) => {
    const isPortTaken = error.code === "EADDRINUSE";
    console.error(isPortTaken ? "That port is in use. Set PORT to another." : error.message || error.code);
    process.exit(1);
  },
);
