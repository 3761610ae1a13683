import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { describe, expect, it, vi } from "vitest";
import { DAY_MS, MINUTE_MS } from "../clock";
import { smtpMailer } from "../gateways/mail";
import { apiClient, PASSWORD, samplePractice } from "./support/apiClient";
import { databases } from "./support/databases";
import { standInForEach } from "./support/standInForEach";

describe.each(databases)("accounts on %s", (database) => {
  const server = standInForEach({ database });
  const signIn = (email, password) => server.guest.request("POST /auth/login", { body: { email, password } });
  const refresh = (refreshToken) => server.guest.request("POST /auth/refresh", { body: { refreshToken } });

  it("signs a therapist up, ignoring the email's case, and leads to practice setup", async () => {
    const therapist = await server.newAccount("therapist", { email: " Kim@Example.org " });
    expect(therapist.user).toMatchObject({ email: "kim@example.org", state: "no_practice" });
    expect(await therapist.refusal("GET /patients")).toBe("403 no_practice");
    await therapist.call("PUT /practice", { body: { ...samplePractice, defaultTaxRate: 8.1 } });
    expect(await therapist.call("GET /practice")).toMatchObject({
      defaultTaxRate: 8.1,
      nextInvoiceNumber: 1,
    });
    expect((await signIn("KIM@example.org", PASSWORD)).body.user.state).toBe("ready");
    await expect(server.newAccount("patient", { email: "kim@example.org" })).rejects.toThrow("email_taken");
  });

  it("names each field that is wrong", async () => {
    const body = { email: "kim", password: "short", role: "admin", acceptPrivacy: false };
    const { status, body: answer } = await server.guest.request("POST /auth/signup", { body });
    expect(status).toBe(400);
    expect(answer.fields).toEqual({
      email: "email",
      password: "passwordShort",
      role: "invalid",
      displayName: "required",
      acceptPrivacy: "mustAccept",
    });
  });

  it("keeps a refresh token until its successor is first used", async () => {
    const { refreshToken: first, accessToken } = await server.newTherapist();
    server.clock.advance(15 * MINUTE_MS);
    expect(await apiClient(server.url, accessToken).refusal("GET /me")).toBe("401 token_expired");
    const second = (await refresh(first)).body.refreshToken;
    expect((await refresh(first)).body.refreshToken).toBe(second);
    expect((await refresh(second.replace(".1.", ".2."))).status).toBe(401);
    const third = await refresh(second);
    expect((await refresh(first)).status).toBe(401);
    expect((await apiClient(server.url, third.body.accessToken).call("GET /me")).role).toBe("therapist");
    server.clock.advance(91 * DAY_MS);
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
  });

  it("gives a browser its refresh token only as an HttpOnly cookie", async () => {
    const { email } = await server.newTherapist();
    const headers = { "X-Token-Transport": "cookie" };
    const response = await server.guest.request("POST /auth/login", {
      body: { email, password: PASSWORD },
      headers,
    });
    const [Cookie] = response.headers["set-cookie"];
    expect(response.body.refreshToken).toBeUndefined();
    expect(Cookie).toMatch(/HttpOnly; SameSite=Strict/);
    expect(
      (await server.guest.request("POST /auth/refresh", { headers: { ...headers, Cookie } })).status,
    ).toBe(200);
    expect((await server.guest.request("POST /auth/refresh", { headers: { Cookie } })).status).toBe(401);
  });

  it("ends both tokens at sign-out, and other sign-ins at a password change", async () => {
    const therapist = await server.newTherapist();
    const other = apiClient(server.url, (await signIn(therapist.email, PASSWORD)).body.accessToken);
    const change = (currentPassword) => ({ body: { currentPassword, password: "another password" } });
    expect(await therapist.refusal("POST /me/password", change("a guess"))).toBe("422 wrong_password");
    await therapist.call("POST /me/password", change(PASSWORD));
    expect(await other.refusal("GET /me")).toBe("401 unauthorized");
    await therapist.call("POST /auth/logout", { body: { refreshToken: therapist.refreshToken } });
    expect(await therapist.refusal("GET /me")).toBe("401 unauthorized");
    expect((await refresh(therapist.refreshToken)).status).toBe(401);
  });

  it("stops guessing after ten wrong passwords, also when they are sent at once", async () => {
    const { email } = await server.newTherapist();
    const answers = await Promise.all(Array.from({ length: 14 }, () => signIn(email, "a guess")));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(10);
    const blocked = await signIn(email, PASSWORD);
    expect(blocked.status).toBe(429);
    expect(Number(blocked.headers["retry-after"])).toBeGreaterThan(0);
  });

  it("resets a password with a code mailed over SMTP, once, ending all sign-ins", async () => {
    const mails = [];
    const smtp = new SMTPServer({
      authOptional: true,
      onData: (stream, _session, done) => void text(stream).then((mail) => done(void mails.push(mail))),
    });
    await once(smtp.listen(0, "127.0.0.1"), "listening");
    server.platform.mailer = smtpMailer(
      `smtp://127.0.0.1:${smtp.server.address().port}`,
      "practice@example.org",
    );
    const therapist = await server.newTherapist();
    const ask = (email) => server.guest.call("POST /auth/reset", { body: { email } });

    expect(await ask("nobody@example.org")).toEqual(await ask(therapist.email));
    await vi.waitFor(() => expect(mails).toHaveLength(1), 20_000);
    smtp.close();
    const code = /^\w{4}-\w{4}(?=\r?$)/m.exec(mails[0])[0];
    expect(JSON.stringify(await server.db.selectFrom("password_resets").selectAll().execute())).not.toContain(
      code,
    );
    const confirm = {
      body: { email: therapist.email, code: code.toLowerCase(), password: "a new password" },
    };
    server.clock.advance(31 * MINUTE_MS);
    expect(await server.guest.refusal("POST /auth/reset/confirm", confirm)).toBe("422 reset_code_invalid");
    server.clock.advance(-30 * MINUTE_MS);
    await server.guest.call("POST /auth/reset/confirm", confirm);
    expect(await server.guest.refusal("POST /auth/reset/confirm", confirm)).toBe("422 reset_code_invalid");
    expect(await therapist.refusal("GET /me")).toBe("401 unauthorized");
    expect((await signIn(therapist.email, "a new password")).status).toBe(200);
  });

  it("links one account with an invite code, however it is typed, and tells the therapist", async () => {
    const therapist = await server.newTherapist();
    const { id, inviteCode } = await therapist.call("POST /patients", { body: { name: "Erika Beispiel" } });
    const accounts = [await server.newAccount("patient"), await server.newAccount("patient")];
    const code = ` ${inviteCode.slice(0, 3)}-${inviteCode.slice(3).toLowerCase()} `;
    const answers = await Promise.all(
      accounts.map((account) => account.request("POST /join", { body: { code } })),
    );
    expect(answers.map(({ body }) => body.patient?.id ?? body.message).sort()).toEqual(
      [id, "Code not valid"].sort(),
    );
    expect(await therapist.call("GET /notifications")).toMatchObject([
      { kind: "patient_joined", patientId: id },
    ]);
  });

  it("refuses an expired code, and any code after ten failures", async () => {
    const therapist = await server.newTherapist();
    const { id, inviteCode } = await therapist.call("POST /patients", { body: { name: "Erika Beispiel" } });
    server.clock.advance(14 * DAY_MS);
    const patient = await server.newAccount("patient");
    for (let tries = 0; tries < 10; tries += 1) {
      expect(await patient.refusal("POST /join", { body: { code: inviteCode } })).toBe("422 code_not_valid");
    }
    await therapist.signInAgain();
    const fresh = await therapist.call("POST /patients/:id/invite", { params: { id } });
    expect(await patient.refusal("POST /join", { body: { code: fresh.inviteCode } })).toBe(
      "429 rate_limited",
    );
  });
});
