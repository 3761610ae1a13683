import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { isBuiltin } from "node:module";
import { expect, it } from "vitest";
import { dependencies } from "../../../package.json";
import { packages } from "../../../package-lock.json";

it("depends on exactly the packages that the built server loads, and on no phone tooling", () => {
  const code = ["dist/cli.js", "dist/demoPainter.js"].map((file) => readFileSync(file, "utf8")).join();
  const loaded = [...code.matchAll(/\b(?:require|import)\("((?:@[^/"]+\/)?[^/"]+)/g)].map(([, name]) => name);
  expect([...new Set(loaded.filter((name) => !isBuiltin(name)))].sort()).toEqual(
    Object.keys(dependencies).sort(),
  );

  const installed = Object.keys(packages).filter(
    (name) => !packages[name].dev && !packages[name].devOptional,
  );
  expect(installed).toContain("node_modules/express");
  expect(installed.filter((name) => /expo\b|react|metro|babel/.test(name))).toEqual([]);
});

it("packs the command, the browser app and the files for operators, and no source or data", () => {
  const listing = execFileSync("npm", ["pack", "--dry-run", "--json", "--ignore-scripts"], {
    encoding: "utf8",
  });
  const files = JSON.parse(listing)[0].files.map(({ path }) => path);
  const needed = [
    "dist/cli.js",
    "dist/demoPainter.js",
    "dist/web/index.html",
    "dist/web/sw.js",
    "ops/Caddyfile",
  ];
  expect(files).toEqual(expect.arrayContaining(needed));
  expect(files.filter((file) => file.endsWith(".ttf")).length).toBeGreaterThanOrEqual(3);
  // npm always packs `main`, which is Expo's entry.
  expect(files.filter((file) => /^(client|server|data|dist\/phones)\//.test(file))).toEqual([
    "client/index.ts",
  ]);
});
