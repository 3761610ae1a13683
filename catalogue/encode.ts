import type { DemoKind } from "./demos";

export async function encodeDemo(id: string, kind: DemoKind): Promise<Buffer> {
  throw new Error(`${id} has no ${kind} yet`);
}
