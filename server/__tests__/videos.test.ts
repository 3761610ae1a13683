import { beforeEach, describe, expect, test } from "vitest";
import { databases } from "./support/databases";
import { download, framesOf, photoWithLocation, videoWithLocation } from "./support/madeUpMedia";
import { givePlan } from "./support/plans";
import { standInForEach } from "./support/standInForEach";

const clip = await videoWithLocation({ seconds: 30 });

describe.each(databases)("video review on %s", (database) => {
  const server = standInForEach({ database });
  let therapist, patient, item;
  beforeEach(async () => {
    therapist = await server.newTherapist();
    patient = await server.newPatient(therapist);
    item = (await givePlan(server, therapist, patient.id)).items[0];
  });

  const submit = (file = clip.file) => patient.upload(file, "video/mp4", { planItemId: item.id });
  const begin = (planItemId, contentType = "video/mp4") => ({ body: { contentType, size: 9, planItemId } });
  const review = (id, body) => ({ params: { id }, body });
  const notices = async (person, kind) =>
    (await person.call("GET /notifications")).filter((news) => news.kind === kind);
  const waitingCount = async () => (await therapist.call("GET /patients"))[0].waitingVideos;

  test("a finished upload awaits review with its exercise and dose, and is announced once", async () => {
    const { id } = await submit();
    await patient.call("POST /media/uploads/:id/complete", { params: { id } });

    const [video, ...others] = await therapist.call("GET /videos", { query: { status: "awaiting_review" } });
    expect(others).toEqual([]);
    expect(video).toMatchObject({
      id,
      exerciseId: item.exerciseId,
      dose: { sets: 2, reps: 10 },
      durationSec: 30,
    });
    expect((await framesOf(await download(server.url, video.storagePath))).equals(clip.frames)).toBe(true);
    expect(await notices(therapist, "video_submitted")).toMatchObject([{ subjectId: id }]);
    expect(await waitingCount()).toBe(1);
  });

  test("a review reaches the patient, and a repeat of it notifies nobody again", async () => {
    const { id } = await submit();
    const given = review(id, { rating: 4, feedback: "Slower on the way down" });
    await therapist.call("POST /videos/:id/review", given);
    await therapist.call("POST /videos/:id/review", given);
    expect(await patient.call("GET /videos")).toMatchObject([{ status: "reviewed", ...given.body }]);
    expect(await notices(patient, "video_feedback")).toHaveLength(1);
    expect(await waitingCount()).toBe(0);
    for (const rating of [0, 6, 3.5]) {
      expect(await therapist.refusal("POST /videos/:id/review", review(id, { rating }))).toBe(
        "400 invalid_request",
      );
    }
  });

  test("unfinished and refused uploads never await review", async () => {
    const { id } = await patient.call("POST /media/uploads", begin(item.id));
    await expect(submit(await photoWithLocation())).rejects.toThrow("unsupported_media");
    expect((await patient.call("GET /videos")).map(({ status }) => status).sort()).toEqual([
      "failed",
      "uploading",
    ]);
    expect([await waitingCount(), await notices(therapist, "video_submitted")]).toEqual([0, []]);
    expect(await therapist.refusal("POST /videos/:id/review", review(id, { rating: 3 }))).toBe(
      "422 upload_incomplete",
    );
  });

  test("a video is only for an exercise of one's own plan, and only its two people see it", async () => {
    const { id } = await submit();
    const [neighbour, rival] = [await server.newPatient(therapist), await server.newTherapist()];
    const draft = await givePlan(server, therapist, patient.id, { status: "draft" });
    expect(await patient.refusal("POST /media/uploads", begin(draft.items[0].id))).toBe("404 not_found");
    expect(await patient.refusal("POST /media/uploads", begin(item.id, "image/png"))).toBe(
      "422 unsupported_media",
    );
    for (const outsider of [neighbour, rival]) {
      expect(await outsider.refusal("POST /media/uploads", begin(item.id))).toBe("404 not_found");
      expect(await outsider.refusal("GET /videos/:id", { params: { id } })).toBe("404 not_found");
      expect(await outsider.call("GET /videos")).toEqual([]);
    }
    expect(await rival.refusal("POST /videos/:id/review", review(id, { rating: 1 }))).toBe("404 not_found");
  });

  test("unlinking a stranger removes their videos and messages, and keeps the therapist's", async () => {
    await submit();
    const thread = { patientId: patient.id };
    await patient.call("POST /messages", { body: { clientId: "a", text: "Who is this?" } });
    await therapist.call("POST /messages", { body: { ...thread, clientId: "a", text: "Welcome" } });
    await therapist.call("POST /patients/:id/unlink", {
      params: { id: patient.id },
      body: { samePerson: false },
    });
    expect(await therapist.call("GET /videos")).toEqual([]);
    expect(await therapist.call("GET /messages", { query: thread })).toMatchObject([{ text: "Welcome" }]);
  });
});
