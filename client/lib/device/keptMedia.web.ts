import { keptMediaCache, unsignedPath } from "../mediaPaths";

/** The service worker answers from this cache, so a kept file needs no address of its own. */
export const keptMedia = {
  uri: (_path: string) => null,
  async keep(path: string, url: string) {
    const cache = await caches.open(keptMediaCache);
    if (await cache.match(unsignedPath(path))) return;
    const response = await fetch(url);
    if (response.status === 200) await cache.put(unsignedPath(path), response);
  },
  async clear() {
    await globalThis.caches?.delete(keptMediaCache);
  },
};
