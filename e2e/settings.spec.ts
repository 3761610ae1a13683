import { json } from "node:stream/consumers";
import { expect, expectAccessible, test } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name });

test("a therapist changes their name, password, invoice number, notifications and language", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist();
  const page = await openAs(therapist, "/app/settings");
  async function fillIn(row, fields) {
    await button(page, row).click();
    for (const [label, value] of Object.entries(fields)) await page.getByLabel(label).fill(value);
    await button(page, "Save").click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  await fillIn("Profile", { "Your name": "Nora Muster" });
  await fillIn("Practice details", { "Practice name": "Praxis am Park" });
  await fillIn("Next invoice number", { "Running number": "214" });
  await expect(button(page, "Next invoice number")).toContainText(/PT\d{4}0214/);
  await page.getByRole("switch", { name: "Messages" }).click();
  await expect
    .poll(() => therapist.call("GET /me"))
    .toMatchObject({
      displayName: "Nora Muster",
      mutedNotifications: ["message"],
      practice: { name: "Praxis am Park" },
    });

  await fillIn("Change password", {
    "Current password": therapist.password,
    "New password": "another password",
  });
  expect(await therapist.refusal("GET /me")).toBe("401 unauthorized");
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
});

test("a patient exports their data and deletes their account, which leaves nothing on the device", async ({
  server,
  openAs,
}) => {
  const patient = await server.newPatient(await server.newTherapist(), { diagnosisNote: "Knee" });
  const page = await openAs(patient, "/app/settings");
  await button(page, "Delete my account").click();
  const download = page.waitForEvent("download");
  await button(page, "Save export").click();
  const data = await json(await (await download).createReadStream());
  expect(data).toMatchObject({ user: { email: patient.email }, patient: { diagnosisNote: "Knee" } });

  await page.getByLabel("Your password").fill("not the password");
  await button(page, "Delete account").click();
  await expect(page.getByText("The password is wrong.")).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel("Your password").fill(patient.password);
  await button(page, "Delete account").click();
  await expect(page.getByText(/Your data will be erased on/)).toBeVisible();
  await expect(button(page, /^Sign in$/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(patient.user.id);
});
