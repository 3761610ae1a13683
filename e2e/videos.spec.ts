import { videoWithLocation } from "@server/__tests__/support/madeUpMedia";
import { exercises, givePlan } from "@server/__tests__/support/plans";
import { expect, expectAccessible, test, wide } from "./support/fixtures";

async function patientWithExercise(server) {
  const therapist = await server.newTherapist();
  const patient = await server.newPatient(therapist);
  const [item] = (await givePlan(server, therapist, patient.id)).items;
  return { therapist, patient, item };
}

const press = (page, name) => page.getByRole("button", { name, exact: true }).click();

test("check 7 and check 8: a 30 s video recorded offline awaits review once online, and its feedback reaches the patient", async ({
  server,
  openAs,
}) => {
  const { therapist, patient, item } = await patientWithExercise(server);
  const phone = await openAs(patient, `/app/record/${item.id}`, { permissions: ["camera", "microphone"] });
  await expect(phone.getByRole("button", { name: "Record a video" })).toBeVisible();
  await phone.context().setOffline(true);
  await press(phone, "Record a video");
  await press(phone, "Start recording");
  const desk = await openAs(therapist, "/app/videos", wide);
  await expect(phone.getByText(/^3\d of 60 seconds/)).toBeVisible({ timeout: 45_000 });
  await press(phone, "Stop recording");
  await press(phone, "Send video");
  await expect(phone.getByText("Uploads when you are back online")).toBeVisible();
  await expect(desk.getByText("No videos are waiting")).toBeVisible();

  await phone.context().setOffline(false);
  await expect(phone.getByText("Your video has arrived")).toBeVisible({ timeout: 30_000 });
  await desk.getByRole("button", { name: /Erika Beispiel.*Awaiting review/ }).click();
  await expect(desk.getByRole("heading", { name: exercises[0].title })).toBeVisible();
  await expect(desk.getByText(/2 sets × 10 reps/)).toBeVisible();
  const video = desk.locator("video");
  await expect.poll(() => video.evaluate((element) => element.videoWidth)).toBeGreaterThan(0);
  expect(await video.evaluate((element) => element.duration)).toBeGreaterThan(28);
  await expectAccessible(desk);

  await phone.goto("/app/my-videos");
  await expect(phone.getByText("Awaiting review")).toBeVisible();
  await press(desk, "Send feedback");
  await expect(desk.getByText("Please choose one.")).toBeVisible();
  await desk.getByRole("radio", { name: "4 of 5" }).click();
  await desk.getByRole("textbox", { name: "Feedback" }).fill("Slower on the way down");
  await press(desk, "Send feedback");
  await expect(desk.getByText("No videos are waiting")).toBeVisible();
  await expect(phone.getByRole("button", { name: /Reviewed.*4 of 5.*Slower on the way down/ })).toBeVisible();
});

test("a refused camera is explained, a picked video is sent, and one that cannot play offers its file", async ({
  server,
  openAs,
}) => {
  const { therapist, patient, item } = await patientWithExercise(server);
  const refuseCamera = () => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException("", "NotAllowedError"));
  };
  const phone = await openAs(patient, `/app/record/${item.id}`, {
    before: (page) => page.addInitScript(refuseCamera),
  });
  await press(phone, "Record a video");
  await expect(phone.getByText("Camera and microphone are not allowed")).toBeVisible();
  const chooser = phone.waitForEvent("filechooser");
  await press(phone, "Choose a video");
  await (
    await chooser
  ).setFiles({ name: "squat.mp4", mimeType: "video/mp4", buffer: (await videoWithLocation()).file });
  await press(phone, "Send video");
  await expect(phone.getByText("Your video has arrived")).toBeVisible();

  const [{ id }] = await therapist.call("GET /videos");
  const desk = await openAs(therapist, `/app/videos/${id}`);
  await expect(desk.getByText(/This device cannot play this video/)).toBeVisible();
  const download = desk.waitForEvent("download");
  await press(desk, "Get the file");
  expect((await download).suggestedFilename()).toBe("video.webm");
});
