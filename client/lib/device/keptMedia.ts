import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { unsignedPath } from "../mediaPaths";

const folder = () => new Directory(Paths.document, "media");
const nameOf = (path: string) => unsignedPath(path).replace(/[^\w.]/g, "_");

let names: Set<string> | undefined;
const keptNames = () =>
  (names ??= new Set(
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  ));

/** Copies for offline use. Unlike the image cache, the system never evicts them. */
export const keptMedia = {
  uri: (path: string) => (keptNames().has(nameOf(path)) ? new File(folder(), nameOf(path)).uri : null),
  async keep(path: string, url: string) {
    const name = nameOf(path);
    if (keptNames().has(name)) return;
    // Only a whole download gets into the folder.
    const download = await File.downloadFileAsync(url, new File(Paths.cache, name), { idempotent: true });
    folder().create({ intermediates: true, idempotent: true });
    await download.move(new File(folder(), name), { overwrite: true });
    keptNames().add(name);
  },
  async clear() {
    names = undefined;
    if (folder().exists) folder().delete();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
