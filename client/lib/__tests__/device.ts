import { randomUUID } from "node:crypto";

import { onTestFinished, vi } from "vitest";

const never = new Promise(() => {});

/** A phone's storage, which outlives each run of the app on it. */
export function createDevice(address) {
  const device = {
    address,
    storage: new Map(),
    cache: new Map(),
    uploads: new Map(),
    library: new Map(),
    refreshToken: undefined,
    isFull: false,
    raised: [],
    badge: 0,
    permission: "granted",
    launch: () => launch(device),
    /** Puts a file into the photo library, as the picker would give it. */
    pick(bytes, details) {
      const uri = `file:///${randomUUID()}`;
      device.library.set(uri, bytes);
      return { uri, mediaType: details.contentType.split("/")[0], ...details };
    },
  };
  return device;
}

function mockDevice(device, run) {
  // A killed app touches nothing any more.
  const alive = (methods) =>
    Object.fromEntries(
      Object.entries(methods).map(([name, method]) => [
        name,
        async (...values) => (run.isKilled ? never : method(...values)),
      ]),
    );
  const { storage, cache, uploads } = device;
  const mocks = {
    "@react-native-async-storage/async-storage": {
      default: alive({
        getItem: (key) => storage.get(key) ?? null,
        setItem(key, value) {
          if (device.isFull) throw new Error("The disk is full");
          storage.set(key, value);
        },
        removeItem: (key) => storage.delete(key),
        getAllKeys: () => [...storage.keys()],
        multiGet: (keys) => keys.map((key) => [key, storage.get(key)]),
        multiRemove: (keys) => keys.forEach((key) => storage.delete(key)),
      }),
    },
    "@/lib/ids": { newId: randomUUID },
    "@/lib/i18n": { i18n: { t: (key) => key }, currentLanguage: () => "en" },
    "@/lib/serverAddress": {
      getServerAddress: () => (run.isKilled ? "" : device.address),
      loadServerAddress: async () => {},
    },
    "expo-constants": { default: {} },
    "@/lib/device/network": { watchNetwork() {}, onForeground() {} },
    "@/lib/device/keptMedia": { keptMedia: { clear() {} } },
    "@/lib/device/reminders": { reminders: new Proxy({}, { get: () => async () => {} }) },
    "@/lib/device/tokenVault": {
      tokenVault: alive({ read: () => device.refreshToken, write: (token) => (device.refreshToken = token) }),
    },
    "@/lib/device/cacheStore": {
      cacheStore: alive({
        read: (userId, key) => JSON.parse(cache.get(userId + key) ?? "null"),
        write: (userId, key, value) => cache.set(userId + key, JSON.stringify(value)),
        remove: (userId, key) => cache.delete(userId + key),
        clear: (userId) => [...cache.keys()].forEach((key) => key.startsWith(userId) && cache.delete(key)),
      }),
    },
    "@/lib/device/uploadFiles": {
      uploadFiles: alive({
        keep: (id, uri) => uploads.set(id, device.library.get(uri)).get(id).length,
        read: (id, from, length) =>
          uploads.has(id) && new Uint8Array(uploads.get(id).subarray(from, from + length)),
        remove: (id) => uploads.delete(id),
      }),
    },
    "@/lib/device/localNotifications": {
      localNotifications: {
        ...alive({
          start() {},
          dismissAll() {},
          permission: () => device.permission,
          raise: (title) => device.raised.push(title),
          setBadge: (count) => (device.badge = count),
        }),
        platform: "ios",
      },
    },
  };
  mocks["@/lib/device/tokenVault"].tokenVault.headers = {};
  for (const [path, mock] of Object.entries(mocks)) vi.doMock(path, () => mock);
  // The real waits run to 15 seconds.
  vi.doMock("@/lib/backoff", () => ({ backoffMs: () => 20 }));
}

async function launch(device) {
  const run = { isKilled: false };
  vi.resetModules();
  mockDevice(device, run);
  const app = {};
  const modules = ["start", "api", "session", "connectivity", "outbox/index", "outbox/store", "queries"];
  for (const name of [...modules, "uploads", "userStore", "socket", "chat"]) {
    Object.assign(app, await import(/* @vite-ignore */ `@/lib/${name}`));
  }
  Object.assign(app, await import("@/hooks/useAccount"), await import("@/hooks/useChat"));
  await app.startDataLayer();
  const kill = () => {
    run.isKilled = true;
    app.useSession.setState({ user: null });
  };
  onTestFinished(kill);
  return { ...app, kill, unsent: () => app.allWrites().filter(({ state }) => state !== "sent") };
}
