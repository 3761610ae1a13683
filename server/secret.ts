import { createHmac, createSecretKey, randomBytes, timingSafeEqual, type KeyObject } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { Config } from "./config";
import { isMissingFile, writeFileDurably } from "./files";

export async function loadSecret(config: Config): Promise<KeyObject> {
  if (config.SECRET) return createSecretKey(config.SECRET, "utf8");
  const file = path.join(config.DATA_DIR, "secret");
  try {
    return createSecretKey((await readFile(file, "utf8")).trim(), "utf8");
  } catch (error) {
    if (!isMissingFile(error)) throw error;
    await writeFileDurably(file, Buffer.from(randomBytes(32).toString("base64url")));
    return loadSecret(config);
  }
}

/** The purpose keeps a signature made for one use from passing for another. */
export function sign(secret: KeyObject, purpose: string, ...parts: (string | number)[]) {
  return createHmac("sha256", secret)
    .update(JSON.stringify([purpose, ...parts.map(String)]))
    .digest("base64url");
}

export function signaturesMatch(expected: string, given: string | undefined) {
  const [a, b] = [Buffer.from(expected), Buffer.from(given ?? "")];
  return a.length === b.length && timingSafeEqual(a, b);
}
