import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";

export function memoryStore() {
  const files = new Map();
  const list = async (folder) => [...files.keys()].filter((key) => key.startsWith(`${folder}/`));
  return {
    files,
    put: async (key, bytes) => void files.set(key, Buffer.from(bytes)),
    putFile: async (key, file) => void files.set(key, await readFile(file)),
    async read(key, range) {
      if (!files.has(key)) throw Object.assign(new Error("No such key"), { code: "ENOENT" });
      return Readable.from([files.get(key).subarray(range?.start, range && range.end + 1)]);
    },
    list,
    remove: async (key) => void files.delete(key),
    removeFolder: async (folder) => (await list(folder)).forEach((key) => files.delete(key)),
  };
}

export function memoryMailer() {
  const sent = [];
  return { sent, send: async (mail) => void sent.push(mail) };
}

/** Runs with the real time until it is set; then it stands still between calls. */
export function testClock(start) {
  let fixed = start ? new Date(start).getTime() : null;
  return {
    now: () => new Date(fixed ?? Date.now()),
    set: (moment) => void (fixed = new Date(moment).getTime()),
    advance: (milliseconds) => void (fixed = (fixed ?? Date.now()) + milliseconds),
  };
}
