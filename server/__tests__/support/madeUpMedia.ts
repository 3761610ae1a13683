import { randomBytes } from "node:crypto";
import * as bunny from "mediabunny";
import sharp from "sharp";

export const LOCATION = "+52.5200+013.4050/";

export function photoWithLocation() {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: "teal" } })
    .withExif({
      IFD0: { ImageDescription: LOCATION },
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 12/1" },
    })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
}

/** A real MP4 container with a location tag, around frames of random bytes: the server never decodes them. */
export async function videoWithLocation({ seconds = 2, bytes = 20_000 } = {}) {
  const frameCount = 100;
  const output = new bunny.Output({ format: new bunny.Mp4OutputFormat(), target: new bunny.BufferTarget() });
  const source = new bunny.EncodedVideoPacketSource("vp8");
  output.addVideoTrack(source);
  output.setMetadataTags({ raw: { "©xyz": LOCATION } });
  await output.start();
  const frames = [];
  for (let index = 0; index < frameCount; index += 1) {
    const frame = randomBytes(Math.floor(bytes / frameCount));
    // The lowest bit of a VP8 frame says whether it is a key frame.
    frame[0] = 0;
    frames.push(frame);
    const packet = new bunny.EncodedPacket(
      frame,
      "key",
      (index * seconds) / frameCount,
      seconds / frameCount,
    );
    await source.add(packet, { decoderConfig: { codec: "vp8", codedWidth: 64, codedHeight: 48 } });
  }
  await output.finalize();
  return { file: Buffer.from(output.target.buffer), frames: Buffer.concat(frames) };
}

/** The frames of a stored video, to compare with those that were sent. */
export async function framesOf(file) {
  const input = new bunny.Input({ source: new bunny.BufferSource(file), formats: bunny.ALL_FORMATS });
  const frames = [];
  for await (const packet of new bunny.EncodedPacketSink(await input.getPrimaryVideoTrack()).packets()) {
    frames.push(packet.data);
  }
  return Buffer.concat(frames);
}

export async function download(url, mediaPath) {
  const response = await fetch(url + mediaPath);
  if (!response.ok) throw new Error(`The file gave ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
