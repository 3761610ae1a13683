import { once } from "node:events";
import http from "node:http";
import { setTimeout as pause } from "node:timers/promises";
import { describe, expect, it, vi } from "vitest";
import { seededRandom } from "../../sample/random";
import { people } from "../support/apiClient";
import { download, framesOf, videoWithLocation } from "../support/madeUpMedia";
import { logIdsOf, planForLogs } from "../support/planForLogs";
import { scratchFolder, scratchServer } from "../support/scratch";
import { freePort } from "../support/serverProcess";

async function practiceOnDisk() {
  const settings = { DATA_DIR: await scratchFolder(), PORT: String(await freePort()) };
  let server = await scratchServer(settings);
  const { newTherapist, newPatient } = people(server.url);
  const therapist = await newTherapist();
  return {
    server,
    therapist,
    patient: await newPatient(therapist),
    async killAndRestart() {
      await server.stop("SIGKILL");
      server = await scratchServer(settings);
    },
  };
}

/** As an outbox does: the same request again, until the server has answered it. */
async function untilAnswered(client, key, input) {
  for (;;) {
    const response = await client.request(key, input).catch(() => pause(40));
    if (!response) continue;
    expect(response.ok, response.text).toBe(true);
    return response.body;
  }
}

describe("a server that is killed or stopped", { timeout: 240_000 }, () => {
  it("loses no acknowledged write and doubles none over 50 kills under load", async () => {
    const { therapist, patient, killAndRestart } = await practiceOnDisk();
    const newLog = await planForLogs(therapist, patient);
    const random = seededRandom(1);
    const acknowledged = [];
    let isKilling = true;
    const writers = Array.from({ length: 6 }, async () => {
      while (isKilling) acknowledged.push((await untilAnswered(patient, "POST /completions", newLog())).id);
    });
    for (let kills = 0; kills < 50; kills += 1) {
      const target = acknowledged.length + random.between(1, 20);
      await vi.waitUntil(() => acknowledged.length >= target, { interval: 2, timeout: 30_000 });
      await killAndRestart();
    }
    isKilling = false;
    await Promise.all(writers);
    expect(await logIdsOf(patient)).toEqual(acknowledged.sort());
  });

  it("takes an upload whole and once, though it dies in the middle of chunks and of completing", async () => {
    const { server, therapist, killAndRestart } = await practiceOnDisk();
    const { file, frames } = await videoWithLocation({ bytes: 6_000_000 });
    const random = seededRandom(2);
    const { id } = await therapist.call("POST /media/uploads", {
      body: { contentType: "video/mp4", size: file.length },
    });
    const cutOff = async (key, input) => {
      const killed = pause(random.between(0, 40)).then(killAndRestart);
      return (await Promise.all([untilAnswered(therapist, key, { params: { id }, ...input }), killed]))[0];
    };
    for (let offset = 0; offset < file.length;) {
      const body = file.subarray(offset, offset + random.between(700_000, 1_500_000));
      ({ offset } = await cutOff("PUT /media/uploads/:id", { body, headers: { "Upload-Offset": offset } }));
    }
    const { mediaPath } = await cutOff("POST /media/uploads/:id/complete");
    expect((await framesOf(await download(server.url, mediaPath))).equals(frames)).toBe(true);
  });

  it("answers the request under way before it stops", async () => {
    const { server, therapist } = await practiceOnDisk();
    const headers = { Authorization: `Bearer ${therapist.accessToken}`, Expect: "100-continue" };
    const request = http.request(`${server.url}/patients`, { method: "POST", headers });
    await once(request, "continue");
    const exited = server.stop();
    await vi.waitFor(() => expect(fetch(`${server.url}/health`)).rejects.toThrow(), 20_000);
    const [response] = await once(request.end(JSON.stringify({ name: "Max Muster" })), "response");
    expect(response.resume().statusCode).toBe(201);
    expect(await exited).toBe(0);
  });
});
