import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";
import { startStandIn } from "@server/__tests__/support/standIn";

export { expect };
export const wide = { viewport: { width: 1280, height: 800 } };

// The browser itself reports each refused or offline request, which tests cause on purpose.
const networkNoise = /^Failed to load resource|^WebSocket connection to/;

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).withTags(["wcag2a", "wcag2aa", "wcag21aa"]).analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))).toEqual([]);
}

/** Fails the test on a console error, a request to another host, or an axe finding on its last screen. */
function watch(context, origin) {
  const problems = [];
  context.on("weberror", (error) => problems.push(String(error.error().stack)));
  context.on("console", (message) => {
    if (message.type() === "error" && !networkNoise.test(message.text())) problems.push(message.text());
  });
  context.on("request", (request) => {
    const url = request.url();
    if (/^http/.test(url) && !url.startsWith(origin)) problems.push(`A request to ${url}`);
  });
  return async (testInfo) => {
    if (testInfo.status === "passed") for (const page of context.pages()) await expectAccessible(page);
    expect(problems).toEqual([]);
  };
}

export async function signIn(page, { email, password }) {
  await page.getByLabel(/^E-?mail$/i).fill(email);
  await page.getByLabel(/^Passwor[dt]$/).fill(password);
  await page.getByRole("button", { name: /^(Sign in|Anmelden)$/ }).click();
  await expect(page.getByLabel(/^Passwor[dt]$/)).toHaveCount(0);
}

export const test = base.extend({
  /** For `test.use({serverOptions: {now}})`. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startStandIn(serverOptions);
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  context: async ({ context, server }, provide, testInfo) => {
    const check = watch(context, server.url);
    await provide(context);
    await check(testInfo);
  },

  /** `openAs(person, "/app/patients", {…context options, before(page)})`: a device of their own, signed in. */
  openAs: async ({ browser, server }, provide, testInfo) => {
    const opened = [];
    await provide(async (person, address = "/app/", { before, ...options } = {}) => {
      const context = await browser.newContext({ reducedMotion: "reduce", ...options });
      opened.push({ context, check: watch(context, server.url) });
      const page = await context.newPage();
      await before?.(page);
      await page.goto("/app/");
      await signIn(page, person);
      if (address !== "/app/") await page.goto(address);
      return page;
    });
    try {
      for (const { check } of opened) await check(testInfo);
    } finally {
      for (const { context } of opened) await context.close();
    }
  },
});
