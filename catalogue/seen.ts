import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { demoHash, hasDemo } from "./demos";
import type { Entry } from "./entry";
import { entries } from "./exercises";
import { movementsByFolder } from "./movements";

/** Covers the movement, the renderer's version and the steps that the demo was compared with. */
const lookHash = ({ id, en }: Entry) =>
  createHash("sha256")
    .update(JSON.stringify([demoHash(id), en.steps]))
    .digest("hex")
    .slice(0, 8);

const recordPath = (folder: string) => join("catalogue", "movements", folder, "seen.json");

function readRecord(folder: string): Record<string, string> {
  return existsSync(recordPath(folder)) ? JSON.parse(readFileSync(recordPath(folder), "utf8")) : {};
}

/** The ids of entries that have no demo, or whose demo nobody has looked at in its current form. */
export function unseenIds(): string[] {
  const seen: Record<string, string> = Object.assign({}, ...Object.keys(movementsByFolder).map(readRecord));
  return entries
    .filter((entry) => !hasDemo(entry.id) || seen[entry.id] !== lookHash(entry))
    .map(({ id }) => id);
}

export function markSeen(looked: Entry[]) {
  for (const [folder, movements] of Object.entries(movementsByFolder)) {
    const own = looked.filter(({ id }) => id in movements);
    if (own.length === 0) continue;
    const record = {
      ...readRecord(folder),
      ...Object.fromEntries(own.map((entry) => [entry.id, lookHash(entry)])),
    };
    const sorted = Object.entries(record)
      .filter(([id]) => id in movements)
      .sort();
    writeFileSync(recordPath(folder), `${JSON.stringify(Object.fromEntries(sorted), null, 2)}\n`);
  }
}
