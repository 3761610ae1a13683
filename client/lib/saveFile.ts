import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { safeFileName, type FileToSave } from "./fileToSave";

/** An empty place for one outgoing file. Emptying it first keeps old exports from piling up. */
export function outgoingFile(name: string) {
  const folder = new Directory(Paths.cache, "outgoing");
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, safeFileName(name));
}

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function saveFile({ name, mimeType, content }: FileToSave) {
  const file = outgoingFile(name);
  file.create();
  await file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
