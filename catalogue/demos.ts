export type DemoKind = "thumb" | "start" | "end" | "animation";

const hashes = new Map<string, string>();

export const hasDemo = (id: string) => hashes.has(id);
export const demoHash = (id: string) => hashes.get(id) ?? "";
