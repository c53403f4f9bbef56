import { readFileSync } from "node:fs";

import { onTestFinished } from "vitest";

const SAMPLE_EVERY_MS = 5;

/** Empty once the process has gone. */
function readProc(path: string) {
  try {
    return readFileSync(`/proc/${path}`, "utf8");
  } catch {
    return "";
  }
}

function treeOf(pid: number): number[] {
  const children = readProc(`${pid}/task/${pid}/children`).split(" ").filter(Boolean);
  return [pid, ...children.map(Number).flatMap(treeOf)];
}

const statusMB = (pid: number, field: string) =>
  (Number(new RegExp(`${field}:\\s+(\\d+)`).exec(readProc(`${pid}/status`))?.[1] ?? 0) * 1024) /
  1e6;

/** Resident memory of a process and all that it starts, on Linux. Shared pages count in each. */
export function watchMemory(root: number) {
  let peak = 0;
  const now = () => treeOf(root).reduce((sum, pid) => sum + statusMB(pid, "VmRSS"), 0);
  function sample() {
    const tree = treeOf(root);
    // The kernel's own high-water marks catch what falls between two samples.
    peak = Math.max(peak, now(), ...tree.map((pid) => statusMB(pid, "VmHWM")));
  }
  const timer = setInterval(sample, SAMPLE_EVERY_MS);
  onTestFinished(() => clearInterval(timer));
  return { nowMB: () => Math.round(now()), peakMB: () => (sample(), Math.round(peak)) };
}
