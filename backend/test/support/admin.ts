import { execFile } from "node:child_process";
import { fileURLToPath } from "node:url";

const ADMIN = fileURLToPath(new URL("../../src/admin.ts", import.meta.url));

/** Runs an admin command in a process of its own, as an operator does beside the server. */
export function admin(settings: object, ...args: string[]) {
  const env = { ...process.env, DATABASE_URL: "", ...settings };
  let child;
  const ended = new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) => {
    child = execFile(
      process.execPath,
      ["--import", "tsx", ADMIN, ...args],
      { env },
      (error, stdout, stderr) => resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });
  return Object.assign(ended, { kill: () => child.kill("SIGKILL") });
}
