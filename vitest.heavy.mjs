import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// What `npm test` leaves out: slow checks, and the making of a fixture. See docs/reliability.md.
export default defineConfig(({ mode }) => ({
  resolve: { alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) } },
  test: {
    include: [
      mode === "fixture"
        ? "frontend/test/store/formats/generate.ts"
        : "{backend,frontend}/test/heavy/*.heavy.ts",
    ],
    testTimeout: 600_000,
    hookTimeout: 120_000,
    fileParallelism: false,
  },
}));
