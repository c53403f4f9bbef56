import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

import { onTestFinished } from "vitest";

const MAIN = fileURLToPath(new URL("../../src/main.ts", import.meta.url));

/**
 * The server in a process of its own, as an operator runs it, until the current test ends.
 * If it does not start, this rejects with what it printed.
 */
export async function spawnServer(settings: object) {
  const env = { PATH: process.env.PATH, ...settings };
  const child = spawn(process.execPath, ["--import", "tsx", MAIN], { env });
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
