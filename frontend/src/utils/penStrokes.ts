const SAMPLE_SPACING = 6;

/**
 * An SVG path round a box with round corners, wandering as a hand would. The wander is a sum of
 * slow waves along the line, so one size and `phase` always give the same drawing.
 */
export function feltPenLoop(width: number, height: number, corner: number, phase: number): string {
  const inset = 2.5;
  const bend = Math.min(corner, width / 2, height / 2);
  const across = width - 2 * bend;
  const down = height - 2 * bend;
  const points: string[] = [];
  let travelled = 0;

  // Every point is a step outwards, at `angle`, from the box that the corners' centres span.
  const mark = (x: number, y: number, angle: number): void => {
    const wander =
      Math.sin(travelled / 23 + phase) * 0.9 + Math.sin(travelled / 8.5 + 2 * phase) * 0.45;
    const reach = bend - inset + wander;
    points.push(
      `${(x + reach * Math.cos(angle)).toFixed(1)} ${(y + reach * Math.sin(angle)).toFixed(1)}`,
    );
    travelled += SAMPLE_SPACING;
  };

  let x = bend;
  let y = bend;
  [across, down, across, down].forEach((length, side) => {
    const heading = (side * Math.PI) / 2;
    const outwards = heading - Math.PI / 2;
    const steps = Math.ceil(length / SAMPLE_SPACING);
    for (let step = 0; step < steps; step++) {
      mark(x, y, outwards);
      x += (Math.cos(heading) * length) / steps;
      y += (Math.sin(heading) * length) / steps;
    }
    for (let step = 0; step < 6; step++) mark(x, y, outwards + (step * Math.PI) / 12);
  });
  return `M${points.join("L")}Z`;
}
