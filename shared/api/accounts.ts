import { z } from "zod";
import { languages } from "../languages";
import { limits } from "../limits";
import { calendarDate, email, id, instant, requiredText, timeZone } from "./fields";
import { notificationKind } from "./notifications";
import { practiceProfile } from "./practice";
import { defineRoutes } from "./route";

export const role = z.enum(["therapist", "patient"]);
export type Role = z.infer<typeof role>;

export const accountState = z.enum(["no_practice", "not_linked", "archived", "practice_closed", "ready"]);
export type AccountState = z.infer<typeof accountState>;

export const me = z.object({
  id,
  role,
  email: z.string(),
  displayName: z.string(),
  createdAt: instant,
  mutedNotifications: z.array(notificationKind),
  state: accountState,
  /** Null unless the state is `ready`. */
  practice: practiceProfile.nullable(),
  /** A linked patient's own record. */
  patient: z
    .object({ id, name: z.string(), timeZone: z.string(), joinedOn: calendarDate.nullable() })
    .nullable(),
  /** With `practice_closed`: until when the data can be exported. */
  erasureAt: instant.nullable(),
});
export type Me = z.infer<typeof me>;

const session = z.object({
  accessToken: z.string(),
  refreshToken: z
    .string()
    .optional()
    .describe("Left out, and set as an HttpOnly cookie, when the request has `X-Token-Transport: cookie`"),
  user: me,
});
export type Session = z.infer<typeof session>;

export const newPassword = z.string().min(limits.passwordMinLength, "passwordShort").max(200);
export const typedPassword = z.string().min(1).max(200);
const typedCode = z.string().min(1).max(40);

export const signUpInput = z.object({
  email,
  password: newPassword,
  role,
  displayName: requiredText(120),
  acceptPrivacy: z.boolean().refine((accepted) => accepted, "mustAccept"),
});
export const signInInput = z.object({ email, password: typedPassword });
export const resetRequestInput = z.object({ email, language: z.enum(languages).optional() });
export const resetConfirmInput = z.object({ email, code: typedCode, password: newPassword });
export const joinInput = z.object({ code: typedCode, timeZone: timeZone.optional() });
export const profileInput = z.object({
  displayName: requiredText(120).optional(),
  mutedNotifications: z.array(notificationKind).max(50).optional(),
  /** A patient's zone, which the app sends when the device has moved. */
  timeZone: timeZone.optional(),
});
export const passwordChangeInput = z.object({ currentPassword: typedPassword, password: newPassword });

const refreshInput = z.object({ refreshToken: z.string().max(500).optional() });

export const accountRoutes = defineRoutes({
  "POST /auth/signup": {
    summary: "Create an account",
    access: "public",
    body: signUpInput,
    response: session,
    creates: true,
  },
  "POST /auth/login": { summary: "Sign in", access: "public", body: signInInput, response: session },
  "POST /auth/refresh": {
    summary: "Exchange a refresh token for new tokens",
    access: "public",
    body: refreshInput,
    response: session,
  },
  "POST /auth/logout": { summary: "End a sign-in", access: "public", body: refreshInput },
  "POST /auth/reset": {
    summary: "Mail a password reset code; the answer is the same for every address",
    access: "public",
    body: resetRequestInput,
    response: z.object({ mailAvailable: z.boolean() }),
  },
  "POST /auth/reset/confirm": {
    summary: "Set a new password with a reset code, ending all other sign-ins",
    access: "public",
    body: resetConfirmInput,
    response: session,
  },
  "GET /me": { summary: "The signed-in account and its state", access: "account", response: me },
  "PATCH /me": { summary: "Change the profile", access: "account", body: profileInput, response: me },
  "POST /me/password": {
    summary: "Change the password, ending all other sign-ins",
    access: "account",
    body: passwordChangeInput,
  },
  "POST /join": {
    summary: "Link this account to the patient record that holds an invite code",
    access: "patientAccount",
    body: joinInput,
    response: me,
  },
});
