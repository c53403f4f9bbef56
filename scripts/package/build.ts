import { readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { progressPrinter } from "@date-record/backend/progress";
import { build } from "esbuild";

import manifest from "../../package.json";
import { ROOT } from "../run";
import { APP_TILES } from "../tiles/folders";
import { buildWorldIfMissing } from "../tiles/world";
import { exportWebIfStale } from "../webExport";
import { copyWebWithWorldOnly } from "./web";

const DIST = join(ROOT, "dist");
const BACKEND = join(ROOT, "backend/src");

/** Bundled CommonJS packages still call `require` for Node's own modules. */
const REQUIRE_IN_ESM = `import { createRequire as requireFrom } from "node:module";
const require = requireFrom(import.meta.url);`;

/** Scripts that the backend starts by address, which no import leads the bundler to. */
function workerScripts(): string[] {
  return readdirSync(BACKEND, { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".ts"))
    .flatMap((file) => {
      const source = readFileSync(join(BACKEND, file), "utf8");
      const addresses = source.matchAll(/new URL\("([^"]+\.[cm]?[jt]s)", import\.meta\.url\)/g);
      return [...addresses].map(([, address]) => join(BACKEND, file, "..", address!));
    });
}

await buildWorldIfMissing(APP_TILES, progressPrinter());
exportWebIfStale();

rmSync(DIST, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: [join(ROOT, "scripts/package/cli.ts"), ...workerScripts()],
  entryNames: "[name]",
  outdir: DIST,
  bundle: true,
  splitting: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // Native code and data files, which npm installs beside the package. All else is bundled.
  external: Object.keys(manifest.dependencies),
  banner: { js: REQUIRE_IN_ESM },
  logLevel: "warning",
});
writeFileSync(join(DIST, "package.json"), JSON.stringify({ type: "module" }));
copyWebWithWorldOnly(join(DIST, "web"));
