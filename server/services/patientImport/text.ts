import { Refusal } from "../../errors";

const SAMPLE_BYTES = 65_536;

/** Detection takes a third of a second per megabyte, and plain ASCII tells it nothing. */
function sampleOf(bytes: Uint8Array) {
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 1024);
  return bytes.subarray(start, start + SAMPLE_BYTES);
}

export type Decode = (bytes: Uint8Array, encoding?: string) => string;

export async function loadDecoder(): Promise<Decode> {
  const { default: chardet } = await import("chardet");
  const { default: iconv } = await import("iconv-lite");
  return (bytes, encoding = chardet.detect(sampleOf(bytes)) ?? "") => {
    if (!iconv.encodingExists(encoding)) throw new Refusal("import_unreadable");
    return iconv.decode(bytes, encoding);
  };
}
