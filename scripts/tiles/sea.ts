import { between, cornersOf, gap, holds, type Box, type Line, type Point } from "./grid";
import { isClosed, joined } from "./joining";

// OpenStreetMap has no sea, only coastlines with the water on their right:
// https://wiki.openstreetmap.org/wiki/Tag:natural=coastline

/** A coast that stops this near the edge, as a share of the region's size, is carried on to it. */
const BRIDGED_SHARE = 0.15;

/** The part of a step that lies in `box`. */
function clipStep(from: Point, to: Point, box: Box): [Point, Point] | undefined {
  let [enters, leaves] = [0, 1];
  for (const [axis, low, high] of [
    [0, box.left, box.right],
    [1, box.top, box.bottom],
  ] as const) {
    const run = to[axis] - from[axis];
    if (run === 0 && (from[axis] < low || from[axis] > high)) return undefined;
    if (run === 0) continue;
    const shares = [(low - from[axis]) / run, (high - from[axis]) / run];
    enters = Math.max(enters, Math.min(...shares));
    leaves = Math.min(leaves, Math.max(...shares));
  }
  if (enters >= leaves) return undefined;
  return [
    holds(box, from) ? from : between(from, to, enters),
    holds(box, to) ? to : between(from, to, leaves),
  ];
}

/** Each step once, since overlapping extracts repeat them. */
function stepsIn(coasts: Line[], box: Box): Line[] {
  const steps = coasts.flatMap((coast) =>
    coast.slice(1).map((point, index) => clipStep(coast[index]!, point, box)),
  );
  return [...new Map(steps.filter((step) => !!step).map((step) => [`${step}`, step])).values()];
}

/** The nearest point of the edge, and how far round it is: from 0 to 4, clockwise from the top left. */
function landfall([x, y]: Point, { left, top, right, bottom }: Box): { at: Point; round: number } {
  const [across, down] = [(x - left) / (right - left), (y - top) / (bottom - top)];
  const choices: { at: Point; round: number }[] = [
    { at: [x, top], round: across },
    { at: [right, y], round: 1 + down },
    { at: [x, bottom], round: 3 - across },
    { at: [left, y], round: 4 - down },
  ];
  return choices.sort((a, b) => gap(a.at, [x, y]) - gap(b.at, [x, y]))[0]!;
}

const runsClockwise = (ring: Line): boolean =>
  ring.reduce((sum, [x, y], at) => sum + (ring.at(at - 1)![0] - x) * (ring.at(at - 1)![1] + y), 0) >
  0;

const widthOf = (ring: Line): number =>
  ring.reduce((widest, point) => Math.max(widest, gap(point, ring[0]!)), 0);

/** The sea in `box` as rings, islands included. None if the coast is too broken to tell sea from land. */
export function seaIn(box: Box, coasts: Line[]): Line[] {
  const chains = joined(stepsIn(coasts, box), { keepDirection: true });
  const rings = chains.filter(isClosed);
  const shores = chains
    .filter((chain) => !isClosed(chain))
    .map((line) => ({ line, start: landfall(line[0]!, box), end: landfall(line.at(-1)!, box) }));

  const bridged = BRIDGED_SHARE * Math.max(box.right - box.left, box.bottom - box.top);
  const isBroken = ({ line, start, end }: (typeof shores)[number]): boolean =>
    gap(line[0]!, start.at) > bridged || gap(line.at(-1)!, end.at) > bridged;
  if (shores.some(isBroken)) return [];

  // Going round the edge, the sea must begin and end by turns.
  const turns = shores
    .flatMap(({ start, end }) => [
      { round: start.round, isStart: true },
      { round: end.round, isStart: false },
    ])
    .sort((a, b) => a.round - b.round);
  if (turns.some(({ isStart }, index) => isStart === turns.at(index - 1)!.isStart)) return [];

  if (shores.length === 0) {
    const outermost = rings.toSorted((a, b) => widthOf(b) - widthOf(a))[0];
    return outermost && !runsClockwise(outermost) ? [cornersOf(box), ...rings] : rings;
  }

  const unused = new Set(shores);
  for (const first of unused) {
    let ring: Line = [];
    for (let shore = first; unused.delete(shore);) {
      const { line, start, end } = shore;
      const ahead = (round: number): number => (round - end.round + 4) % 4;
      const next = shores.reduce((a, b) => (ahead(b.start.round) < ahead(a.start.round) ? b : a));
      const corners = [...cornersOf(box).entries()]
        .filter(([round]) => ahead(round) < ahead(next.start.round))
        .sort(([a], [b]) => ahead(a) - ahead(b))
        .map(([, corner]) => corner);
      ring = [...ring, start.at, ...line, end.at, ...corners];
      shore = next;
    }
    rings.push(ring);
  }
  return rings;
}
