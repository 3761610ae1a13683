import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Session } from "@shared/api/accounts";

import { ApiError, isTemporary } from "./apiError";
import { withTabLock } from "./device/tabs";
import { tokenVault } from "./device/tokenVault";
import { sendRequest } from "./http";
import { currentUserId, endSession, openSession, updateUser, type Departure } from "./session";

const unfinishedSignOutKey = "unfinishedSignOut";

let access: { userId: string; token: string } | undefined;
let refreshing: Promise<void> | undefined;

export async function acceptSignIn({ accessToken, refreshToken, user }: Session) {
  await AsyncStorage.removeItem(unfinishedSignOutKey);
  await tokenVault.write(refreshToken);
  access = { userId: user.id, token: accessToken };
  await openSession(user);
}

async function refresh() {
  const userId = currentUserId();
  try {
    const body = { refreshToken: await tokenVault.read() };
    const { accessToken, refreshToken, user } = await sendRequest("POST /auth/refresh", { body });
    if (currentUserId() !== userId) return;
    await tokenVault.write(refreshToken);
    access = { userId: user.id, token: accessToken };
    // Tabs share one cookie, and another tab may have signed someone else in.
    await (user.id === userId ? updateUser(user) : openSession(user));
  } catch (error) {
    if (error instanceof ApiError && error.status === 401 && currentUserId() === userId) await expireSignIn();
    throw error;
  }
}

/** This user's access token, but not the one given as expired. All who wait share one refresh. */
export async function accessTokenFor(userId: string | undefined, expired?: string) {
  if (userId && userId === currentUserId() && (access?.userId !== userId || access.token === expired)) {
    await (refreshing ??= withTabLock("refresh", refresh).finally(() => (refreshing = undefined)));
  }
  if (!access || access.userId !== userId || userId !== currentUserId()) {
    throw new ApiError("unauthorized", 401);
  }
  return access.token;
}

export async function expireSignIn() {
  access = undefined;
  await endSession("expired");
  await tokenVault.write(undefined);
}

export async function signOutDevice(why: Departure) {
  access = undefined;
  await endSession(why);
  await AsyncStorage.setItem(unfinishedSignOutKey, "true").catch(() => {});
  await finishSignOut();
}

/** Tells the server of a sign-out, also of one made offline: only the server can end the refresh token. */
export async function finishSignOut() {
  if (currentUserId() || !(await AsyncStorage.getItem(unfinishedSignOutKey))) return;
  try {
    await sendRequest("POST /auth/logout", { body: { refreshToken: await tokenVault.read() } });
  } catch (error) {
    if (isTemporary(error)) return;
  }
  if (currentUserId()) return;
  await tokenVault.write(undefined);
  await AsyncStorage.removeItem(unfinishedSignOutKey);
}
