import fc from "fast-check";

/** A stream of choices that depends on the seed alone. */
export function seededChoices(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 4000 });
  const below = (limit) => numbers.pop() % limit;
  return {
    below,
    chance: (percent) => below(100) < percent,
    pick: (items) => items[below(items.length || 1)],
  };
}
