import path from "node:path";
import { expect, it } from "vitest";
import { apiClient, people } from "../support/apiClient";
import { scratchFolder, scratchServer } from "../support/scratch";
import { runCommand } from "../support/serverProcess";

it("explains itself, and says what is wrong with a mistaken call", async () => {
  const settings = { DATA_DIR: path.join(await scratchFolder(), "mistyped") };
  const calls = [["--help"], ["bakup"], ["restore"], ["backup"]];
  expect(await Promise.all(calls.map((words) => runCommand(words, settings)))).toEqual([
    { code: 0, output: expect.stringContaining("reset-password EMAIL") },
    { code: 1, output: 'There is no command "bakup". See --help.' },
    { code: 1, output: "Usage: physio-practice restore FOLDER" },
    { code: 1, output: expect.stringContaining("There is no data in") },
  ]);
});

it("issues a reset code when there is no mail server", async () => {
  const settings = { DATA_DIR: await scratchFolder() };
  const { guest, newTherapist } = people((await scratchServer(settings)).url);
  const { email } = await newTherapist();
  expect(await guest.call("POST /auth/reset", { body: { email } })).toEqual({ mailAvailable: false });
  const [code] = (await runCommand(["reset-password", email.toUpperCase()], settings)).output.split("\n");
  const { user } = await guest.call("POST /auth/reset/confirm", {
    body: { email, code, password: "a new password" },
  });
  expect(user.email).toBe(email);
});

it("runs a lived-in demo whose printed sign-in works, and ignores real data", async () => {
  const { url, output, stop } = await scratchServer({ DATABASE_URL: "not even an address" }, ["demo"]);
  const [, email, password] = /Therapist +(\S+)[^]*Password +(\S+)/.exec(output);
  const { accessToken } = await apiClient(url).call("POST /auth/login", { body: { email, password } });
  const patients = await apiClient(url, accessToken).call("GET /patients");
  expect(patients.filter(({ adherence }) => adherence > 0).length).toBeGreaterThan(10);
  expect((await fetch(url, { redirect: "manual" })).headers.get("location")).toBe("/app/");
  expect(await stop()).toBe(0);
});
