import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

// Files, because a large list in AsyncStorage could crowd out the outbox.
const folderOf = (userId: string) => new Directory(Paths.document, "cache", userId);

const fileOf = async (userId: string, key: string) =>
  new File(folderOf(userId), await digestStringAsync(CryptoDigestAlgorithm.SHA256, key));

/** The server's last answers, by user. */
export const cacheStore = {
  async read(userId: string, key: string): Promise<unknown> {
    const file = await fileOf(userId, key);
    return file.exists ? JSON.parse(await file.text()) : undefined;
  },
  async write(userId: string, key: string, value: unknown) {
    const file = await fileOf(userId, key);
    folderOf(userId).create({ intermediates: true, idempotent: true });
    file.write(JSON.stringify(value));
  },
  async remove(userId: string, key: string) {
    const file = await fileOf(userId, key);
    if (file.exists) file.delete();
  },
  async clear(userId: string) {
    const folder = folderOf(userId);
    if (folder.exists) folder.delete();
  },
};
