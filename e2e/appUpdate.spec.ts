import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { expect, test } from "@playwright/test";
import express from "express";
import { buildServiceWorker } from "../scripts/buildServiceWorker";

test.use({ serviceWorkers: "allow" });

const chunkOf = (version) => `screen-${String(version).repeat(32)}.js`;

/** A tiny app with one lazy chunk, and the real service worker. */
async function release(version) {
  const folder = test.info().outputPath(`version-${version}`);
  await mkdir(folder, { recursive: true });
  const page = `<h1>Version ${version}</h1><script>navigator.serviceWorker.register("/app/sw.js")</script>`;
  await writeFile(path.join(folder, "index.html"), page);
  await writeFile(path.join(folder, chunkOf(version)), `screen ${version}`);
  await buildServiceWorker(folder);
  return express.static(folder);
}

test("an open tab keeps its own version's screens after an update, and the next load gets the new one", async ({
  page,
}) => {
  let files = await release(1);
  const server = express()
    .use("/app", (...call) => files(...call))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  const address = `http://127.0.0.1:${server.address().port}/app/`;
  const load = (version) =>
    page.evaluate((name) => fetch(name).then((answer) => answer.text()), chunkOf(version));
  await page.goto(address);
  await expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

  files = await release(2);
  await page.evaluate(async () => {
    const takenOver = new Promise((resolve) => (navigator.serviceWorker.oncontrollerchange = resolve));
    await (await navigator.serviceWorker.ready).update();
    await takenOver;
  });
  server.close().closeAllConnections();
  expect(await load(1)).toBe("screen 1");

  await page.reload();
  await expect(page.getByRole("heading")).toHaveText("Version 2");
  expect(await load(2)).toBe("screen 2");
  await expect.poll(() => page.evaluate(() => caches.keys())).toHaveLength(1);
});
