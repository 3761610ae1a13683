import { expect, test } from "./support/fixtures";
import { cardOf, logsOf, patientWithPlan, tickOf } from "./support/patientDay";

// The clocks go forward on this week's Sunday.
const monday = "2027-03-22";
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
