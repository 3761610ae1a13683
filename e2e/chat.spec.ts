import { photoWithLocation } from "@server/__tests__/support/madeUpMedia";
import { expect, test, wide } from "./support/fixtures";

async function say(page, text) {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}

const bubble = (page, text) => page.getByRole("group").filter({ hasText: text });

async function pair(server) {
  const therapist = await server.newTherapist();
  return { therapist, patient: await server.newPatient(therapist) };
}

test("check 12: a message sent in airplane mode shows pending, then sent once online", async ({
  server,
  openAs,
}) => {
  const { therapist, patient } = await pair(server);
  const phone = await openAs(patient, "/app/chat");
  const desk = await openAs(therapist, "/app/chats", wide);
  await expect(phone.getByText("No messages yet")).toBeVisible();

  await phone.context().setOffline(true);
  await say(phone, "Is <b>swelling</b> normal?");
  const question = bubble(phone, "Is <b>swelling</b> normal?");
  await expect(question).toContainText("Pending");
  await expect(phone.getByText("Offline", { exact: true })).toBeVisible();
  expect(await patient.call("GET /messages")).toEqual([]);

  await phone.context().setOffline(false);
  await expect(question).toContainText("Sent");
  await desk.getByRole("button", { name: /Erika Beispiel.*1 unread/ }).click();
  await expect(question).toContainText("Read");
  await say(desk, "A little, yes");
  await expect(bubble(phone, "A little, yes")).toBeVisible();
  await expect(bubble(desk, "A little, yes")).toContainText("Read");
  expect(await patient.call("GET /messages")).toHaveLength(2);
});

test("a picture arrives, and a file that is none fails with Retry and Discard", async ({
  server,
  openAs,
}) => {
  const { therapist, patient } = await pair(server);
  const phone = await openAs(patient, "/app/chat");
  const desk = await openAs(therapist, `/app/chats/${patient.id}`, wide);
  async function sendPicture(buffer) {
    await phone.getByRole("button", { name: "Add a picture or video" }).click();
    const chooser = phone.waitForEvent("filechooser");
    await phone.getByRole("button", { name: "Choose a picture or video" }).click();
    await (await chooser).setFiles({ name: "knee.jpg", mimeType: "image/jpeg", buffer });
    await phone.getByRole("button", { name: "Send picture" }).click();
  }

  await sendPicture(await photoWithLocation());
  for (const page of [desk, phone]) {
    await expect(page.getByRole("button", { name: "Enlarge picture" }).locator("img")).toHaveJSProperty(
      "naturalWidth",
      40,
    );
  }

  await sendPicture(Buffer.from("not a picture"));
  await expect(phone.getByText(/Not sent: The file is not a picture/)).toBeVisible();
  await expect(phone.getByRole("button", { name: "Retry" })).toBeVisible();
  await say(phone, "Did it arrive?");
  await expect(bubble(desk, "Did it arrive?")).toBeVisible();
  await phone.getByRole("button", { name: "Discard" }).click();
  await phone
    .getByRole("dialog")
    .or(phone.getByRole("alertdialog"))
    .getByRole("button", { name: "Discard" })
    .last()
    .click();
  await expect(phone.getByText(/not sent/i)).toHaveCount(0);
});

test("a long thread opens at its end, and older messages load on scrolling", async ({ server, openAs }) => {
  const { patient } = await pair(server);
  for (let index = 1; index <= 120; index += 1) {
    await patient.call("POST /messages", { body: { clientId: String(index), text: `Note ${index}.` } });
  }
  const phone = await openAs(patient, "/app/chat");
  await expect(phone.getByText("Note 120.")).toBeInViewport();
  await phone.mouse.move(200, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, -1500);
    await expect(phone.getByText("Note 1.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50], timeout: 30_000 });
  await say(phone, "And a last one");
  await expect(phone.getByText("And a last one")).toBeInViewport();
});

test("two tabs that write offline lose nothing of each other's", async ({ server, openAs }) => {
  const { patient } = await pair(server);
  const first = await openAs(patient, "/app/chat");
  const second = await first.context().newPage();
  await second.goto("/app/chat");
  await expect(second.getByText("No messages yet")).toBeVisible();

  await first.context().setOffline(true);
  await say(first, "From the first");
  await expect(bubble(second, "From the first")).toContainText("Pending");
  await say(second, "From the second");
  await expect(bubble(first, "From the second")).toContainText("Pending");
  await second.close();
  await first.context().setOffline(false);
  await expect(bubble(first, "From the second")).toContainText("Sent");
  expect(await patient.call("GET /messages")).toMatchObject([
    { text: "From the first" },
    { text: "From the second" },
  ]);
});
