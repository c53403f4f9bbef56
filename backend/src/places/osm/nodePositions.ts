import type { Position } from "@date-record/core/geo";

/** Positions of chosen nodes, at 24 bytes each: a Map takes five times that and stops at 16 million. */
export class NodePositions {
  #ids = new Float64Array(1024);
  #count = 0;
  #degrees = new Float64Array(0);

  want(ids: readonly number[]): void {
    if (this.#count + ids.length > this.#ids.length) {
      const larger = new Float64Array(Math.ceil((this.#count + ids.length) * 1.5));
      larger.set(this.#ids);
      this.#ids = larger;
    }
    this.#ids.set(ids, this.#count);
    this.#count += ids.length;
  }

  /** Call between the last `want` and the first `offer`. */
  stopWanting(): void {
    this.#ids.subarray(0, this.#count).sort();
    this.#degrees = new Float64Array(2 * this.#count).fill(NaN);
  }

  /** Keeps the position if that node is wanted. */
  offer(id: number, { lat, lon }: Position): void {
    const slot = this.#slotOf(id);
    if (slot !== undefined) this.#degrees.set([lat, lon], 2 * slot);
  }

  /** Breaks the line wherever the file lacks a node, as at the edge of an extract. */
  linesOf(ids: readonly number[]): Position[][] {
    const lines: Position[][] = [[]];
    for (const id of ids) {
      const slot = this.#slotOf(id) ?? -1;
      const [lat = NaN, lon = NaN] = [this.#degrees[2 * slot], this.#degrees[2 * slot + 1]];
      if (Number.isNaN(lat)) lines.push([]);
      else lines.at(-1)!.push({ lat, lon });
    }
    return lines.filter((line) => line.length > 0);
  }

  #slotOf(id: number): number | undefined {
    let [low, high] = [0, this.#count];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.#ids[middle]! < id) low = middle + 1;
      else high = middle;
    }
    return low < this.#count && this.#ids[low] === id ? low : undefined;
  }
}
