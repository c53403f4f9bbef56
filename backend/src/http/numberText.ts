import { z } from "zod";

const DECIMAL = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

/** A number that arrives as text, in a query or a form. Empty counts as left out, never as 0. */
export function numberText<S extends z.ZodType>(schema: S): z.ZodType<z.output<S>> {
  return z.preprocess((value) => {
    if (typeof value !== "string") return value;
    const text = value.trim();
    if (text === "") return undefined;
    return DECIMAL.test(text) ? Number(text) : text;
  }, schema);
}
