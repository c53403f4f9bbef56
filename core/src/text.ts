import { z } from "zod";

/** Length as people's limits count it: an emoji outside the BMP is one, not two. */
export function codePointLength(text: string): number {
  let length = 0;
  for (const _ of text) length += 1;
  return length;
}

function bounded(base: z.ZodString, label: string, min: number, max: number): z.ZodString {
  const tooShort =
    min === 1 ? `${label} can't be empty.` : `${label} needs at least ${min} characters.`;
  return base
    .refine((text) => text.length <= 2 * max && codePointLength(text) <= max, {
      error: `${label} can be at most ${max} characters.`,
      abort: true,
    })
    .refine((text) => codePointLength(text) >= min, tooShort)
    .refine((text) => !text.includes("\0"), `${label} can't contain a NUL character.`)
    .meta({ minLength: min, maxLength: max });
}

const textOf = (label: string): z.ZodString => z.string(`${label} must be given as text.`);

/** Text kept exactly as typed. */
export function prose(label: string, max: number, min = 0): z.ZodString {
  return bounded(textOf(label), label, min, max);
}

/** Text that must say something; stray spaces around it are dropped. */
export function phrase(label: string, max: number): z.ZodString {
  return bounded(textOf(label).trim(), label, 1, max);
}
