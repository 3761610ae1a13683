import { getDocumentAsync } from "expo-document-picker";

export async function pickFile(mostBytes: number): Promise<{ name: string; bytes?: Uint8Array } | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    bytes: file.size > mostBytes ? undefined : new Uint8Array(await file.arrayBuffer()),
  };
}
