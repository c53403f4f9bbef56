/**
 * `{ ...base, ...extra }`, for the paths that every request takes. On Node 20 a literal that opens
 * with a spread and then adds keys is 15 times slower, and slows all the code that reads it.
 */
export const merged = <Base extends object, Extra extends object>(
  base: Base,
  extra: Extra,
): Base & Extra => Object.assign({}, base, extra);
