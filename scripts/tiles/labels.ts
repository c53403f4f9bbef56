import { TILE_POINTS } from "@date-record/core/tiles";

import { between, cornersOf, gap, grown, boxAround, holds } from "./grid";
import type { Box, Line, Point } from "./grid";
import { letter, type Lettering } from "./lettering";

export interface PlacedLetter {
  outline: string;
  at: Point;
  /** In radians. */
  turn: number;
}

export interface Label {
  name: string;
  /** The font size, in points. */
  size: number;
  color: string;
  letters: PlacedLetter[];
}

type LabelStyle = Pick<Label, "size" | "color">;

// In points on the screen.
const CELL = 32;
const CLEARANCE = 3;
const REPEAT_DISTANCE = 220;
const SLIDE_STEP = 12;
// In radians.
const SHARPEST_KINK = 0.3;
const WIDEST_BEND = 0.9;
/** The least share of its length that the path under a letter must span. */
const STRAIGHTNESS = 0.93;

const angleBetween = (a: number, b: number): number =>
  Math.abs(Math.atan2(Math.sin(a - b), Math.cos(a - b)));

/** A line's length, and the point at any distance along it. */
function measure(line: Line): { length: number; pointAt(distance: number): Point } {
  let length = 0;
  const reached = line.map((point, index) => (length += gap(line[index - 1] ?? point, point)));
  return {
    length,
    pointAt(distance) {
      let end = 1;
      while (end < line.length - 1 && reached[end]! < distance) end += 1;
      const share = (distance - reached[end - 1]!) / (reached[end]! - reached[end - 1]! || 1);
      return between(line[end - 1]!, line[end]!, share);
    },
  };
}

/**
 * Places one zoom's names, first come first served. It works on the whole map and not tile by tile,
 * so a name that crosses a tile's edge is drawn on both sides.
 */
export class LabelBoard {
  readonly labels: Label[] = [];
  readonly #taken = new Map<string, { at: Point; reach: number }[]>();
  readonly #middlesOf = new Map<string, Point[]>();
  /** The length of one screen point on the map. */
  readonly #point: number;

  /** Names stay whole inside `areas`, and `clearance` points apart. */
  constructor(
    z: number,
    private readonly areas: Box[],
    private readonly clearance = CLEARANCE,
  ) {
    this.#point = 1 / (TILE_POINTS * 2 ** z);
  }

  /** Writes a level name centred on a point, if there is room. */
  placeAt(name: string, [x, y]: Point, style: LabelStyle): void {
    const { letters, width } = letter(name);
    const em = style.size * this.#point;
    this.#add({
      name,
      ...style,
      letters: letters.map(({ outline, offset }) => ({
        outline,
        at: [x + (offset - width / 2) * em, y],
        turn: 0,
      })),
    });
  }

  /** Writes a name along a line wherever it fits, from the middle outward. */
  placeAlong(name: string, line: Line, style: LabelStyle): void {
    const { length, pointAt } = measure(line);
    const em = style.size * this.#point;
    if (length < em * name.length * 0.3) return;
    const lettering = letter(name);
    const slack = (length - lettering.width * em) / 2;
    for (let slide = 0; slide <= slack; slide += SLIDE_STEP * this.#point) {
      for (const start of new Set([slack - slide, slack + slide])) {
        if (this.#isRepeat(name, pointAt(start + (lettering.width * em) / 2))) continue;
        const letters = follow(lettering, em, (distance) => pointAt(start + distance));
        if (letters) this.#add({ name, ...style, letters });
      }
    }
  }

  #isRepeat(name: string, middle: Point): boolean {
    const others = this.#middlesOf.get(name) ?? [];
    return others.some((other) => gap(other, middle) < REPEAT_DISTANCE * this.#point);
  }

  #add(label: Label): void {
    const reach = (label.size * 0.6 + this.clearance / 2) * this.#point;
    const fits = ({ at }: PlacedLetter): boolean =>
      cornersOf(grown(boxAround([at]), reach)).every((corner) =>
        this.areas.some((area) => holds(area, corner)),
      ) &&
      this.#cellsNear(at, reach).every((cell) =>
        (this.#taken.get(cell) ?? []).every((other) => gap(other.at, at) >= other.reach + reach),
      );
    if (!label.letters.every(fits)) return;

    this.labels.push(label);
    const middle = label.letters[label.letters.length >> 1]!.at;
    this.#middlesOf.set(label.name, [...(this.#middlesOf.get(label.name) ?? []), middle]);
    for (const { at } of label.letters) {
      for (const cell of this.#cellsNear(at, reach)) {
        this.#taken.set(cell, [...(this.#taken.get(cell) ?? []), { at, reach }]);
      }
    }
  }

  #cellsNear([x, y]: Point, reach: number): string[] {
    const cellOf = (at: number): number => Math.floor(at / (CELL * this.#point));
    const cells: string[] = [];
    for (let column = cellOf(x - reach); column <= cellOf(x + reach); column += 1) {
      for (let row = cellOf(y - reach); row <= cellOf(y + reach); row += 1) {
        cells.push(`${column} ${row}`);
      }
    }
    return cells;
  }
}

/** Sets letters on a path so that they read from left to right, unless it bends too much. */
function follow(
  { letters, width }: Lettering,
  em: number,
  pointAt: (distance: number) => Point,
): PlacedLetter[] | undefined {
  const runsWest = pointAt(width * em)[0] < pointAt(0)[0];
  const along = (ems: number): Point => pointAt((runsWest ? width - ems : ems) * em);
  const placed: PlacedLetter[] = [];
  for (const { outline, offset } of letters) {
    // Looking a little to each side rounds the path's corners.
    const [behind, ahead] = [along(offset - 1), along(offset + 1)];
    // A dual carriageway joins into a hairpin, where letters would pile up.
    if (gap(behind, ahead) < 2 * em * STRAIGHTNESS) return undefined;
    const turn = Math.atan2(ahead[1] - behind[1], ahead[0] - behind[0]);
    if (angleBetween(turn, placed.at(-1)?.turn ?? turn) > SHARPEST_KINK) return undefined;
    if (angleBetween(turn, placed[0]?.turn ?? turn) > WIDEST_BEND) return undefined;
    placed.push({ outline, at: between(behind, ahead, 0.5), turn });
  }
  return placed;
}
