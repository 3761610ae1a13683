import { writeFile } from "node:fs/promises";
import { expect, expectAccessible, test } from "./support/fixtures";
import { activePlan, button, choose, expectOrder, numberIn, pick, plansOf, rowOf } from "./support/planning";

let therapist, patient;
test.beforeEach(async ({ server }) => {
  therapist = await server.newTherapist();
  patient = await server.newPatient(therapist);
});

test("a plan is previewed, continued as a copy and ended", async ({ openAs }) => {
  await activePlan(therapist, patient, ["quad-set", "clamshell"]);
  const page = await openAs(therapist, `/app/patients/${patient.id}`);
  await button(page, /^Knee/).click();
  await button(page, "Preview as the patient").click();
  await expect(page.getByTestId("day-entry")).toHaveText([/Quad set/, /Clamshell/]);
  await button(page, "Tomorrow").click();
  await expect(page.getByText("Rest day")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Close").click();

  await choose(page, page, "Continue as a copy");
  await expect(page.getByText("When you activate this plan, “Knee” ends")).toBeVisible();
  await page.getByLabel("Name", { exact: true }).fill("Knee 2");
  await button(page, "Activate").click();
  const statuses = async () =>
    (await plansOf(therapist, patient)).map(({ name, status }) => `${name} ${status}`).sort();
  await expect.poll(statuses).toEqual(["Knee 2 active", "Knee ended"]);

  await choose(page, page.getByTestId("plan-card").filter({ hasText: "Knee 2" }), "End plan");
  await button(page, "End plan").click();
  await expect.poll(statuses).toEqual(["Knee 2 ended", "Knee ended"]);
});

test("another patient's plan is copied without its notes, and kept as a template", async ({ openAs }) => {
  const other = await therapist.call("POST /patients", { body: { name: "Max Muster" } });
  await activePlan(therapist, other, ["quad-set"], {
    name: "Max's knee",
    dose: { sets: 4, note: "Max, go slowly" },
  });
  const page = await openAs(therapist, `/app/patients/${patient.id}`);
  await button(page, "From a template").click();
  await page.getByRole("radio", { name: "Other patient" }).click();
  await button(page, /^Max Muster/).click();
  await button(page, /^Max's knee/).click();
  await expect(numberIn(rowOf(page, "Quad set"), "Sets")).toHaveValue("4");
  await expect(page.getByLabel("Note for the patient")).toHaveValue("");
  await expect(page.getByLabel("Name", { exact: true })).toHaveValue(/^Home exercises/);

  await button(page, "Actions for New plan").click();
  await button(page, "Save as a template").click();
  await page.getByLabel("Template name").fill("My knee start");
  await button(page, "Save template").click();
  await expect(page.getByText("Template saved")).toBeVisible();

  await page.goto("/app/templates");
  const card = page.getByTestId("template-card").filter({ hasText: "My knee start" });
  await choose(page, card, "Edit");
  await button(page, "Add exercises").click();
  await pick(page, "Clamshell");
  await button(page, "Review 2 exercises").click();
  await expectOrder(page, ["Quad set", "Clamshell"]);
  await button(page, "Save template").click();
  await expect(card).toContainText("Quad set, Clamshell");

  await choose(page, card, "Delete");
  await button(page, "Delete").click();
  await expect.poll(async () => (await therapist.call("GET /templates")).length).toBe(30);
  await expect(page.getByText("written by an AI model")).toBeVisible();
});

test("a ten-exercise handout prints in German, with typed markup as text", async ({ openAs }, testInfo) => {
  const invited = await therapist.call("POST /patients", { body: { name: "Jörg Müller" } });
  const ids =
    "quad-set heel-slide clamshell glute-bridge wall-sit step-up heel-raise sit-to-stand bird-dog dead-bug";
  const note = "<b>Langsam</b> & <script>alert(1)</script>";
  const plan = await activePlan(therapist, invited, ids.split(" "), { dose: { note } });
  const page = await openAs(therapist, `/app/patients/${invited.id}/plans/${plan.id}`);
  await button(page, "Handout").click();
  await button(page, "German").click();

  const printed = await page.context().newPage();
  await printed.setContent(await page.locator("#print-frame").getAttribute("srcdoc", { timeout: 60_000 }));
  await expect(printed.locator("article")).toHaveCount(10);
  await expect(printed.locator("article").first()).toContainText(`Quadrizeps anspannen`);
  await expect(printed.locator(".note")).toHaveText(Array(10).fill(`Hinweis: ${note}`));
  await expect(printed.locator("aside")).toContainText(invited.inviteCode);
  await expect(printed.locator("article").first()).toHaveCSS("break-inside", "avoid");
  await expect(printed.locator('img:not([src^="data:image/"])')).toHaveCount(0);
  await writeFile(testInfo.outputPath("handout.pdf"), await printed.pdf({ preferCSSPageSize: true }));
  await printed.close();
});
