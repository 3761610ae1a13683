export interface FileToSave {
  /** With its extension. */
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** File names hold people's names, which may hold anything. */
export function safeFileName(name: string) {
  return name.replace(/[\\/:*?"<>|#%\s]+/g, "-");
}
