import { book } from "@server/__tests__/support/office";
import { addDays, instantAt, localDateAt } from "@shared/dates";
import { expect, expectAccessible, test, wide } from "./support/fixtures";

const zone = "Europe/Berlin";
const inDays = (days) => addDays(localDateAt(Date.now(), zone), days);
const button = (page, name) => page.getByRole("button", { name, exact: true });

async function fillStart(page, date, time) {
  await page.getByLabel("Date", { exact: true }).fill(date);
  await page.getByLabel("Time", { exact: true }).fill(time);
}

async function startBooking(page, date, time) {
  await button(page, "New appointment").click();
  await page.getByRole("button", { name: /Choose a patient/ }).click();
  await page.getByRole("dialog").getByText("Erika Beispiel").click();
  await fillStart(page, date, time);
  await button(page, "Save").click();
}

test("check 9: a second appointment at 10:30 overlaps 10:00 to 10:45", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const day = inDays(3);
  await book(therapist, await server.newPatient(therapist), instantAt(day, "10:00", zone));
  const page = await openAs(therapist, `/app/calendar?date=${day}`);
  await expect(page.getByTestId("appointment")).toContainText("10:00–10:45");

  await startBooking(page, day, "10:30");
  await expect(page.getByText("Time slot overlaps")).toBeVisible();
  await expectAccessible(page);
  await fillStart(page, day, "10:45");
  await button(page, "Save").click();
  await expect(page.getByTestId("appointment")).toContainText(["10:00–10:45", "10:45–11:15"]);

  await page.getByTestId("appointment").first().getByText("Erika Beispiel").click();
  await button(page, "Mark completed").click();
  await expect(page.getByTestId("appointment").first()).toContainText("Completed");
});

test("bookings on both sides of a clock change stay at 10:00, also from another zone", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist();
  await server.newPatient(therapist);
  const page = await openAs(therapist, "/app/calendar?date=2027-03-26", {
    ...wide,
    timezoneId: "America/New_York",
  });
  await startBooking(page, "2027-03-26", "10:00");
  await expect(page.getByTestId("appointment")).toContainText("10:00–10:30");
  await button(page, "Next week").click();
  await expect(page.getByTestId("appointment")).toHaveCount(0);
  await startBooking(page, "2027-04-02", "10:00");
  await expect(page.getByTestId("appointment")).toContainText("10:00–10:30");
  await expect
    .poll(async () => (await therapist.call("GET /appointments")).map(({ start }) => start))
    .toEqual(["2027-03-26T09:00:00.000Z", "2027-04-02T08:00:00.000Z"]);
});

test("a patient requests offline, is accepted, and cancels in time", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  await book(therapist, patient, new Date(Date.now() + 3_600_000).toISOString());
  const desk = await openAs(therapist, `/app/calendar?date=${inDays(5)}`);
  const phone = await openAs(patient, "/app/appointments");
  await expect(phone.getByText(/Less than 24 hours/)).toBeVisible();

  await phone.context().setOffline(true);
  await button(phone, "Request appointment").click();
  await fillStart(phone, inDays(5), "15:00");
  await phone.getByLabel("Note").fill("After work, please");
  await button(phone, "Send request").click();
  await expect(phone.getByText("Waiting to sync")).toBeVisible();
  await phone.context().setOffline(false);

  await expect(desk.getByText("After work, please")).toBeVisible();
  await button(desk, "Accept").click();
  await button(phone, "Cancel appointment").click();
  await button(phone.getByRole("dialog"), "Cancel appointment").click();
  await expect(desk.getByTestId("appointment")).toContainText("Cancelled");
});
