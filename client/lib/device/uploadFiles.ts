import { Directory, File, FileMode, Paths } from "expo-file-system";

// Not the cache folder, which the system may empty before the upload is done.
const folder = () => new Directory(Paths.document, "uploads");
const fileOf = (id: string) => new File(folder(), id);

/** The files that wait for upload, by the upload's id. */
export const uploadFiles = {
  /** Takes over a picked or recorded file, and gives its size in bytes. */
  async keep(id: string, uri: string) {
    folder().create({ intermediates: true, idempotent: true });
    await new File(uri).move(fileOf(id));
    return fileOf(id).size;
  },
  /** Null if the file is gone. */
  async read(id: string, offset: number, length: number): Promise<Uint8Array | null> {
    const file = fileOf(id);
    if (!file.exists) return null;
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      // A copy, since axios would send a view's whole buffer.
      return new Uint8Array(await handle.readBytes(length));
    } finally {
      handle.close();
    }
  },
  uri: async (id: string) => (fileOf(id).exists ? fileOf(id).uri : null),
  async remove(id: string) {
    if (fileOf(id).exists) fileOf(id).delete();
  },
};
