import type { RouteInput, RouteKey, RouteOutput } from "@shared/api";

import { ApiError, endsPracticeAccess, errorCodeOf } from "./apiError";
import { sendRequest, type RequestOptions, type RequestParts } from "./http";
import { currentUser, currentUserId, updateUser } from "./session";
import { accessTokenFor, expireSignIn } from "./tokens";

export { ApiError };

/** A route's input, which may be left out where the route needs none. */
export type InputArguments<Key extends RouteKey, Options> =
  object extends RouteInput<Key>
    ? [input?: RouteInput<Key>, options?: Options]
    : [input: RouteInput<Key>, options?: Options];

const needsNoToken = (key: RouteKey) => key.startsWith("POST /auth/") || key === "GET /config";

async function sendSignedIn<Key extends RouteKey>(key: Key, input?: RequestParts, options?: RequestOptions) {
  const userId = currentUserId();
  const sendWith = (token: string) =>
    sendRequest(key, input, {
      ...options,
      headers: { ...options?.headers, Authorization: `Bearer ${token}` },
    });
  const token = await accessTokenFor(userId);
  try {
    return await sendWith(token).catch(async (error: unknown) => {
      if (errorCodeOf(error) !== "token_expired") throw error;
      return sendWith(await accessTokenFor(userId, token));
    });
  } catch (error) {
    if (error instanceof ApiError && userId === currentUserId()) await followRefusal(error);
    throw error;
  }
}

async function followRefusal({ status, code }: ApiError) {
  const user = currentUser();
  if (status === 401) await expireSignIn();
  else if (user?.state === "ready" && endsPracticeAccess(code)) {
    await updateUser({ ...user, state: code, practice: null, patient: null });
    void refreshUser().catch(() => {});
  }
}

/** For callers that hold a route only as data, such as the outbox. */
export function callRoute<Key extends RouteKey>(key: Key, input?: RequestParts, options?: RequestOptions) {
  return (needsNoToken(key) ? sendRequest : sendSignedIn)(key, input, options);
}

/** Calls the server now. Whatever should also work offline goes through a query or the outbox. */
export function callApi<Key extends RouteKey>(
  key: Key,
  ...[input, options]: InputArguments<Key, RequestOptions>
): Promise<RouteOutput<Key>> {
  return callRoute(key, input as RequestParts | undefined, options);
}

export async function refreshUser() {
  await updateUser(await callApi("GET /me"));
}
