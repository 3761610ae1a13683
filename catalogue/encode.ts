import sharp from "sharp";
import { hasDemo, type DemoKind } from "./demos";
import { keyMoment, timeline } from "./figure/pose/timeline";
import { Scene } from "./figure/scene";
import { movements } from "./movements";

const WIDTH = 720;
const HEIGHT = 540;
const THUMB_WIDTH = 320;

async function encodeAnimation(scene: Scene): Promise<Buffer> {
  const frames = timeline(scene.motion);
  // The way back repeats the frames of the way there.
  const drawn = new Map<string, Buffer>();
  const pixels: Buffer[] = [];
  for (const frame of frames) {
    const key = `${frame.stretch} ${frame.share.toFixed(4)} ${frame.pulse ?? 0}`;
    if (!drawn.has(key))
      drawn.set(
        key,
        await sharp(Buffer.from(scene.svg(frame, WIDTH)))
          .removeAlpha()
          .raw()
          .toBuffer(),
      );
    pixels.push(drawn.get(key)!);
  }
  return sharp(Buffer.concat(pixels), {
    raw: { width: WIDTH, height: HEIGHT * frames.length, channels: 3, pageHeight: HEIGHT },
  })
    .webp({ quality: 62, effort: 2, loop: 0, delay: frames.map(({ milliseconds }) => milliseconds) })
    .toBuffer();
}

/** Draws a demo as WebP. It is slow enough to belong off the request thread. */
export async function encodeDemo(id: string, kind: DemoKind): Promise<Buffer> {
  if (!hasDemo(id)) throw new Error(`No demo for "${id}"`);
  const scene = new Scene(id, movements[id]!);
  if (kind === "animation") return encodeAnimation(scene);
  const svg = scene.svg(
    keyMoment(kind === "start" ? 0 : scene.motion.telling),
    kind === "thumb" ? THUMB_WIDTH : WIDTH,
  );
  return sharp(Buffer.from(svg)).removeAlpha().webp({ quality: 82, effort: 3 }).toBuffer();
}
