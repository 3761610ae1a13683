import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import { callApi, refreshUser } from "@/lib/api";
import { currentLanguage } from "@/lib/i18n";
import { isWriteTo, submitWrite, type Write } from "@/lib/outbox";
import { useOutbox } from "@/lib/outbox/store";
import type { PickedMedia } from "@/lib/pickedMedia";
import { defineQuery, useApiQuery } from "@/lib/queries";
import { currentUser, updateUser, useSession } from "@/lib/session";
import { acceptSignIn, signOutDevice } from "@/lib/tokens";
import { queueUpload } from "@/lib/uploads";
import type { RouteInput, RouteKey } from "@shared/api";
import type { Me } from "@shared/api/accounts";

type Body<Key extends RouteKey> = RouteInput<Key>["body"];

export const deviceTimeZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

export const useSessionStatus = () => useSession((state) => state.status);

function withProfileChange(user: Me, write: Write): Me {
  if (!isWriteTo(write, "PATCH /me")) return user;
  const { displayName = user.displayName, mutedNotifications = user.mutedNotifications } = write.body;
  return { ...user, displayName, mutedNotifications };
}

export function useMe() {
  const user = useSession((state) => state.user);
  const changes = useOutbox(
    useShallow(({ writes }) =>
      writes.filter(({ route, state }) => route === "PATCH /me" && state !== "sent"),
    ),
  );
  return useMemo(() => user && changes.reduce(withProfileChange, user), [user, changes]);
}

export const refreshMe = refreshUser;

export async function signUp(body: Body<"POST /auth/signup">) {
  await acceptSignIn(await callApi("POST /auth/signup", { body }));
}

export async function signIn(body: Body<"POST /auth/login">) {
  await acceptSignIn(await callApi("POST /auth/login", { body }));
}

export const requestPasswordReset = (body: Body<"POST /auth/reset">) =>
  callApi("POST /auth/reset", { body: { language: currentLanguage(), ...body } });

export async function confirmPasswordReset(body: Body<"POST /auth/reset/confirm">) {
  await acceptSignIn(await callApi("POST /auth/reset/confirm", { body }));
}

/** Unsent writes stay on the device for this user's return, unless `erase` is set. */
export const signOut = ({ erase = false } = {}) => signOutDevice(erase ? "erased" : "signedOut");

export { useUnsentCount } from "./useSync";

export async function joinPractice(code: string) {
  await updateUser(await callApi("POST /join", { body: { code, timeZone: deviceTimeZone() } }));
}

export const updateProfile = (body: Body<"PATCH /me">) => submitWrite("PATCH /me", { body });

const practiceQuery = defineQuery("GET /practice", {
  pending: { "PUT /practice": (practice, { body, result }) => result ?? { ...practice, ...body } },
});

export function usePractice() {
  const enabled = useSession(({ user }) => user?.role === "therapist" && user.state === "ready");
  return useApiQuery(practiceQuery, undefined, { enabled });
}

/** Setting a practice up needs a connection. Later changes are queued like any other write. */
export async function savePractice(fields: Body<"PUT /practice">, logo?: PickedMedia | null) {
  const isNew = currentUser()?.state === "no_practice";
  const body = isNew ? { ...fields, timeZone: fields.timeZone ?? deviceTimeZone() } : fields;
  if (isNew) await callApi("PUT /practice", { body });
  if (logo || !isNew) {
    const logoPath = logo ? await queueUpload(logo) : body.logoPath;
    await submitWrite("PUT /practice", { body: { ...body, logoPath } }, { replaceFailed: true });
  }
  if (isNew) await refreshUser();
}

const configQuery = defineQuery("GET /config");

export const useServerConfig = () => useApiQuery(configQuery);
