import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const folder = (name: string) => fileURLToPath(new URL(`./${name}`, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      "@": folder("client"),
      "@shared": folder("shared"),
      "@server": folder("server"),
      "@catalogue": folder("catalogue"),
    },
  },
  test: {
    include: ["{client,shared,server,catalogue}/**/*.test.ts"],
    exclude: ["**/*.native.test.*"],
    testTimeout: 60_000,
    hookTimeout: 30_000,
  },
});
