import { createHash } from "node:crypto";
import { RENDERER_VERSION } from "./figure/movement";
import { movements } from "./movements";

export type DemoKind = "thumb" | "start" | "end" | "animation";

export const hasDemo = (id: string): boolean => Object.hasOwn(movements, id);

/** Changes whenever the pictures of this exercise would. */
export function demoHash(id: string): string {
  return createHash("sha256")
    .update(JSON.stringify([RENDERER_VERSION, id, movements[id]]))
    .digest("hex")
    .slice(0, 10);
}
