// The browser app's service worker. It is bundled on its own, with the list of the app's files.
import { keptMediaCache } from "./lib/mediaPaths";

declare const APP_FILES: string[];
declare const APP_VERSION: string;

// TypeScript's worker types clash with its DOM types, so the few that are needed stand here.
interface WorkerEvent {
  request: Request;
  notification: Notification;
  waitUntil(work: Promise<unknown>): void;
  respondWith(response: Promise<Response>): void;
}
declare const self: {
  location: Location;
  skipWaiting(): Promise<void>;
  addEventListener(type: string, listener: (event: WorkerEvent) => void): void;
  registration: { installing: unknown };
  clients: {
    claim(): Promise<void>;
    openWindow(url: string): Promise<unknown>;
    matchAll(options: object): Promise<{ focus(): Promise<unknown>; postMessage(message: unknown): void }[]>;
  };
};

const appCache = `app-${APP_VERSION}`;
const startPage = "/app/";
const hasHashInName = /[.-][\da-f]{32}[.@]/;

const openTabs = () => self.clients.matchAll({ type: "window", includeUncontrolled: true });

async function install() {
  const cache = await caches.open(appCache);
  await Promise.all(
    APP_FILES.map(async (path) => {
      if (!hasHashInName.test(path)) return cache.add(new Request(path, { cache: "reload" }));
      const unchanged = await caches.match(path);
      return unchanged ? cache.put(path, unchanged) : cache.add(path);
    }),
  );
  await self.skipWaiting();
}

/** An open tab may still load chunks of an older version, so those stay until only one tab is starting. */
async function dropOlderVersions() {
  if (self.registration.installing || (await openTabs()).length > 1) return;
  const names = await caches.keys();
  const older = names.filter((name) => name.startsWith("app-") && name !== appCache);
  await Promise.all(older.map((name) => caches.delete(name)));
}

async function appFile(path: string, request: Request) {
  const current = await caches.match(path, { cacheName: appCache, ignoreVary: true });
  return current ?? (await caches.match(path, { ignoreVary: true })) ?? fetch(request);
}

/** Safari plays a video only if range requests get a part. */
async function partOf(response: Response, range: string | null) {
  const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(range ?? "") ?? [];
  if (!from) return response;
  const whole = await response.blob();
  const part = whole.slice(Number(from), to ? Number(to) + 1 : undefined, whole.type);
  const headers = { "Content-Range": `bytes ${from}-${Number(from) + part.size - 1}/${whole.size}` };
  return new Response(part, { status: 206, headers });
}

async function mediaFile(path: string, event: WorkerEvent) {
  const cache = await caches.open(keptMediaCache);
  const kept = await cache.match(path, { ignoreVary: true });
  if (kept) return partOf(kept, event.request.headers.get("Range"));
  const response = await fetch(event.request);
  if (path.startsWith("/demos/") && response.status === 200)
    event.waitUntil(cache.put(path, response.clone()));
  return response;
}

self.addEventListener("install", (event) => event.waitUntil(install()));
self.addEventListener("activate", (event) => event.waitUntil(self.clients.claim()));

self.addEventListener("fetch", (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== "GET" || origin !== self.location.origin) return;
  if (pathname.startsWith("/demos/") || pathname.startsWith("/media/files/")) {
    event.respondWith(mediaFile(pathname, event));
  } else if (request.mode === "navigate") {
    event.respondWith(appFile(startPage, request));
    event.waitUntil(dropOlderVersions());
  } else if (pathname.startsWith(startPage)) {
    event.respondWith(appFile(pathname, request));
  }
});

async function openTapped(notification: Notification) {
  notification.close();
  const [tab] = await openTabs();
  if (!tab) return self.clients.openWindow(startPage);
  tab.postMessage({ tapped: notification.data });
  return tab.focus();
}

self.addEventListener("notificationclick", (event) => event.waitUntil(openTapped(event.notification)));
