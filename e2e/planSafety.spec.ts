import { expect, expectAccessible, test } from "./support/fixtures";
import {
  activePlan,
  button,
  choose,
  editorOf,
  expectOrder,
  numberIn,
  pick,
  plansOf,
  rowOf,
  saveElsewhere,
} from "./support/planning";

let therapist, patient;
test.beforeEach(async ({ server }) => {
  therapist = await server.newTherapist();
  patient = await server.newPatient(therapist);
});

test("closing the app in mid-edit loses nothing", async ({ openAs }) => {
  const first = await openAs(therapist, `/app/patients/${patient.id}`);
  await button(first, "New plan").click();
  await pick(first, "Quad set");
  await pick(first, "Clamshell");
  await button(first, "Review 2 exercises").click();
  await first.getByLabel("Name", { exact: true }).fill("After the operation");
  await numberIn(rowOf(first, "Clamshell"), "Reps").fill("17");
  await rowOf(first, "Quad set").getByLabel("Note for the patient").pressSequentially("Only as far as");
  await first.close();

  const page = await first.context().newPage();
  await page.goto(`/app/patients/${patient.id}`);
  await page.getByTestId("draft-card").getByText("After the operation").click();
  await expect(numberIn(rowOf(page, "Clamshell"), "Reps")).toHaveValue("17");
  await expect(rowOf(page, "Quad set").getByLabel("Note for the patient")).toHaveValue("Only as far as");

  await page.getByLabel("End", { exact: true }).fill("2020-01-01");
  await button(page, "Save draft").click();
  await expect(page.getByText(/before the start/)).toBeVisible();
  await button(page, "4 weeks").click();
  await button(page, "Save draft").click();
  await expect(page.getByTestId("plan-card")).toContainText("Draft");
  await expect(page.getByTestId("draft-card")).toHaveCount(0);
  expect(await patient.call("GET /plans")).toEqual([]);
});

test.describe("with the app kept on the device", () => {
  test.use({ serviceWorkers: "allow" });

  test("a plan made offline for a patient added offline arrives whole", async ({ openAs }) => {
    const page = await openAs(therapist, `/app/patients/${patient.id}`);
    await expect(page.getByText("No plan yet")).toBeVisible();
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
    await page.context().setOffline(true);

    await page.goto("/app/patient-form");
    await page.getByLabel("Name", { exact: true }).fill("Zoë Bélair");
    await button(page, "Save").click();
    await button(page, "New plan").click();
    await pick(page, "Quad set");
    await pick(page, "Clamshell");
    await button(page, "Review 2 exercises").click();
    await rowOf(page, "Quad set").getByLabel("Note for the patient").fill("Slowly");
    await button(page, "Activate").click();
    await choose(page, page.getByTestId("plan-card"), "Edit");
    await numberIn(rowOf(page, "Clamshell"), "Sets").fill("5");
    await button(page, "Save changes").click();
    await expect(page.getByTestId("plan-card")).toContainText("Active");
    expect(await therapist.call("GET /plans")).toEqual([]);

    await page.context().setOffline(false);
    const items = [
      { exerciseId: "quad-set", note: "Slowly" },
      { exerciseId: "clamshell", sets: 5 },
    ];
    await expect.poll(() => therapist.call("GET /plans")).toMatchObject([{ status: "active", items }]);
    const [{ patientId }] = await therapist.call("GET /plans");
    expect((await therapist.call("GET /patients/:id", { params: { id: patientId } })).name).toBe(
      "Zoë Bélair",
    );
  });
});

test("a change from another device is shown, and combined with this one's", async ({ openAs }) => {
  const plan = await activePlan(therapist, patient, ["quad-set", "clamshell"]);
  const page = await openAs(therapist, editorOf(plan));
  await numberIn(rowOf(page, "Quad set"), "Sets").fill("5");
  await saveElsewhere(therapist, plan, { items: [plan.items[0], { ...plan.items[1], reps: 20 }] });

  await button(page, "Save changes").click();
  await expect(page.getByRole("dialog")).toContainText(/other device.*× 20 reps.*this device.*5 sets/s);
  await expectAccessible(page);
  await button(page, "Combine both").click();
  await button(page, "Save changes").click();
  await expect
    .poll(async () => (await plansOf(therapist, patient))[0].items)
    .toMatchObject([{ sets: 5 }, { reps: 20 }]);
});

test("a save that went stale while offline comes back to the editor", async ({ openAs }) => {
  const plan = await activePlan(therapist, patient, ["quad-set", "clamshell"]);
  const page = await openAs(therapist, `/app/patients/${patient.id}`);
  await choose(page, page.getByTestId("plan-card"), "Edit");
  await button(rowOf(page, "Quad set"), "Remove").click();
  await page.context().setOffline(true);
  await button(page, "Save changes").click();
  await expect(page.getByTestId("plan-card")).toContainText("1 exercise");
  await saveElsewhere(therapist, plan, { name: "Knee, second phase" });

  await page.context().setOffline(false);
  await button(page, "Review in the editor").click();
  await button(page, "Compare and choose").click();
  await expect(page.getByRole("dialog")).toContainText(/second phase.*Removed: Quad set/s);
  await button(page, "Keep only this device's").click();
  await expectOrder(page, ["Clamshell"]);
  await button(page, "Save changes").click();
  await expect
    .poll(() => plansOf(therapist, patient))
    .toMatchObject([{ name: "Knee", items: [{ exerciseId: "clamshell" }] }]);
});
