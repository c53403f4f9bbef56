import { gap, type Line, type Point } from "./grid";

export function isClosed(line: Line): boolean {
  return gap(line[0]!, line.at(-1)!) === 0;
}

/** Joins lines that meet end to end. With `keepDirection` none is turned round to fit. */
export function joined(lines: Line[], { keepDirection = false } = {}): Line[] {
  const unused = new Set(lines);
  const endingAt = new Map<string, Line[]>();
  for (const line of lines) {
    for (const end of [line[0]!, line.at(-1)!]) {
      endingAt.set(`${end}`, [...(endingAt.get(`${end}`) ?? []), line]);
    }
  }

  /** Lengthens `chain` at its end. `isReversed` says that it runs against its ways' direction. */
  function extend(chain: Line, isReversed: boolean): Line {
    while (!isClosed(chain)) {
      const tip: Point = chain.at(-1)!;
      const startsHere = (line: Line): boolean => gap(line[0]!, tip) === 0;
      const next = endingAt
        .get(`${tip}`)
        ?.find((line) => unused.has(line) && (!keepDirection || startsHere(line) !== isReversed));
      if (!next) break;
      unused.delete(next);
      for (const point of (startsHere(next) ? next : next.toReversed()).slice(1)) chain.push(point);
    }
    return chain;
  }

  const chains: Line[] = [];
  for (const line of unused) {
    unused.delete(line);
    chains.push(extend(extend([...line], false).reverse(), true).reverse());
  }
  return chains;
}

/** An area's rings. Where the extract cut its outline, each loose end meets the nearest other. */
export function ringsOf(outline: Line[]): Line[] {
  const chains = joined(outline);
  const rings = chains.filter(isClosed);
  const loose = chains.filter((chain) => !isClosed(chain));
  for (let ring = loose.pop(); ring; ring = loose.pop()) {
    for (;;) {
      const tip: Point = ring.at(-1)!;
      const reach = (line: Line): number => Math.min(gap(tip, line[0]!), gap(tip, line.at(-1)!));
      loose.sort((a, b) => reach(b) - reach(a));
      const next = loose.at(-1);
      if (!next || reach(next) >= gap(tip, ring[0]!)) break;
      loose.pop();
      ring = ring.concat(reach(next) === gap(tip, next[0]!) ? next : next.toReversed());
    }
    rings.push(ring);
  }
  return rings;
}
