import type { ZodError } from "zod";

export type FieldErrors<Field extends string> = Partial<Record<Field, string>>;

/** The first complaint about each field, to show beside it. */
export function fieldErrors<Field extends string>(
  error: ZodError<Partial<Record<Field, unknown>>> | undefined,
): FieldErrors<Field> {
  const errors: FieldErrors<Field> = {};
  for (const { path, message } of error?.issues ?? []) errors[path[0] as Field] ??= message;
  return errors;
}
