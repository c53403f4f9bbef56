import { defineConfig } from "vitest/config";

// Apart from `npm test`, because these installs compile SQLite three times.
export default defineConfig({
  test: { include: ["scripts/test/fullInstalls.ts"], testTimeout: 30 * 60_000 },
});
