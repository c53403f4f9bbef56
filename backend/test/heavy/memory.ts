import { readFileSync, writeFileSync } from "node:fs";

import { onTestFinished } from "vitest";

import { spawnServer } from "../support/process";

export const CAP_MB = Number(process.env.CAP_MB ?? 1000);
const LOOK_EVERY_MS = 5;
/** A process's peak goes with it, so each one stops before it ends, until it has been looked at. */
const STOP_AT_EXIT = `import { isMainThread } from "node:worker_threads";
  if (isMainThread) process.on("exit", () => process.kill(process.pid, "SIGSTOP"));`;

/** Null if the process has gone meanwhile. */
function unlessGone<T>(act: () => T): T | null {
  try {
    return act();
  } catch (error) {
    if (["ENOENT", "ESRCH"].includes(error.code)) return null;
    throw error;
  }
}

const readProc = (path: string) => unlessGone(() => readFileSync(`/proc/${path}`, "utf8")) ?? "";

function treeOf(pid: number): number[] {
  const children = readProc(`${pid}/task/${pid}/children`).split(" ").filter(Boolean);
  // Between its fork and its exec a child shows its parent's memory as its own.
  const isApart = (child) => readProc(`${child}/cmdline`) !== readProc(`${pid}/cmdline`);
  return [pid, ...children.map(Number).filter(isApart).flatMap(treeOf)];
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

const megabytes = (status: string, field: string) =>
  (Number(new RegExp(`${field}:\\s+(\\d+)`).exec(status)?.[1] ?? 0) * 1024) / 1e6;

/** The most that a process has held since this was last asked, by the kernel's own mark. */
function takePeakMB(pid: number, root: number) {
  const status = readProc(`${pid}/status`);
  unlessGone(() => writeFileSync(`/proc/${pid}/clear_refs`, "5"));
  if (/^State:\s+T/m.test(status)) unlessGone(() => process.kill(pid, "SIGCONT"));
  // The files that a child maps, Node and sharp, are in memory once: the server maps them too.
  return megabytes(status, "VmHWM") - (pid === root ? 0 : megabytes(status, "RssFile"));
}

/**
 * A server that is killed, with all that it started, once their resident memory may have passed
 * the cap. Peaks between two looks are added as if they had coincided. Linux only.
 */
export async function cappedServer(settings: object) {
  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(STOP_AT_EXIT)}`;
  const server = await spawnServer({ ...settings, NODE_OPTIONS });
  const killAll = (pids: number[]) =>
    pids.forEach((pid) => unlessGone(() => process.kill(pid, "SIGKILL")));

  let [peak, shares] = [0, ""];
  function look() {
    const tree = treeOf(server.pid);
    const peaks = tree.map((pid) => Math.ceil(takePeakMB(pid, server.pid)));
    if (sum(peaks) > peak) [peak, shares] = [sum(peaks), peaks.join(" + ")];
    if (peak <= CAP_MB) return;
    clearInterval(timer);
    killAll(tree);
  }
  const timer = setInterval(look, LOOK_EVERY_MS);
  onTestFinished(() => {
    clearInterval(timer);
    if (peak > CAP_MB) throw new Error(`Killed at ${shares} MB, past the cap of ${CAP_MB} MB.`);
    killAll(treeOf(server.pid));
  });

  const residentMB = (pid) => megabytes(readProc(`${pid}/status`), "VmRSS");
  return {
    ...server,
    nowMB: () => Math.round(sum(treeOf(server.pid).map(residentMB))),
    shares: () => shares,
    peakMB: () => (look(), peak),
  };
}
