import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { rm } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { build } from "esbuild";
import { onTestFinished } from "vitest";

const MAIN = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

/** The server as one file, which starts in a fifth of the time. It takes only small photos. */
export async function bundledServer() {
  // Where the packages that are left out can be found.
  const outfile = fileURLToPath(
    new URL(`../../../node_modules/.cache/server-${randomUUID()}.mjs`, import.meta.url),
  );
  onTestFinished(() => rm(outfile, { force: true }));
  await build({
    entryPoints: [MAIN],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    external: ["sharp", "better-sqlite3", "@node-rs/argon2"],
    banner: { js: 'const require = (await import("node:module")).createRequire(import.meta.url);' },
  });
  return [outfile];
}

/**
 * The server in a process of its own, as an operator runs it, until the current test ends.
 * If it does not start, this rejects with what it printed.
 */
export async function spawnServer(settings: object, nodeArgs = ["--import", "tsx", MAIN]) {
  const env = { PATH: process.env.PATH, ...settings };
  const child = spawn(process.execPath, nodeArgs, { env });
  const closed = once(child, "close");
  const kill = async () => void (child.kill("SIGKILL"), await closed);
  onTestFinished(kill);

  let output = "";
  child.stderr.on("data", (text) => (output += text));
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", (text) => {
      const address = /running at (\S+)\n/.exec((output += text))?.[1];
      if (address) resolve(address);
    });
    void closed.then(([code]) => reject(new Error(`Ended with ${code}: ${output}`)));
  });
  return { url, pid: child.pid!, kill, output: () => output };
}
