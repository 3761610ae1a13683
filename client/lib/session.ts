import AsyncStorage from "@react-native-async-storage/async-storage";
import { replaceEqualDeep } from "@tanstack/react-query";
import { create } from "zustand";

import type { Me } from "@shared/api/accounts";

export const sessionKey = "session";

interface SessionState {
  status: "loading" | "signedOut" | "signedIn";
  user: Me | null;
}

export const useSession = create<SessionState>(() => ({ status: "loading", user: null }));

export const currentUser = () => useSession.getState().user;
export const currentUserId = () => currentUser()?.id;

/** Why a user's data leaves the device, from the mildest reason to the most thorough. */
export type Departure = "expired" | "signedOut" | "accessEnded" | "erased";

/** Something that holds data for one user at a time. */
export interface SessionPart {
  open?: (userId: string) => Promise<void> | void;
  clear?: (userId: string, why: Departure) => Promise<void> | void;
}

let parts: SessionPart[] = [];

export function setSessionParts(all: SessionPart[]) {
  parts = all;
}

const eachPart = (run: (part: SessionPart) => unknown) =>
  Promise.allSettled(parts.map(async (part) => run(part)));

async function applyUser(user: Me) {
  if (currentUser() && currentUserId() !== user.id) await applyEnd("expired");
  const known = currentUser();
  if (!known) await eachPart((part) => part.open?.(user.id));
  const merged = replaceEqualDeep(known, user);
  if (merged === known) return;
  useSession.setState({ status: "signedIn", user: merged });
  const leftPractice = user.state !== "ready" || user.patient?.id !== known?.patient?.id;
  if (known?.state === "ready" && leftPractice) {
    await eachPart((part) => part.clear?.(user.id, "accessEnded"));
  }
  // A full device costs only the next offline start.
  await AsyncStorage.setItem(sessionKey, JSON.stringify(user)).catch(() => {});
}

async function applyEnd(why: Departure) {
  const userId = currentUserId();
  useSession.setState({ status: "signedOut", user: null });
  if (userId) await eachPart((part) => part.clear?.(userId, why));
}

let lastChange: Promise<unknown> = Promise.resolve();

/** One change at a time, so that a late answer cannot open a session that is being closed. */
function inTurn(change: () => Promise<void>) {
  const done = lastChange.then(change);
  lastChange = done.catch(() => {});
  return done;
}

export const openSession = (user: Me) => inTurn(() => applyUser(user));

export const updateUser = (user: Me) =>
  inTurn(async () => {
    if (currentUserId() === user.id) await applyUser(user);
  });

export const endSession = (why: Departure) =>
  inTurn(async () => {
    await AsyncStorage.removeItem(sessionKey).catch(() => {});
    await applyEnd(why);
  });

/** For a deleted account, whose session the server may have ended before its answer arrived. */
export const eraseFromDevice = (userId: string) =>
  inTurn(async () => void (await eachPart((part) => part.clear?.(userId, "erased"))));

/** Opens the session that the device remembers, without asking the server. */
export const resumeSession = () =>
  inTurn(async () => {
    const user: Me | null = await AsyncStorage.getItem(sessionKey)
      .then((text) => JSON.parse(text ?? "null"))
      .catch(() => null);
    await (user?.id ? applyUser(user) : applyEnd("expired"));
  });
