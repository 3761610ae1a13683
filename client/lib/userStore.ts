import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { onOtherTabStorage } from "./device/tabs";
import type { SessionPart } from "./session";

let prefix: string | undefined;
let saved = new Map<string, string | null>();
const reloaders = new Map<string, () => void>();

function parseSaved(text: string | null | undefined): object {
  try {
    return JSON.parse(text ?? "{}");
  } catch {
    return {};
  }
}

/**
 * A zustand store for drafts and choices, kept on the device for each user. It shares AsyncStorage with
 * the outbox, so it must stay small and hold plain JSON.
 */
export function createUserStore<State extends object>(name: string, initial: State) {
  const load = (): State => ({ ...initial, ...parseSaved(saved.get(`${prefix}${name}`)) });
  const useStore = create<State>(load);
  let isReloading = false;
  reloaders.set(name, () => {
    isReloading = true;
    useStore.setState(load(), true);
    isReloading = false;
  });
  useStore.subscribe((state) => {
    if (prefix && !isReloading) AsyncStorage.setItem(prefix + name, JSON.stringify(state)).catch(() => {});
  });
  return useStore;
}

const prefixOf = (userId: string) => `state/${userId}/`;

const keysOf = async (userId: string) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefixOf(userId)));

function showSaved(entries: Iterable<readonly [string, string | null]>) {
  saved = new Map(entries);
  reloaders.forEach((reload) => reload());
}

export const userStores: SessionPart = {
  async open(userId) {
    const entries = await AsyncStorage.multiGet(await keysOf(userId)).catch(() => []);
    prefix = prefixOf(userId);
    showSaved(entries);
  },
  async clear(userId, why) {
    if (why !== "accessEnded") prefix = undefined;
    showSaved([]);
    // A sign-in that ran out must not cost anyone their drafts.
    if (why !== "expired") await AsyncStorage.multiRemove(await keysOf(userId));
  },
};

export function shareUserStoresWithOtherTabs() {
  onOtherTabStorage((key, value) => {
    if (!prefix || !key.startsWith(prefix)) return;
    saved.set(key, value);
    reloaders.get(key.slice(prefix.length))?.();
  });
}
