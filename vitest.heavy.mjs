import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// Checks that are too slow for `npm test`, or need Linux: see docs/reliability.md.
export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) } },
  test: {
    include: ["{backend,frontend}/test/heavy/*.heavy.ts"],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    fileParallelism: false,
  },
});
