// For its side effect: it installs the hook below.
import "expo";

/** Metro's hook for fetching the file behind an `import()`. Expo's version fetches each file once. */
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<void> };

/**
 * Loads the code that lazy screens share just before the first of them, rather than before the app.
 * So code of the first download must not `import()` a module that lazy screens import directly:
 * such a module has no file of its own.
 */
export function loadSharedChunkOnDemand() {
  const sharedPath = document.querySelector<HTMLMetaElement>('meta[name="shared-chunk"]')?.content;
  if (!sharedPath) return;
  const load = metro.__loadBundleAsync;
  metro.__loadBundleAsync = (path) => load(sharedPath).then(() => load(path));
}
