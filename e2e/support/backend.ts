import { execFile, fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const ROOT = fileURLToPath(new URL("../..", import.meta.url));

/** A backend of the test's own, on loopback, with an empty data folder. */
export async function startBackend(settings = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "date-record-e2e-"));
  const env = { ...process.env, HOST: "127.0.0.1", PORT: "0", DATA_DIR: dataDir, ...settings };
  delete env["DATABASE_URL"];
  const child = fork(fileURLToPath(new URL("backendProcess.ts", import.meta.url)), {
    cwd: ROOT,
    env,
    execArgv: ["--import", "tsx"],
    stdio: ["ignore", "pipe", "pipe", "ipc"],
  });
  let log = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (log += text));
  const exited = once(child, "exit");
  const [{ url }] = await Promise.race([
    once(child, "message"),
    exited.then(() => Promise.reject(new Error(`The backend didn't start:\n${log}`))),
  ]);

  return {
    url,
    dataDir,
    log: () => log,
    /** Sets how far the server's clock is from the real one. */
    async shiftClock(shiftMs) {
      child.send({ shiftMs });
      await once(child, "message");
    },
    admin: (...args) =>
      promisify(execFile)("npm", ["run", "-s", "admin", "--", ...args], { cwd: ROOT, env }),
    async stop() {
      child.kill("SIGKILL");
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
