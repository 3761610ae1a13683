import { readdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

const encoders = { br: promisify(brotliCompress), gz: promisify(gzip) };

/** Puts compressed twins beside scripts and fonts, so that the server need not compress them for each visitor. */
export async function compressFiles(folder: string) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|ttf)$/.test(name));
  await Promise.all(
    names.flatMap((name) =>
      Object.entries(encoders).map(async ([ending, encode]) => {
        const file = path.join(folder, name);
        await writeFile(`${file}.${ending}`, await encode(await readFile(file)));
      }),
    ),
  );
}
