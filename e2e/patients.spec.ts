import { readFile } from "node:fs/promises";
import { givePlan, logDone } from "@server/__tests__/support/plans";
import { expect, expectAccessible, test, wide } from "./support/fixtures";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const rows = (page) => page.getByTestId("patient-row").filter({ visible: true });
const search = (page, text) => page.getByRole("searchbox", { name: "Search patients" }).fill(text);

async function chooseAction(page, name) {
  await button(page, "More actions").click();
  await page.getByRole("dialog").getByText(name, { exact: true }).click();
}

async function downloadOf(page, start) {
  const [download] = await Promise.all([page.waitForEvent("download"), start()]);
  return readFile(await download.path(), "utf8");
}

test("Check 2: an added patient is listed as invited with a 6-character code valid for 14 days", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist();
  const page = await openAs(therapist, "/app/patients", { timezoneId: "America/Los_Angeles" });
  await button(page, "Add patient").click();
  await page.getByLabel("Name").fill("Jörg Müller");
  await page.getByLabel("Date of birth").fill("14.3.58");
  await page.getByLabel("Diagnosis note").fill("Frozen shoulder");
  await expect(page.getByText("14 March 1958")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();

  await page.getByRole("button", { name: /Invite code/ }).click();
  const [{ inviteCode, inviteExpiresAt, birthDate }] = await therapist.call("GET /patients");
  expect(birthDate).toBe("1958-03-14");
  expect(inviteCode).toHaveLength(6);
  expect((Date.parse(inviteExpiresAt) - Date.now()) / 86_400_000).toBeCloseTo(14, 1);
  await expect(page.getByText(`${server.url}/app/join/${inviteCode}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Close").click();
  await button(page, "Back").click();
  await expect(rows(page)).toContainText(["Invited · 14/03/1958"]);
  await expect(rows(page)).toContainText([`Code ${inviteCode}, valid until`]);

  await button(page, "Add patient").click();
  await page.getByLabel("Name").fill("Mueller, Joerg");
  await expect(page.getByText("Already in your list: Jörg Müller")).toBeVisible();
  await button(page, "Open that record").click();
  await expect(page.getByText("Frozen shoulder")).toBeVisible();
});

test("the list updates live, keeps its place, and is searched and added to offline", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist();
  const others = Array.from({ length: 40 }, (_, index) => ({ name: `Sample ${index + 10}` }));
  await therapist.call("POST /patients/import", { body: { rows: others } });
  const patient = await server.newPatient(therapist, { name: "Jörg Müller" });
  const plan = await givePlan(server, therapist, patient.id);
  const page = await openAs(therapist, "/app/patients");

  await button(page, "Under 50 % · 1").click();
  await expect(rows(page)).toContainText([/Jörg Müller.*0\s%/]);
  await logDone(server, patient, plan.items[0], 0, { painScore: 4 });
  await expect(rows(page)).toContainText([/17\s%.*Pain 4/]);

  await button(page, "Invited · 40").click();
  await rows(page).first().hover();
  await page.mouse.wheel(0, 1800);
  const farRow = rows(page).filter({ hasText: "Sample 32" });
  await expect(farRow).toBeInViewport();
  await farRow.getByText("Sample 32").click();
  await button(page, "Back").click();
  await expect(farRow).toBeInViewport();
  await expect(button(page, "Invited · 40")).toHaveAttribute("aria-pressed", "true");

  await button(page, "All · 41").click();
  await button(page, "Add patient").click();
  await page.getByLabel("Name").fill("Søren Weiß");
  await page.context().setOffline(true);
  await button(page, "Save").click();
  await expect(page.getByText("The code appears once you are online")).toBeVisible();
  await button(page, "Back").click();
  await search(page, "mueler");
  await expect(rows(page)).toContainText(["Jörg Müller"]);
  await search(page, "weiss soren");
  await page.context().setOffline(false);
  await expect(rows(page)).toContainText([/Søren Weiß.*Code \w{6}/]);
});

test("a list is imported after its date question, only once, and exported again", async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.newTherapist(), "/app/patients");
  await button(page, "Import patients").click();
  await page
    .getByLabel("Pasted rows")
    .fill("Müller\tJörg\t3/4/1961\t+49 171 3920001\nBélair\tZoë\t31/2/1988\t");
  await button(page, "Check rows").click();
  await expect(button(page, "Answer the date question first")).toBeDisabled();
  await page.getByRole("radio", { name: "3 April 1961" }).click();
  await expect(button(page, "Import 2 patients")).toBeEnabled();
  for (const [column, field] of [
    ["Column 1", "Last name"],
    ["Column 2", "First name"],
  ]) {
    await page.getByRole("button", { name: column }).click();
    await page.getByRole("dialog").getByRole("button", { name: field, exact: true }).click();
    await expect(page.getByRole("button", { name: column })).toContainText(field);
  }
  await expect(page.getByTestId("import-row")).toContainText([
    /Jörg Müller.*3 Apr 1961/,
    /Zoë Bélair.*left empty: 31\/2\/1988/,
  ]);
  await expectAccessible(page);
  await button(page, "Import 2 patients").click();
  await expect(rows(page)).toContainText(["Jörg Müller", "Zoë Bélair"]);

  await button(page, "Import and export").click();
  const csv = await downloadOf(page, () => page.getByText("Export all as CSV").click());
  expect(csv).toContain(`"Jörg Müller","1961-04-03","'+49 171 3920001"`);

  await button(page, "Import and export").click();
  await page.getByRole("dialog").getByText("Import patients").click();
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(page, "Choose a file").click(),
  ]);
  await chooser.setFiles({ name: "patients.csv", mimeType: "text/csv", buffer: Buffer.from(csv) });
  await expect(page.getByText("Already in your list")).toHaveCount(2);
  await expect(button(page, "Nobody new to import")).toBeDisabled();
});

test("beside the list, a patient is archived, restored, unlinked and deleted", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  await therapist.call("POST /patients", { body: { name: "Zoë Bélair" } });
  const patient = await server.newPatient(therapist, { name: "Søren Weiß" });
  await givePlan(server, therapist, patient.id, { name: "Xylophone arm" });
  const phone = await openAs(patient);
  const page = await openAs(therapist, "/app/patients", wide);
  const dialog = page.getByRole("dialog");
  await search(page, "sor");
  await page.keyboard.press("Enter");
  await button(page, "Clear search").click();
  await expect(page.getByText("Xylophone arm")).toBeVisible();

  await chooseAction(page, "Archive");
  await expect(dialog).toContainText("Their plans end");
  await button(dialog, "Archive").click();
  await expect(rows(page)).toHaveCount(1);
  await expect(phone.getByText(/archived/i).first()).toBeVisible();
  await button(page, "Restore").click();
  await button(dialog, "Restore").click();
  await expect(phone.getByText("No exercises assigned yet")).toBeVisible();

  await chooseAction(page, "Unlink account");
  await expect(dialog).toContainText(patient.email);
  await page.getByRole("radio", { name: "Yes" }).click();
  await button(page, "Unlink").click();
  await expect(page.getByTestId("invite-code")).toHaveText(/^\w{6}$/);
  await expect(phone.getByLabel("Invite code")).toBeVisible();
  await button(page, "Close").click();

  await chooseAction(page, "Delete");
  await expect(dialog).toContainText("Born 28 February 1954");
  const record = JSON.parse(await downloadOf(page, () => button(dialog, "Export record").click()));
  expect(record.records.plans[0].name).toBe("Xylophone arm");
  await page.getByLabel("Type the patient's name").fill("Søren");
  await expect(button(page, "Delete for good")).toBeDisabled();
  await page.getByLabel("Type the patient's name").fill("soren weiss");
  await expectAccessible(page);
  await button(page, "Delete for good").click();
  await expect(page.getByText("Choose a patient")).toBeVisible();
  await expect(rows(page)).toHaveText([/Zoë Bélair/]);
  expect(await therapist.call("GET /patients")).toHaveLength(1);
});
