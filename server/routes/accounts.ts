import { parseCookie } from "cookie";
import type { CookieOptions, Request, Response } from "express";
import type { accountRoutes, Session } from "@shared/api/accounts";
import { inTransaction } from "../context";
import { changePassword, signIn, signUp } from "../services/accounts";
import { joinPractice } from "../services/invites";
import { confirmReset, requestReset } from "../services/passwordReset";
import { describeAccount, updateProfile } from "../services/profile";
import { endSession, refreshSession, SESSION_IDLE_MS } from "../services/sessions";
import type { Handlers } from "./handler";

const COOKIE = "refresh";

// Another site's page cannot send this header, so it cannot make use of the cookie either.
const wantsCookie = (request: Request) => request.get("X-Token-Transport") === "cookie";

function cookieOptions(request: Request): CookieOptions {
  return { httpOnly: true, sameSite: "strict", secure: request.secure, path: "/auth" };
}

function deliver({ request, response }: { request: Request; response: Response }, session: Session) {
  if (!wantsCookie(request)) return session;
  response.cookie(COOKIE, session.refreshToken, { ...cookieOptions(request), maxAge: SESSION_IDLE_MS });
  return { accessToken: session.accessToken, user: session.user };
}

function refreshTokenOf({ request, body }: { request: Request; body: { refreshToken?: string } }) {
  return wantsCookie(request) ? parseCookie(request.get("Cookie") ?? "")[COOKIE] : body.refreshToken;
}

export const accountHandlers: Handlers<typeof accountRoutes> = {
  "POST /auth/signup": async (context, call) => deliver(call, await signUp(context, call.body, call.from)),
  "POST /auth/login": async (context, call) => deliver(call, await signIn(context, call.body, call.from)),
  "POST /auth/refresh": async ({ platform }, call) =>
    deliver(call, await inTransaction(platform, (context) => refreshSession(context, refreshTokenOf(call)))),
  "POST /auth/logout": async ({ platform }, call) => {
    await inTransaction(platform, (context) => endSession(context, refreshTokenOf(call)));
    if (wantsCookie(call.request)) call.response.clearCookie(COOKIE, cookieOptions(call.request));
  },
  "POST /auth/reset": ({ platform }, { body, from }) => requestReset(platform, body, from),
  "POST /auth/reset/confirm": async (context, call) =>
    deliver(call, await confirmReset(context, call.body, call.from)),
  "GET /me": describeAccount,
  "PATCH /me": (context, { body }) => updateProfile(context, body),
  "POST /me/password": { slow: (context, { body }) => changePassword(context, body) },
  "POST /join": { slow: (context, { body, from }) => joinPractice(context, body, from) },
};
