import { randomBytes } from "node:crypto";

import fc from "fast-check";
import sharp from "sharp";
import { expect, test } from "vitest";

import { samplePractice } from "@server/__tests__/support/apiClient";

import { eventually, setUp } from "./setUp";

const MiB = 2 ** 20;

// Noise does not compress, and a PNG with transparency keeps every pixel on the server.
const pixels = randomBytes(1100 * 1100 * 4);
const picture = await sharp(pixels, { raw: { width: 1100, height: 1100, channels: 4 } })
  .png()
  .toBuffer();

test("a logo cut off at random points, with the app restarted too, arrives whole and once", async () => {
  const { app, line, device, server, therapist } = await setUp();
  line.down();
  await app.savePractice(samplePractice, device.pick(picture, { contentType: "image/png" }));
  expect(app.unsent().map(({ route }) => route)).toEqual(["POST /media/uploads", "PUT /practice"]);

  let running = app;
  const cuts = fc.sample(fc.integer({ min: 200_000, max: 1_400_000 }), { seed: 7, numRuns: 4 });
  for (const bytes of [1.2 * MiB, ...cuts]) {
    line.bytesLeft = Math.round(bytes);
    const broken = new Promise((resolve) => (line.onBreak = () => resolve(line.down())));
    line.up();
    await broken;
    running.kill();
    running = await device.launch();
    expect([running.unsent()[0].state, device.uploads.size]).toEqual(["waiting", 1]);
  }

  line.bytesSent = 0;
  line.loseReplyTo = /complete$/;
  line.up();
  await eventually(() => expect([running.unsent(), device.uploads.size]).toEqual([[], 0]));
  expect(line.bytesSent).toBeLessThan(picture.length - MiB / 2);
  const { logoPath } = await therapist.call("GET /practice");
  const stored = await (await fetch(server.url + logoPath)).arrayBuffer();
  expect((await sharp(stored).raw().toBuffer()).equals(pixels)).toBe(true);
  expect(await server.db.selectFrom("media").select("id").execute()).toHaveLength(1);
});

test("a file that is not what it claims fails with the reason, and discarding its write removes it", async () => {
  const { app, device } = await setUp();
  const logoPath = await app.queueUpload(
    device.pick(Buffer.from("not a picture"), { contentType: "image/png" }),
  );
  const id = await app.queueWrite("PUT /practice", { body: { ...samplePractice, logoPath } });
  await eventually(() => expect(app.unsent()[0].error.code).toBe("unsupported_media"));

  await app.discardWrite(id);
  expect([app.unsent(), device.uploads.size]).toEqual([[], 0]);
});

test("a clip over the limits is refused before anything is queued", async () => {
  const { app, device } = await setUp("patient");
  const clip = (bytes, durationSec) => device.pick(bytes, { contentType: "video/mp4", durationSec });
  await expect(app.queueUpload(clip(Buffer.alloc(10), 61))).rejects.toThrow("video_too_long");
  await expect(app.queueUpload(clip({ length: 100_000_001 }, 30))).rejects.toThrow("file_too_large");
  expect([app.allWrites(), device.uploads.size]).toEqual([[], 0]);
});
