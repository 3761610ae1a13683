import sharp from "sharp";
import { expect, expectAccessible, test, wide } from "./support/fixtures";

const cards = (page) => page.getByTestId("exercise-card");
const searchField = (page) => page.getByRole("searchbox", { name: "Search exercises" });
const button = (within, name) => within.getByRole("button", { name, exact: typeof name === "string" });
const sheet = (page, name) => page.getByRole("dialog", { name, exact: true });

test("the first screen holds six exercises and says who wrote them", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  for (const viewport of [
    { width: 390, height: 844 },
    { width: 375, height: 667 },
  ]) {
    const page = await openAs(therapist, "/app/library", { viewport });
    await expect(page.getByText("written by an AI model, not reviewed by a clinician")).toBeVisible();
    await expect(cards(page).nth(5)).toBeInViewport({ ratio: 0.9 });
  }
});

test("a therapist searches offline, filters, and keeps a favourite", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const page = await openAs(therapist, "/app/library");
  await expect(cards(page).first()).toBeVisible();
  await page.context().setOffline(true);
  await searchField(page).fill("sqaut");
  await expect(cards(page).first()).toContainText(/squat/i);

  await button(page, "Filters").click();
  const wall = button(sheet(page, "Filters"), /^Wall · \d+$/);
  const count = (await wall.innerText()).replace(/\D/g, "");
  await wall.click();
  await expectAccessible(page);
  await button(page, new RegExp(`^Show ${count} exercise`)).click();
  await expect(cards(page).filter({ hasNotText: "Wall" })).toHaveCount(0);
  await button(page, "Remove the filter Wall").click();

  await searchField(page).fill("anfersen stand");
  await cards(page).filter({ hasText: "Standing hamstring curl" }).click();
  await expect(page.getByRole("listitem").first()).toContainText("Stand holding the back of a chair.");
  await button(page, /Easier/).click();
  await button(sheet(page, "Hamstring set"), "Add to favourites").click();
  await expectAccessible(page);
  await button(page, "Close").click();
  await button(page, "Clear search").click();
  await button(page, "Favourites").click();
  await expect(cards(page)).toHaveText([/Hamstring set/]);

  await page.context().setOffline(false);
  await expect.poll(() => therapist.call("GET /favourite-exercises")).toEqual(["hamstring-set"]);
});

test("the keyboard alone finds and opens an exercise", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const [best, second] = await therapist.call("GET /exercises", { query: { q: "plank" } });
  const page = await openAs(therapist, "/app/library", wide);
  await expect(cards(page).first()).toBeVisible();
  await searchField(page).pressSequentially("plank");
  await page.keyboard.press("Enter");
  await expect(sheet(page, best.title)).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(searchField(page)).toBeFocused();
  for (const key of ["ArrowDown", "ArrowRight", "Enter"]) await page.keyboard.press(key);
  await expect(sheet(page, second.title)).toBeVisible();
});

test("a search with no hit leads to an own exercise, which is edited and deleted", async ({
  server,
  openAs,
}) => {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  const page = await openAs(therapist, "/app/library");
  await searchField(page).fill("Xylophone");
  await button(page, "Create “Xylophone”").click();
  const form = sheet(page, "New exercise");
  await form.getByLabel("Steps").fill("1. Sit tall.\n2. Tap each bar.");
  await button(form, "Save").click();
  await expect(form.getByRole("alert")).toBeVisible();
  await button(form, "Wrist and hand").click();
  const chooser = page.waitForEvent("filechooser");
  await button(form, /^Choose/).click();
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: "photo.png", mimeType: "image/png", buffer });
  await expect(button(form, "Remove")).toBeVisible();
  await button(form, "More details").click();
  await expectAccessible(page);
  await button(form, "Save").click();
  await expect(sheet(page, "Xylophone").getByRole("listitem")).toHaveText(["1Sit tall.", "2Tap each bar."]);

  const stored = async () => (await therapist.call("GET /exercises")).find(({ practiceId }) => practiceId);
  await expect
    .poll(stored)
    .toMatchObject({ title: "Xylophone", bodyRegion: "wrist_hand", mediaType: "image" });
  const items = [{ exerciseId: (await stored()).id, sets: 1, reps: 5, perWeek: 3 }];
  const startDate = server.clock.now().toISOString().slice(0, 10);
  await therapist.call("POST /plans", {
    body: { patientId: patient.id, name: "Hand", startDate, status: "active", items },
  });

  await button(page, "Actions for Xylophone").click();
  await page.getByText("Edit", { exact: true }).click();
  await expect(page.getByText("1 patient has this in an active plan")).toBeVisible();
  await page.getByLabel("Title").fill("Xylophone taps");
  await button(page, "Save").click();
  await expect.poll(stored).toMatchObject({ title: "Xylophone taps", mediaType: "image" });

  await button(page, "Actions for Xylophone taps").click();
  await page.getByText("Delete", { exact: true }).click();
  await button(page, "Delete").click();
  await expect(page.getByText("No exercise found")).toBeVisible();
  await expect
    .poll(() => patient.call("GET /exercises"))
    .toMatchObject([{ title: "Xylophone taps", deleted: true }]);
});

test("a copy made offline keeps the original's words and demo", async ({ server, openAs }) => {
  const therapist = await server.newTherapist();
  const [original] = await therapist.call("GET /exercises", { query: { q: "glute bridge" } });
  const page = await openAs(therapist, "/app/library");
  await searchField(page).fill("glute bridge");
  await cards(page).filter({ hasText: original.title }).first().click();
  await page.context().setOffline(true);
  await button(page, "Copy and adapt").click();
  await button(page, "Save").click();
  const title = `${original.title} (copy)`;
  await expect(sheet(page, title).getByText("Waiting to sync")).toBeVisible();

  await page.context().setOffline(false);
  const { instructions, mediaPath, defaultDose } = original;
  await expect
    .poll(async () => (await therapist.call("GET /exercises")).at(-1))
    .toMatchObject({ title, instructions, mediaPath, defaultDose });
});
