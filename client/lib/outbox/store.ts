import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";

import { ApiError } from "../apiError";
import { onOtherTabStorage } from "../device/tabs";
import { uploadFiles } from "../device/uploadFiles";
import type { SessionPart } from "../session";
import { observeStamp } from "../stamps";
import { parseWrite, uploadRoute, type Write } from "./write";

const sentWritesKept = 100;
const sentWritesKeptMs = 7 * 24 * 60 * 60 * 1000;

interface OutboxState {
  /** The signed-in user's writes, oldest first. */
  writes: Write[];
  /** Entries that could not be read. They stay in storage, untouched. */
  unreadable: number;
}

export const useOutbox = create<OutboxState>(() => ({ writes: [], unreadable: 0 }));

export const allWrites = () => useOutbox.getState().writes;
export const findWrite = (id: string) => allWrites().find((write) => write.id === id);

// Each entry has a key of its own, so that two tabs never overwrite each other's.
let prefix: string | undefined;

function show(id: string, write: Write | null) {
  const writes = allWrites().filter((other) => other.id !== id);
  if (write) {
    observeStamp(write.sentStamp ?? write.queuedStamp);
    writes.push(write);
    writes.sort((a, b) => a.queuedStamp - b.queuedStamp);
  }
  useOutbox.setState({ writes });
}

/** Shows the write at once, and takes it back if it cannot be stored. */
export async function addWrite(write: Write) {
  if (!prefix) throw new ApiError("unauthorized", 401);
  const stored = AsyncStorage.setItem(prefix + write.id, JSON.stringify(write));
  show(write.id, write);
  try {
    await stored;
  } catch {
    show(write.id, null);
    throw new ApiError("device_full");
  }
}

export async function changeWrite(id: string, change: Partial<Write>) {
  const known = findWrite(id);
  if (!known) return;
  const write = { ...known, ...change };
  const stored = AsyncStorage.setItem(prefix + id, JSON.stringify(write));
  show(id, write);
  // If this fails, the entry is sent again after a restart, which is harmless.
  await stored.catch(() => {});
}

export async function removeWrite({ id, route, recordId }: Write) {
  const removed = AsyncStorage.removeItem(prefix + id);
  show(id, null);
  await removed;
  if (route === uploadRoute) await uploadFiles.remove(recordId);
}

/** Whether a write is stored and still unsent. Another tab may just have sent or discarded it. */
export async function confirmWaiting(id: string) {
  const text = await AsyncStorage.getItem(prefix + id);
  const stored = text ? parseWrite(text) : null;
  if (stored?.state !== "waiting" && findWrite(id)?.state === "waiting") show(id, stored);
  return stored !== null && findWrite(id)?.state === "waiting";
}

export async function forgetOldSentWrites() {
  const sent = allWrites().filter((write) => write.state === "sent");
  sent.sort((a, b) => (b.sentStamp ?? 0) - (a.sentStamp ?? 0));
  const isOld = (write: Write, index: number) =>
    index >= sentWritesKept || (write.sentStamp ?? 0) < Date.now() - sentWritesKeptMs;
  await Promise.all(sent.filter(isOld).map(removeWrite));
}

export const outboxStorage: SessionPart = {
  async open(userId) {
    const own = (prefix = `outbox/${userId}/`);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(own));
    // One by one, so that an entry that cannot be read hides no other.
    const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key).catch(() => "")));
    const writes = texts.flatMap((text) => parseWrite(text ?? "") ?? []);
    writes.sort((a, b) => a.queuedStamp - b.queuedStamp);
    writes.forEach((write) => observeStamp(write.sentStamp ?? write.queuedStamp));
    useOutbox.setState({ writes, unreadable: keys.length - writes.length });
    void forgetOldSentWrites();
  },
  async clear(_userId, why) {
    const removals = allWrites()
      .filter((write) => write.state === "sent" || why === "erased")
      .map(removeWrite);
    if (why !== "accessEnded") {
      prefix = undefined;
      useOutbox.setState({ writes: [], unreadable: 0 });
    }
    await Promise.all(removals);
  },
};

export function shareOutboxWithOtherTabs() {
  onOtherTabStorage((key, text) => {
    if (prefix && key.startsWith(prefix)) show(key.slice(prefix.length), text ? parseWrite(text) : null);
  });
}
