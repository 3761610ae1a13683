import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import path from "node:path";
import { AwsClient } from "aws4fetch";
import { io } from "socket.io-client";
import { expect, it, onTestFinished, vi } from "vitest";
import { jobs } from "../../jobs";
import { apiClient, people } from "../support/apiClient";
import { databases } from "../support/databases";
import { download, framesOf, videoWithLocation } from "../support/madeUpMedia";
import { scratchFolder, scratchPostgres, scratchServer } from "../support/scratch";
import { freePort } from "../support/serverProcess";

const keys = { S3_REGION: "eu-test", S3_ACCESS_KEY: "test-access", S3_SECRET_KEY: "test-secret" };

async function startBucket() {
  const folder = await scratchFolder();
  const credentials = [{ accessKey: keys.S3_ACCESS_KEY, secretKey: keys.S3_SECRET_KEY }];
  writeFileSync(
    path.join(folder, "s3.json"),
    JSON.stringify({ identities: [{ name: "test", credentials, actions: ["Admin"] }] }),
  );
  const flags = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    s3: true,
    "s3.config": "s3.json",
  };
  Object.assign(flags, { "s3.port.iceberg": 0, "master.volumeSizeLimitMB": 32, "volume.max": 50 });
  for (const part of ["master", "volume", "filer", "s3"]) {
    Object.assign(flags, { [`${part}.port`]: await freePort(), [`${part}.port.grpc`]: await freePort() });
  }
  const words = Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
  const weed = spawn(process.env.SEAWEEDFS_PATH, ["server", ...words], { cwd: folder, stdio: "ignore" });
  const exited = once(weed, "exit");
  onTestFinished(() => (weed.kill("SIGKILL"), exited));

  const S3_URL = `http://127.0.0.1:${flags["s3.port"]}/practice`;
  const client = new AwsClient({
    service: "s3",
    region: keys.S3_REGION,
    accessKeyId: keys.S3_ACCESS_KEY,
    secretAccessKey: keys.S3_SECRET_KEY,
    retries: 0,
  });
  await vi.waitFor(
    async () => {
      await client.fetch(S3_URL, { method: "PUT" });
      expect((await client.fetch(`${S3_URL}/ready`, { method: "PUT", body: "yes" })).status).toBe(200);
    },
    { timeout: 90_000, interval: 500 },
  );
  return { S3_URL, ...keys };
}

async function connected(url, { accessToken }) {
  const socket = io(url, { transports: ["websocket"], auth: { token: accessToken } });
  onTestFinished(() => void socket.close());
  await once(socket, "connect");
  return socket;
}

it.runIf(databases.includes("postgres") && process.env.SEAWEEDFS_PATH)(
  "two processes on PostgreSQL and S3 act as one server",
  { timeout: 180_000 },
  async () => {
    const shared = {
      ...(await startBucket()),
      DATABASE_URL: await scratchPostgres(),
      SECRET: "s".repeat(32),
    };
    const start = async () => scratchServer({ ...shared, DATA_DIR: await scratchFolder() });
    const [first, second] = await Promise.all([start(), start()]);
    const therapist = await people(first.url).newTherapist();
    const patient = await people(second.url).newPatient(therapist);
    const [therapistSocket, patientSocket] = [
      await connected(first.url, therapist),
      await connected(second.url, patient),
    ];

    // Chat crosses processes, also a message too large for one PostgreSQL notification.
    const text = "語".repeat(3900);
    const arrival = once(therapistSocket, "message:new");
    patientSocket.emit("message:send", { clientId: "first", text });
    expect((await arrival)[0].text).toBe(text);

    // An upload begun on one ends on the other.
    const { file, frames } = await videoWithLocation({ bytes: 3_000_000 });
    const elsewhere = apiClient(second.url, therapist.accessToken);
    const { id } = await therapist.call("POST /media/uploads", {
      body: { contentType: "video/mp4", size: file.length },
    });
    const chunk = (from, to) => ({
      params: { id },
      body: file.subarray(from, to),
      headers: { "Upload-Offset": from },
    });
    await therapist.call("PUT /media/uploads/:id", chunk(0, 1_000_000));
    await elsewhere.call("PUT /media/uploads/:id", chunk(1_000_000));
    const { mediaPath } = await elsewhere.call("POST /media/uploads/:id/complete", { params: { id } });
    expect((await framesOf(await download(first.url, mediaPath))).equals(frames)).toBe(true);

    // Rate limits are shared.
    const guess = { body: { email: therapist.email, password: "a guess" } };
    for (let tries = 0; tries < 10; tries += 1) await therapist.request("POST /auth/login", guess);
    expect(await elsewhere.refusal("POST /auth/login", guess)).toBe("429 rate_limited");

    // Signing out on one closes the socket on the other.
    const closed = once(therapistSocket, "disconnect");
    await elsewhere.call("POST /auth/logout", { body: { refreshToken: therapist.refreshToken } });
    await closed;

    // Each job ran once. A process finishes its jobs before it stops.
    expect(await Promise.all([first.stop(), second.stop()])).toEqual([0, 0]);
    const ran = [...`${first.output}${second.output}`.matchAll(/"job":"([\w-]+)"/g)].map(([, name]) => name);
    expect(ran.sort()).toEqual(jobs.map(({ name }) => name).sort());
  },
);
