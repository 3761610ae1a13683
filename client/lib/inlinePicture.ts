import { keptMedia } from "./device/keptMedia";
import { mediaUrl } from "./media";

const TIMEOUT_MS = 20_000;

/** A picture as a data address, which printing on iOS needs. Null if it cannot be loaded. */
export async function inlinePicture(path: string | null | undefined): Promise<string | null> {
  if (!path) return null;
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(keptMedia.uri(path) ?? mediaUrl(path), { signal: abort.signal });
    if (!response.ok) return null;
    const picture = await response.blob();
    return await new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result));
      reader.onerror = reject;
      reader.readAsDataURL(picture);
    });
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
