import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { HOUR_MS } from "../clock";
import { ABANDONED_AFTER_MS, cleanUpJob } from "../jobs/cleanUp";
import { samplePractice } from "./support/apiClient";
import { databases } from "./support/databases";
import { download, framesOf, LOCATION, photoWithLocation, videoWithLocation } from "./support/madeUpMedia";
import { standInForEach } from "./support/standInForEach";

describe.each(databases)("uploads on %s", (database) => {
  const server = standInForEach({ database, settings: { STORAGE_LIMIT_GB: "0.15" } });
  const begin = (fields) => ({ body: { contentType: "video/mp4", size: 1000, ...fields } });
  const chunk = (id, offset, body) => ({ params: { id }, body, headers: { "Upload-Offset": offset } });

  it("keeps the offset itself, so create, chunk and complete can all be repeated", async () => {
    const therapist = await server.newTherapist();
    const { file, frames } = await videoWithLocation();
    const input = begin({ id: crypto.randomUUID(), size: file.length });
    const { id } = await therapist.call("POST /media/uploads", input);
    const send = async (start, end) =>
      (await therapist.call("PUT /media/uploads/:id", chunk(id, start, file.subarray(start, end)))).offset;
    const complete = ["POST /media/uploads/:id/complete", { params: { id } }];

    expect([await send(0, 5000), await send(0, 5000), await send(9000, 9500)]).toEqual([5000, 5000, 5000]);
    expect(await therapist.call("POST /media/uploads", input)).toMatchObject({ id, offset: 5000 });
    expect(await therapist.refusal(...complete)).toBe("422 upload_incomplete");
    expect(await therapist.refusal("PUT /media/uploads/:id", chunk(id, 5000, file))).toBe(
      "400 invalid_request",
    );
    const [offset] = await Promise.all([send(5000, 6000), send(5000, 8000)]);
    await send(offset, file.length);
    const [first, second] = await Promise.all([therapist.call(...complete), therapist.call(...complete)]);

    expect(second).toEqual(first);
    expect((await framesOf(await download(server.url, first.mediaPath))).equals(frames)).toBe(true);
    expect([...server.store.files.keys()]).toEqual([`media/${id}`]);
  });

  it("removes the location from videos and photos, and turns a photo upright", async () => {
    const therapist = await server.newTherapist();
    const [{ file: video }, photo] = [await videoWithLocation(), await photoWithLocation()];
    expect([video.includes(LOCATION), photo.includes(LOCATION)]).toEqual([true, true]);
    const storedVideo = await download(server.url, (await therapist.upload(video, "video/mp4")).mediaPath);
    const storedPhoto = await download(server.url, (await therapist.upload(photo, "image/jpeg")).mediaPath);
    expect([storedVideo.includes(LOCATION), storedPhoto.includes(LOCATION)]).toEqual([false, false]);
    const { width, height, exif } = await sharp(storedPhoto).metadata();
    expect({ width, height, exif }).toEqual({ width: 40, height: 60, exif: undefined });
  });

  it("refuses what is too long, too large, or not what it claims", async () => {
    const therapist = await server.newTherapist();
    const refusal = (fields) => therapist.refusal("POST /media/uploads", begin(fields));
    expect(await refusal({ durationSec: 61 })).toBe("422 video_too_long");
    expect(await refusal({ size: 100_000_001 })).toBe("422 file_too_large");
    expect(await refusal({ contentType: "text/html" })).toBe("422 unsupported_media");

    await therapist.upload((await videoWithLocation({ seconds: 60.03 })).file, "video/mp4");
    const long = (await videoWithLocation({ seconds: 61 })).file;
    await expect(therapist.upload(long, "video/mp4", { durationSec: 5 })).rejects.toThrow("video_too_long");
    const drawing = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
    for (const [bytes, type] of [
      [drawing, "image/png"],
      [long, "image/jpeg"],
      [await photoWithLocation(), "video/mp4"],
    ]) {
      await expect(therapist.upload(bytes, type)).rejects.toThrow("unsupported_media");
    }
    expect(server.store.files.size).toBe(1);

    await therapist.call("POST /media/uploads", begin({ size: 100_000_000 }));
    expect(await refusal({ size: 100_000_000 })).toBe("422 storage_full");
  });

  it("serves a file, in ranges too, only through a link that is signed, fresh and still signed in", async () => {
    const therapist = await server.newTherapist();
    const { id, mediaPath } = await therapist.upload(await photoWithLocation(), "image/jpeg");
    const other = await therapist.upload(await photoWithLocation(), "image/jpeg");
    const get = (path, headers) => fetch(server.url + path, { headers });
    const whole = await download(server.url, mediaPath);

    const part = await get(mediaPath, { Range: "bytes=10-19" });
    expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([206, whole.subarray(10, 20)]);
    expect((await get(mediaPath, { Range: "bytes=999999-" })).status).toBe(416);
    expect((await get(`/media/files/${id}`)).status).toBe(404);
    expect((await get(mediaPath.replace(id, other.id))).status).toBe(404);
    server.clock.advance(2 * HOUR_MS);
    expect((await get(mediaPath)).status).toBe(403);
    server.clock.advance(-2 * HOUR_MS);
    await therapist.call("POST /auth/logout", { body: { refreshToken: therapist.refreshToken } });
    expect((await get(mediaPath)).status).toBe(401);
  });

  it("cleans up abandoned uploads, unused files and strays, and keeps what is in use", async () => {
    const therapist = await server.newTherapist();
    const logo = await therapist.upload(await photoWithLocation(), "image/jpeg");
    await therapist.call("PUT /practice", { body: { ...samplePractice, logoPath: logo.mediaPath } });
    await therapist.upload(await photoWithLocation(), "image/jpeg");
    const { id } = await therapist.call("POST /media/uploads", begin());
    await therapist.call("PUT /media/uploads/:id", chunk(id, 0, Buffer.alloc(10)));
    await server.store.put("media/stray", Buffer.alloc(1));

    await cleanUpJob.run(server.platform);
    expect(server.store.files.size).toBe(3);
    server.clock.advance(ABANDONED_AFTER_MS + 1);
    await cleanUpJob.run(server.platform);
    expect([...server.store.files.keys()]).toEqual([`media/${logo.id}`]);
  });
});
