import { createReadStream } from "node:fs";
import { open, readdir, rm } from "node:fs/promises";
import path from "node:path";
import type { Readable } from "node:stream";
import { isMissingFile, writeFileDurably } from "../files";

export interface ByteRange {
  start: number;
  /** Included. */
  end: number;
}

/** Keys are paths that the server makes from ids, never from a user's text. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array): Promise<void>;
  putFile(key: string, file: string): Promise<void>;
  read(key: string, range?: ByteRange): Promise<Readable>;
  /** Every key below the folder. */
  list(folder: string): Promise<string[]>;
  remove(key: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

export function fileStore(root: string): MediaStore {
  const fileOf = (key: string) => path.join(root, key);
  return {
    put: (key, bytes) => writeFileDurably(fileOf(key), bytes),
    putFile: (key, file) => writeFileDurably(fileOf(key), createReadStream(file)),
    read: async (key, range) => (await open(fileOf(key))).createReadStream(range),
    async list(folder) {
      const entries = await readdir(fileOf(folder), { recursive: true, withFileTypes: true }).catch(
        (error) => {
          if (isMissingFile(error)) return [];
          throw error;
        },
      );
      return entries
        .filter((entry) => entry.isFile() && !entry.name.endsWith(".partial"))
        .map((entry) =>
          path.relative(root, path.join(entry.parentPath, entry.name)).replaceAll(path.sep, "/"),
        );
    },
    remove: (key) => rm(fileOf(key), { force: true }),
    removeFolder: (folder) => rm(fileOf(folder), { recursive: true, force: true }),
  };
}
