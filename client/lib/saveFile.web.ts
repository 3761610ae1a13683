import { safeFileName, type FileToSave } from "./fileToSave";

export async function saveFile({ name, mimeType, content }: FileToSave) {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  // Safari reads the address some time after the click.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
