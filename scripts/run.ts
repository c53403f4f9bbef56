import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));
export const FRONTEND = join(ROOT, "frontend");

interface Options {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Runs an installed package's command with this Node, and says whether it succeeded. */
export function runTool(packageName: string, args: string[], options: Options = {}): boolean {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest) as { bin: string | Record<string, string> };
  const script = typeof bin === "string" ? bin : Object.values(bin)[0]!;
  const { status } = spawnSync(process.execPath, [join(dirname(manifest), script), ...args], {
    cwd: options.cwd ?? ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...options.env },
    stdio: "inherit",
  });
  return status === 0;
}
