import { readFile } from "node:fs/promises";
import { isVideoTooLong } from "@shared/limits";
import { Refusal } from "../errors";

// Both libraries load on first use, which keeps an idle server small.

const LONGEST_IMAGE_SIDE = 2048;
const MOST_IMAGE_PIXELS = 210_000_000;

/** Only a failure of the disk has a `syscall`; anything else that a decoder throws is about the file. */
function refuseFile(error: unknown): never {
  const isOurs = error instanceof Refusal || (error as NodeJS.ErrnoException).syscall !== undefined;
  throw isOurs ? error : new Refusal("unsupported_media");
}

/** Encodes the picture anew, upright and with none of its metadata. */
export async function cleanImage(source: string) {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  // Decoders for anything but photos, such as the one for SVG, never see a user's file.
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: ["Jpeg", "Png", "Webp", "Nsgif"].map((name) => `VipsForeignLoad${name}`) });
  try {
    const image = sharp(source, { limitInputPixels: MOST_IMAGE_PIXELS, failOn: "truncated" })
      .rotate()
      .resize(LONGEST_IMAGE_SIDE, LONGEST_IMAGE_SIDE, { fit: "inside", withoutEnlargement: true });
    const { hasAlpha } = await image.metadata();
    const bytes = await (hasAlpha ? image.png() : image.jpeg({ quality: 85 })).toBuffer();
    return { bytes, contentType: hasAlpha ? "image/png" : "image/jpeg" };
  } catch (error) {
    refuseFile(error);
  }
}

/** Copies picture and sound, without encoding them anew, into a container that has no tags. */
export async function cleanVideo(source: string, target: string) {
  const bunny = await import("mediabunny");
  const input = new bunny.Input({
    source: new bunny.FilePathSource(source),
    formats: [bunny.MP4, bunny.QTFF, bunny.WEBM, bunny.MATROSKA],
  });
  try {
    const track = await input.getPrimaryVideoTrack();
    if (!track) throw new Refusal("unsupported_media");
    const seconds = await input.computeDuration();
    if (isVideoTooLong(seconds)) throw new Refusal("video_too_long");
    const isWebm = track.codec === "vp8" || track.codec === "vp9";
    const format = isWebm ? new bunny.WebMOutputFormat() : new bunny.Mp4OutputFormat({ fastStart: false });
    const output = new bunny.Output({ format, target: new bunny.FilePathTarget(target) });
    const conversion = await bunny.Conversion.init({
      input,
      output,
      tracks: "primary",
      tags: {},
      showWarnings: false,
    });
    if (!conversion.utilizedTracks.includes(track)) throw new Refusal("unsupported_media");
    await conversion.execute();
    return { contentType: format.mimeType, durationSec: Math.round(seconds) };
  } catch (error) {
    refuseFile(error);
  } finally {
    input.dispose();
  }
}

/** An invoice is kept byte for byte, and is only ever served as a download. */
export async function checkedPdf(source: string) {
  const bytes = await readFile(source);
  if (bytes.toString("latin1", 0, 5) !== "%PDF-") throw new Refusal("unsupported_media");
  return bytes;
}
