import type { ReportProgress } from "./places/osm/features";

/** Prints a line for each step: redrawn in place on a terminal, and at each quarter in a log. */
export function progressPrinter(out: NodeJS.WriteStream = process.stdout): ReportProgress {
  const grain = out.isTTY ? 1 : 25;
  let shown = { step: "", percent: -1 };
  return (step, done) => {
    const percent = Math.floor((done * 100) / grain) * grain;
    if (step === shown.step && percent === shown.percent) return;
    if (out.isTTY && step === shown.step) out.moveCursor(0, -1);
    out.write(`${step}: ${percent}%\n`);
    shown = { step, percent };
  };
}
