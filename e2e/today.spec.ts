import { addDays } from "@shared/dates";

import { expect, test } from "./support/fixtures";
import { cardOf, logsOf, patientWithPlan, press, tickOf } from "./support/patientDay";

const monday = "2027-03-01";
test.use({ serverOptions: { now: `${monday}T09:00:00Z` } });

const at = (moment) => ({ before: (page) => page.clock.install({ time: new Date(moment) }) });
const mondayMorning = at(`${monday}T09:00:00Z`);
const choose = (page, name) => page.getByRole("dialog").getByText(name, { exact: true }).click();

test("a tick, its undo, a second go in a day and a skip all reach the therapist", async ({
  server,
  openAs,
}) => {
  const items = [{ perWeek: 3, note: "Go slowly" }, { timesPerDay: 2 }, {}];
  const { therapist, patient, titles } = await patientWithPlan(server, items);
  const [once, twice, skipped] = titles;
  const page = await openAs(patient, "/app/", mondayMorning);
  await expect(page.getByText("0 of 3 done")).toBeVisible();
  await expect(cardOf(page, once)).toContainText("Go slowly");

  await tickOf(page, once).dblclick();
  await expect(page.getByText("1 of 3 done")).toBeVisible();
  await expect(cardOf(page, once)).toContainText("1 of 3 in the last 7 days");
  await expect(page.getByTestId("day-entry").first()).toContainText(once);
  await press(page, "Undo");
  await expect(tickOf(page, once)).not.toBeChecked();
  await tickOf(page, once).click();

  await tickOf(page, twice).click();
  await expect(cardOf(page, twice)).toContainText("1 of 2 today");
  await expect(tickOf(page, twice)).not.toBeChecked();
  await tickOf(page, twice).click();
  await expect(page.getByText("2 of 3 done")).toBeVisible();

  await press(page, `Actions for ${skipped}`);
  await choose(page, "Skip today");
  await choose(page, "No time");
  await expect(cardOf(page, skipped)).toContainText("Skipped: No time");
  await expect(page.getByText("Done for today")).toBeVisible();

  const told = async () =>
    (await logsOf(therapist, patient))
      .map((log) => log.skipReason ?? (log.undoneAt ? "undone" : "done"))
      .sort();
  await expect.poll(told).toEqual(["done", "done", "done", "no_time", "undone"]);
});

test("midnight brings a new day, on which yesterday can still be ticked", async ({ server, openAs }) => {
  const { therapist, patient, titles } = await patientWithPlan(server, [{ perWeek: 3 }]);
  const page = await openAs(patient, "/app/", at(`${monday}T22:50:00Z`));
  await expect(page.getByText("Monday, 1 March")).toBeVisible();
  await page.clock.fastForward("15:00");
  await expect(page.getByText("Tuesday, 2 March")).toBeVisible();

  await press(page, "Tick off yesterday");
  await page.getByRole("dialog").getByRole("checkbox", { name: titles[0] }).click();
  await press(page, "Done");
  await expect(page.getByText("Rest day")).toBeVisible();
  await expect(page.getByText("Next exercises: Tomorrow")).toBeVisible();
  await expect.poll(() => logsOf(therapist, patient)).toMatchObject([{ localDate: monday }]);
});

test("a changed plan is marked, its notification cleared, and a journey reported", async ({
  server,
  openAs,
}) => {
  const { therapist, patient, plan, titles } = await patientWithPlan(server, [{}]);
  server.clock.set(`${addDays(monday, 1)}T09:00:00Z`);
  await Promise.all([therapist.signInAgain(), patient.signInAgain()]);
  const page = await openAs(patient, "/app/", { ...at(server.clock.now()), timezoneId: "Europe/Lisbon" });
  await expect(cardOf(page, titles[0])).toContainText("2 sets × 10 reps");

  const body = { ...plan, items: [{ ...plan.items[0], sets: 3 }] };
  await therapist.call("PUT /plans/:id", { params: { id: plan.id }, body });
  await expect(cardOf(page, titles[0])).toContainText("Changed");
  await expect(cardOf(page, titles[0])).toContainText("2 sets × 10 reps → 3 sets × 10 reps");
  await expect.poll(() => patient.call("GET /notifications")).toEqual([]);
  await expect.poll(async () => (await patient.call("GET /me")).patient.timeZone).toBe("Europe/Lisbon");
});

test("the player leads through the day, resumes after a restart and logs how it felt", async ({
  server,
  openAs,
}) => {
  const items = [{ reps: null, holdSeconds: 60, restSeconds: 120, side: "each" }, { sets: 1 }];
  const { therapist, patient, plan, titles } = await patientWithPlan(server, items);
  const page = await openAs(patient, "/app/", mondayMorning);
  const says = (text) => expect(page.getByText(text, { exact: true })).toBeVisible();
  const runOut = async () => {
    const [minutes, seconds] = (await page.getByRole("timer").innerText()).split(":").map(Number);
    await page.clock.runFor((60 * minutes + seconds) * 1000);
  };

  await press(page, "Start exercises");
  await press(page, "Start timer");
  await says("Get ready");
  await runOut();
  await says("Hold");
  await says("Set 1 of 2 · Right side");
  await runOut();
  await says("Change sides");
  await runOut();
  await says("Set 1 of 2 · Left side");

  await page.clock.fastForward(90_000);
  await page.reload();
  await says("Rest");
  await expect(page.getByRole("timer")).toHaveText(/^1:[0-3]\d$/);
  await expect(page.getByRole("checkbox", { name: "Set 1" })).toBeChecked();
  await press(page, "Back");
  await press(page, "Continue exercises");
  await says("Paused");

  await page.getByRole("checkbox", { name: "Set 2" }).click();
  await page.getByRole("radio", { name: "Pain 0" }).click();
  await page.getByRole("radio", { name: "Hard" }).click();
  await page.getByLabel("Comment for your therapist").fill("The left was harder");
  await press(page, "Save and continue");

  await expect(page.getByRole("heading", { name: titles[1] })).toBeVisible();
  await press(page, "Set 1 done");
  await says("Well done");
  // Leaving without saving loses nothing.
  await press(page, "Back");
  await says("Done for today");
  await expect.poll(async () => (await logsOf(therapist, patient)).length).toBe(2);
  const logs = await logsOf(therapist, patient);
  const [held, counted] = plan.items.map(({ id }) => logs.find((log) => log.planItemId === id));
  expect(held).toMatchObject({ painScore: 0, effort: "hard", comment: "The left was harder" });
  expect(counted.painScore ?? null).toBeNull();

  await page.getByRole("tab", { name: "Progress" }).click();
  await expect(page.getByTestId("adherence-figure")).toContainText("2 of 14 in the last 7 days");
});

test("a reminder comes in an open tab only while something is due", async ({ server, openAs }) => {
  const { patient, titles } = await patientWithPlan(server, [{ perWeek: 3 }]);
  const options = { ...mondayMorning, permissions: ["notifications"], serviceWorkers: "allow" };
  const page = await openAs(patient, "/app/", options);
  const shown = () =>
    page.evaluate(async () => {
      const worker = await navigator.serviceWorker.ready;
      return (await worker.getNotifications({ tag: "reminder" })).map(({ title }) => title);
    });

  await press(page, "Remind me to exercise");
  await page.getByRole("switch", { name: "Remind me" }).click();
  await page.getByLabel("Time 1").fill("10:30");
  await expect(page.getByText("Next reminder: Today, 10:30")).toBeVisible();
  await page.clock.runFor(2000);
  expect(await shown()).toEqual([]);
  await page.clock.fastForward("31:00");
  await expect.poll(shown).toEqual(["Time for your exercises"]);

  await page.getByLabel("Time 1").fill("18:00");
  await press(page, "Back");
  await tickOf(page, titles[0]).click();
  await expect(page.getByText("Done for today")).toBeVisible();
  await page.goto("/app/reminders");
  await expect(page.getByText("Next reminder: Wed, 3 Mar, 18:00")).toBeVisible();
});

test("a demo waits for Play when the device asks for less motion", async ({ server, openAs }) => {
  const { patient, titles } = await patientWithPlan(server, [{}]);
  // A fresh load, so that the player is the first to ask.
  const page = await openAs(patient, "/app/today", mondayMorning);
  await cardOf(page, titles[0]).getByText(titles[0], { exact: true }).click();
  await press(page, "Play the demo");
  await press(page, "Pause the demo");
  await expect(page.getByRole("button", { name: "Play the demo" })).toBeVisible();
});
