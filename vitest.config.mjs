import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

const slowEnoughForSmallMachines = { testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: "core", include: ["core/test/**/*.test.ts"], ...slowEnoughForSmallMachines },
      },
      {
        test: {
          name: "backend",
          include: ["backend/test/**/*.test.ts"],
          ...slowEnoughForSmallMachines,
        },
      },
      {
        test: {
          name: "scripts",
          include: ["scripts/test/**/*.test.ts"],
          ...slowEnoughForSmallMachines,
        },
      },
      {
        resolve: { alias: { "@": fileURLToPath(new URL("frontend/src", import.meta.url)) } },
        test: {
          name: "store",
          include: ["frontend/test/store/**/*.test.ts"],
          ...slowEnoughForSmallMachines,
        },
      },
    ],
  },
});
