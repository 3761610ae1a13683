import { callApi } from "@/lib/api";
import { currentUserId, eraseFromDevice } from "@/lib/session";
import type { RouteInput } from "@shared/api";

import { signOut } from "./useAccount";

/** A whole practice takes a while to gather. */
const exportTimeoutMs = 300_000;

export const fetchMyData = () => callApi("GET /me/export", undefined, { timeoutMs: exportTimeoutMs });

export const changePassword = (body: RouteInput<"POST /me/password">["body"]) =>
  callApi("POST /me/password", { body });

/** Also clears this device, unsent changes included. */
export async function requestDeletion(password: string) {
  const userId = currentUserId();
  const answer = await callApi("POST /me/deletion", { body: { password } });
  await signOut({ erase: true });
  if (userId) await eraseFromDevice(userId);
  return answer;
}
