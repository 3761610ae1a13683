import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

/** Null when nothing was chosen. A file over `mostBytes` is not read, and comes without `bytes`. */
export async function pickFile(mostBytes: number): Promise<{ name: string; bytes?: Uint8Array } | null> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > mostBytes ? undefined : await copy.bytes() };
  } finally {
    copy.delete();
  }
}
