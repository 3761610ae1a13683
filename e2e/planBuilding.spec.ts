import { expect, expectAccessible, test, wide } from "./support/fixtures";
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
  rowsOf,
} from "./support/planning";

let therapist, patient;
test.beforeEach(async ({ server }) => {
  therapist = await server.newTherapist();
  patient = await server.newPatient(therapist);
});

function countTaps(page) {
  return page.addInitScript(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => window.taps++, true);
  });
}
const tapsOn = (page) => page.evaluate(() => window.taps);

test("check 4: an activated plan appears on the patient's Today, with a notification", async ({ openAs }) => {
  const phone = await openAs(patient);
  await expect(phone.getByText("No exercises assigned yet")).toBeVisible();
  // With Today in view there is nothing to announce.
  await phone.getByRole("tab", { name: "More" }).click();

  const page = await openAs(therapist, `/app/patients/${patient.id}`);
  await button(page, "New plan").click();
  await pick(page, "Quad set");
  await pick(page, "Heel slide");
  await expectAccessible(page);
  await button(page, "Review 2 exercises").click();
  await button(page, "Set all").click();
  await page.getByRole("radiogroup", { name: "Days a week" }).getByRole("radio", { name: "3" }).click();
  await button(page, "Done").click();
  await expectAccessible(page);
  await button(page, "Activate").click();

  await expect(phone.getByRole("tab", { name: "Today, 1 new" })).toBeVisible();
  expect(await patient.call("GET /notifications")).toMatchObject([{ kind: "plan_assigned" }]);
  await phone.getByRole("tab", { name: "Today" }).click();
  await expect(phone.getByTestId("day-entry")).toHaveText([/Quad set/, /Heel slide/]);
  expect((await plansOf(therapist, patient))[0].items.map(({ perWeek }) => perWeek)).toEqual([3, 3]);

  await choose(page, page.getByTestId("plan-card"), "Edit");
  await button(rowOf(page, "Quad set"), "Increase Sets").click();
  await button(page, "Save changes").click();
  await expect(phone.getByTestId("day-entry").filter({ hasText: "Changed" })).toHaveText([/Quad set/]);
});

test("five exercises take 8 taps and a template 3, and doses follow their last use", async ({ openAs }) => {
  const other = await therapist.call("POST /patients", { body: { name: "Max Muster" } });
  await activePlan(therapist, other, ["glute-bridge"], { dose: { sets: 4, reps: 7, note: "For Max" } });
  const page = await openAs(therapist, `/app/patients/${patient.id}`, { before: countTaps });

  await button(page, "New plan").click();
  for (const title of ["Glute bridge", "Quad set", "Heel slide", "Wall sit", "Clamshell"])
    await pick(page, title);
  await button(page, "Review 5 exercises").click();
  await button(page, "Activate").click();
  await expect(page.getByText("Plan activated")).toBeVisible();
  expect(await tapsOn(page)).toBe(8);

  const [{ items }] = await plansOf(therapist, patient);
  expect(items).toHaveLength(5);
  expect(items[0]).toMatchObject({ exerciseId: "glute-bridge", sets: 4, reps: 7, note: null });
  for (const item of items)
    expect(item.sets * (item.reps ?? item.holdSeconds) * item.perWeek).toBeGreaterThan(0);

  await button(page, "From a template").click();
  await page.getByTestId("template-card").getByText("Knee replacement 2").click();
  await button(page, "Activate").click();
  await expect(page.getByTestId("plan-card")).toHaveCount(2);
  expect(await tapsOn(page)).toBe(8 + 3);
});

test("the keyboard alone builds a plan on a wide screen", async ({ openAs }) => {
  const page = await openAs(therapist, `/app/patients/${patient.id}`, { ...wide, before: countTaps });
  const { keyboard } = page;
  async function tabBackTo(target) {
    for (let presses = 0; presses < 10; presses++) {
      await keyboard.press("Shift+Tab");
      if (await target.evaluate((element) => element === document.activeElement)) break;
    }
    await expect(target).toBeFocused();
  }

  await button(page, "New plan").press("Enter");
  await expect(page.getByTestId("exercise-card").first()).toBeVisible();
  for (const name of ["quad set", "clamshell"]) {
    await keyboard.type(name);
    await keyboard.press("Enter");
  }
  await expectOrder(page, ["Quad set", "Clamshell"]);
  await expect(page.getByRole("searchbox", { name: "Search exercises" })).toBeFocused();

  await tabBackTo(numberIn(rowOf(page, "Clamshell"), "Reps"));
  await keyboard.type("14");
  await keyboard.press("ArrowUp");
  await tabBackTo(button(rowOf(page, "Quad set"), "Move down"));
  await keyboard.press("Enter");
  await expectOrder(page, ["Clamshell", "Quad set"]);
  await expect(button(rowOf(page, "Quad set"), "Move down")).toBeFocused();
  for (let presses = 0; presses < 4; presses++) await keyboard.press("Tab");
  await keyboard.press("Enter");

  await expect(page.getByText("Plan activated")).toBeVisible();
  expect((await plansOf(therapist, patient))[0].items[0]).toMatchObject({
    exerciseId: "clamshell",
    reps: 15,
  });
  expect(await tapsOn(page)).toBe(0);
});

test("rows are dragged, swapped, duplicated and removed, and the history tells it", async ({ openAs }) => {
  const plan = await activePlan(therapist, patient, ["quad-set", "heel-slide", "clamshell"], {
    dose: { sets: 4 },
  });
  const page = await openAs(therapist, editorOf(plan), { viewport: { width: 390, height: 1200 } });

  // Dragging joins in once its code has loaded, and once the rows are measured.
  await expect(page.getByTestId("sortable-rows")).toBeVisible();
  await expect(async () => {
    await page.evaluate(() => getSelection().removeAllRanges());
    await rowOf(page, "Clamshell").getByTestId("drag-handle").hover();
    const { x, y } = await rowOf(page, "Clamshell").boundingBox();
    await page.mouse.down();
    // As a hand does: a move before the row has lifted cancels the drag.
    await page.waitForTimeout(400);
    await page.mouse.move(x + 20, y - 180, { steps: 20 });
    await page.waitForTimeout(400);
    await page.mouse.up();
    await expect(button(page, "Save changes")).toBeEnabled({ timeout: 2000 });
  }).toPass();
  await expectOrder(page, ["Quad set", "Clamshell", "Heel slide"]);

  await button(rowOf(page, "Quad set"), "Swap").click();
  await button(page, /Harder/).click();
  await button(rowOf(page, "Heel slide"), "Remove").click();
  await expect(rowsOf(page)).toHaveCount(2);
  await button(page, "Undo").click();
  await choose(page, rowOf(page, "Clamshell"), "Duplicate");
  await expectOrder(page, ["Short arc quad", "Clamshell", "Clamshell", "Heel slide"]);

  await button(rowOf(page, "Heel slide"), /^Heel slide/).click();
  const sheet = page.getByRole("dialog");
  for (const name of ["Hold", "Left"]) await sheet.getByRole("radio", { name }).click();
  for (const day of ["Monday", "Thursday"]) await button(sheet, day).click();
  await sheet.getByLabel("Load or band").fill("2 kg");
  await sheet.getByLabel("Rest between sets").fill("45");
  await expectAccessible(page);
  await button(sheet, "Done").click();
  await button(page, "Save changes").click();

  await page.getByTestId("plan-card").getByText("Knee").click();
  await expect(page.getByTestId("plan-history")).toContainText("Swapped: Quad set → Short arc quad");
  await expect(page.getByTestId("plan-history")).toContainText("3× a week → Mon, Thu");
  expect((await plansOf(therapist, patient))[0].items).toMatchObject([
    { exerciseId: "short-arc-quad", sets: 4, replacesItemId: plan.items[0].id },
    { id: plan.items[2].id },
    { exerciseId: "clamshell", sets: 4 },
    {
      id: plan.items[1].id,
      reps: null,
      holdSeconds: 30,
      side: "left",
      weekdays: [1, 4],
      load: "2 kg",
      restSeconds: 45,
    },
  ]);
});

test("the library adds an exercise to a patient's plan", async ({ openAs }) => {
  await activePlan(therapist, patient, ["quad-set"]);
  const page = await openAs(therapist, "/app/library");
  await pick(page, "Clamshell");
  await button(page, "Add to a plan").click();
  await button(page, /^Erika Beispiel/).click();
  await button(page.getByRole("dialog"), /^Knee/).click();
  await expectOrder(page, ["Quad set", "Clamshell"]);
  await button(page, "Save changes").click();
  await expect.poll(async () => (await plansOf(therapist, patient))[0].items.length).toBe(2);
});
