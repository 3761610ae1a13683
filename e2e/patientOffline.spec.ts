import { addDays, datesBetween } from "@shared/dates";

import { expect, test } from "./support/fixtures";
import { cardOf, logsOf, patientWithPlan, press, tickOf } from "./support/patientDay";

// The clocks go forward on this week's Sunday.
const monday = "2027-03-22";
const sunday = addDays(monday, 6);
test.use({ serverOptions: { now: `${monday}T08:00:00Z` } });

/** A device that has been online once, for as long as the app takes to keep itself and the demos. */
async function patientDevice(server, openAs, patient, demoPaths = []) {
  const before = (page) => page.clock.setSystemTime(server.clock.now());
  const page = await openAs(patient, "/app/", { serviceWorkers: "allow", before });
  const context = page.context();
  await expect(page.getByRole("button", { name: "Start exercises" })).toBeVisible();
  const isKept = async (paths) =>
    Boolean(navigator.serviceWorker.controller) &&
    (await Promise.all(paths.map((path) => caches.match(path)))).every(Boolean);
  await expect.poll(() => page.evaluate(isKept, demoPaths), { timeout: 60_000 }).toBe(true);

  return {
    page,
    async setOffline(isOffline) {
      // The browser's switch does not reach its service worker, so the server hangs up as well.
      if (isOffline) server.faults.add({ drop: true, times: Infinity });
      else server.faults.clear();
      await context.setOffline(isOffline);
    },
    async restartAt(moment) {
      await this.page.close();
      await context.clock.setSystemTime(new Date(moment));
      this.page = await context.newPage();
      await this.page.goto("/app/");
      return this.page;
    },
  };
}

test("exercises ticked offline, with the app closed and reopened, arrive exactly once", async ({
  server,
  openAs,
}) => {
  const { therapist, patient, plan, titles } = await patientWithPlan(server, [{}, {}, {}]);
  const device = await patientDevice(server, openAs, patient);
  await device.setOffline(true);
  await tickOf(device.page, titles[0]).click();
  await tickOf(device.page, titles[1]).click();
  await expect(cardOf(device.page, titles[1])).toContainText("Waiting to sync");

  const page = await device.restartAt(`${monday}T08:05:00Z`);
  await expect(page.getByText("2 of 3 done")).toBeVisible();
  await expect(page.getByText("Waiting to sync", { exact: true })).toHaveCount(2);
  expect(await server.db.selectFrom("completions").selectAll().execute()).toEqual([]);

  // The first log is stored but its answer is lost, so the device sends it again.
  server.faults.clear();
  server.faults.add({ match: /^POST \/completions/, loseReply: true, times: 2 });
  await page.context().setOffline(false);
  await expect(page.getByText("Offline", { exact: true })).toHaveCount(0);
  await expect(page.getByText("Waiting to sync", { exact: true })).toHaveCount(0);
  await expect.poll(async () => (await logsOf(therapist, patient)).length).toBe(2);

  const reopened = await device.restartAt(`${monday}T08:10:00Z`);
  await expect(reopened.getByText("2 of 3 done")).toBeVisible();
  const logged = (await logsOf(therapist, patient)).map((log) => log.planItemId);
  expect(logged.sort()).toEqual([plan.items[0].id, plan.items[1].id].sort());
});

test("after a week offline every log is there once, on its own date, and the demos played throughout", async ({
  server,
  openAs,
}) => {
  const { therapist, patient, plan, exercises, titles } = await patientWithPlan(server, [
    { sets: 1 },
    { perWeek: 3 },
  ]);
  const [daily, thrice] = titles;
  const demoPaths = exercises.map(({ mediaPath }) => mediaPath);
  expect(demoPaths).not.toContain(null);
  const device = await patientDevice(server, openAs, patient, demoPaths);
  await device.setOffline(true);

  const week = datesBetween(monday, sunday);
  for (const [day, date] of week.entries()) {
    // On Sunday it is half past midnight, when UTC still has Saturday.
    const page = await device.restartAt(
      date === sunday ? `${addDays(date, -1)}T23:30:00Z` : `${date}T17:00:00Z`,
    );
    await page.emulateMedia({ reducedMotion: "no-preference" });
    const isThriceDue = [0, 2, 4].includes(day);
    await expect(page.getByText(`0 of ${isThriceDue ? 2 : 1} done`)).toBeVisible();
    if (isThriceDue) await tickOf(page, thrice).click();

    await cardOf(page, daily).getByText(daily, { exact: true }).click();
    const demo = page.locator(`img[src$="${demoPaths[0]}"]`);
    await expect.poll(() => demo.evaluate((picture) => picture.naturalWidth)).toBeGreaterThan(0);
    await press(page, "Set 1 done");
    await page.getByRole("radio", { name: `Pain ${7 - day}`, exact: true }).click();
    await press(page, "Save");
    await expect(page.getByText("Done for today")).toBeVisible();
  }

  server.clock.set(`${sunday}T10:00:00Z`);
  await device.setOffline(false);
  const page = await device.restartAt(server.clock.now());
  await therapist.signInAgain();
  await expect.poll(async () => (await logsOf(therapist, patient)).length).toBe(10);
  await page.getByRole("tab", { name: "Progress" }).click();
  await expect(page.getByTestId("adherence-figure")).toContainText("100 %");

  const logs = await logsOf(therapist, patient);
  const datesOf = (item) => logs.flatMap((log) => (log.planItemId === item.id ? log.localDate : [])).sort();
  expect(plan.items.map(datesOf)).toEqual([week, [week[0], week[2], week[4]]]);
  expect(await therapist.call("GET /patients/:id/progress", { params: { id: patient.id } })).toMatchObject({
    adherence: 100,
    pain: week.map((localDate, day) => ({ localDate, score: 7 - day })),
  });
});
