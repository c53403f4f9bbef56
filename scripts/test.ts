import { progressPrinter } from "@date-record/backend/progress";

import { findChromium } from "./chromium";
import { FRONTEND, runTool } from "./run";
import { APP_TILES } from "./tiles/folders";
import { buildWorldIfMissing } from "./tiles/world";
import { exportWebIfStale } from "./webExport";

interface Suite {
  name: string;
  run(): boolean;
  /** Set when this machine lacks something that the suite needs. */
  missing?: string | false;
}

const SUITES: Suite[] = [
  {
    name: "rules, store, builds and backend on SQLite",
    run: () => runTool("vitest", ["run"], { env: { TEST_DATABASE_URL: undefined } }),
  },
  {
    name: "backend on PostgreSQL",
    run: () => runTool("vitest", ["run", "--project", "backend"]),
    missing:
      !process.env.TEST_DATABASE_URL &&
      "Set TEST_DATABASE_URL to a PostgreSQL server that the tests may fill.",
  },
  {
    name: "screens under the iOS and Android presets",
    run: () => runTool("jest", [], { cwd: FRONTEND }),
  },
  {
    name: "the app in Chromium",
    run: () => runTool("@playwright/test", ["test", "--config", "e2e"]),
    missing:
      !findChromium() &&
      "Install Chromium (on Debian: apt-get install chromium), or set CHROMIUM_PATH to Chrome.",
  },
];

await buildWorldIfMissing(APP_TILES, progressPrinter());
exportWebIfStale();

const outcomes = SUITES.map(({ name, run, missing }) => {
  if (missing) return { isFine: !process.env.CI, line: `left out: ${name}. ${missing}` };
  console.log(`\n== ${name} ==`);
  const isFine = run();
  return { isFine, line: `${isFine ? "passed" : "FAILED"}: ${name}` };
});

console.log(`\n${outcomes.map(({ line }) => line).join("\n")}`);
process.exitCode = outcomes.every(({ isFine }) => isFine) ? 0 : 1;
