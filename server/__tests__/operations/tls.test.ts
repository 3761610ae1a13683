import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import https from "node:https";
import path from "node:path";
import { io } from "socket.io-client";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { readConfig } from "../../config";
import { PASSWORD, people } from "../support/apiClient";
import { photoWithLocation } from "../support/madeUpMedia";
import { scratchFolder, scratchServer } from "../support/scratch";
import { freePort, runCommand } from "../support/serverProcess";

const overTls = (url, options, body) =>
  once(https.request(url, options).end(body), "response").then(([response]) => response.resume());

describe("settings", () => {
  const bucket = { S3_REGION: "eu", S3_ACCESS_KEY: "a", S3_SECRET_KEY: "b", SECRET: "s".repeat(32) };

  it.each([
    [{ DATABASE_URL: "postgres://db.example.org/a" }, "sslmode=verify-full"],
    [{ DATABASE_URL: "postgres://db.example.org/a?sslmode=disable" }, "sslmode=verify-full"],
    [{ DATABASE_URL: "postgres://localhost/a?host=db.example.org" }, "sslmode=verify-full"],
    [{ ...bucket, S3_URL: "http://store.example.org/a" }, "https://"],
    [{ SENTRY_DSN: "https://key@o1.ingest.us.sentry.io/1" }, "EU region"],
    [{ SENTRY_DSN: "https://key@o1.ingest.sentry.io/1" }, "EU region"],
    [{ PORT: "eighty" }, "PORT"],
  ])("refuses %o", (settings, advice) => {
    expect(() => readConfig(settings)).toThrow(advice);
  });

  it.each([
    { DATABASE_URL: "postgres://db.example.org/a?sslmode=verify-full" },
    { DATABASE_URL: "postgres://localhost/a?host=/var/run/postgresql" },
    { ...bucket, S3_URL: "https://store.example.org/a" },
    { SENTRY_DSN: "https://key@o1.ingest.de.sentry.io/1" },
    { SENTRY_DSN: "https://key@sentry.example.org/1" },
  ])("accepts %o", (settings) => {
    expect(readConfig(settings)).toMatchObject({ ...settings, HOST: "127.0.0.1" });
  });
});

it("refuses to start off loopback without TLS", async () => {
  const { code, output } = await runCommand([], { HOST: "0.0.0.0", DATA_DIR: await scratchFolder() });
  expect([code, output]).toEqual([1, expect.stringContaining("needs TLS")]);
});

it("serves HTTPS with a certificate, under a strict content policy and with no CORS", async () => {
  const DATA_DIR = await scratchFolder();
  const [TLS_CERT, TLS_KEY] = ["cert.pem", "key.pem"].map((name) => path.join(DATA_DIR, name));
  const selfSigned = "req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1";
  execFileSync("openssl", [...selfSigned.split(" "), "-out", TLS_CERT, "-keyout", TLS_KEY], {
    stdio: "ignore",
  });
  const { url } = await scratchServer({ DATA_DIR, TLS_CERT, TLS_KEY });

  const { headers } = await overTls(`${url}/health`, {
    ca: readFileSync(TLS_CERT),
    headers: { Origin: "https://example.org" },
  });
  expect(headers["strict-transport-security"]).toMatch(/^max-age=\d{8}/);
  expect(headers["content-security-policy"]).toMatch(/^default-src 'self';/);
  expect(headers["content-security-policy"]).not.toMatch(/script-src|\*/);
  expect(headers["access-control-allow-origin"]).toBeUndefined();
});

it.runIf(process.platform !== "win32")("keeps its files from everyone but their owner", async () => {
  const DATA_DIR = path.join(await scratchFolder(), "data");
  const { url } = await scratchServer({ DATA_DIR });
  const { id } = await (await people(url).newTherapist()).upload(await photoWithLocation(), "image/jpeg");
  const names = ["", ...readdirSync(DATA_DIR, { recursive: true })];
  expect(names).toEqual(expect.arrayContaining(["secret", "practice.sqlite-wal", `media/${id}`]));
  const modeOf = (name) => statSync(path.join(DATA_DIR, name), { throwIfNoEntry: false })?.mode;
  expect(names.filter((name) => modeOf(name) & 0o077)).toEqual([]);
});

it.runIf(process.env.CADDY_PATH)(
  "works behind ops/Caddyfile, with WebSockets and a secure cookie",
  async () => {
    const folder = await scratchFolder();
    const server = await scratchServer({ DATA_DIR: path.join(folder, "data"), TLS_PROXIES: "1" });
    const { email, accessToken } = await people(server.url).newTherapist();
    const origin = `https://127.0.0.1:${await freePort()}`;
    // These options keep Caddy on loopback, with a certificate of its own making that nothing else trusts.
    const options = [
      "admin off",
      "local_certs",
      "skip_install_trust",
      "auto_https disable_redirects",
      "default_bind 127.0.0.1",
    ];
    writeFileSync(
      path.join(folder, "Caddyfile"),
      `{\n${options.join("\n")}\n}\nimport "${path.resolve("ops/Caddyfile")}"\n`,
    );
    const env = {
      HOME: folder,
      XDG_DATA_HOME: folder,
      PRACTICE_HOST: origin,
      PRACTICE_UPSTREAM: new URL(server.url).host,
    };
    const caddy = spawn(process.env.CADDY_PATH, ["run"], { cwd: folder, env, stdio: "ignore" });
    onTestFinished(() => void caddy.kill("SIGKILL"));

    const ca = await vi.waitFor(async () => {
      const root = readFileSync(path.join(folder, "caddy/pki/authorities/local/root.crt"));
      await overTls(`${origin}/health`, { ca: root });
      return root;
    }, 30_000);
    const login = { ca, method: "POST", headers: { "X-Token-Transport": "cookie" } };
    const { headers } = await overTls(
      `${origin}/auth/login`,
      login,
      JSON.stringify({ email, password: PASSWORD }),
    );
    expect(headers["set-cookie"][0]).toContain("; Secure");
    const socket = io(origin, { ca, transports: ["websocket"], auth: { token: accessToken } });
    onTestFinished(() => void socket.close());
    await vi.waitFor(() => expect(socket.connected).toBe(true), 20_000);
  },
);
