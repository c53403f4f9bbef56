import type { z } from "zod";

import { DESCRIPTIONS, type FieldProblem } from "./descriptions";
import { WRITABLE_FIELDS, type Fields, type WritableType } from "./fields";

export type Validation = { ok: true; fields: Fields } | { ok: false; problems: FieldProblem[] };

const editSchemas = new Map<WritableType, z.ZodObject>();

function schemaFor(type: WritableType, mode: "create" | "edit"): z.ZodObject {
  const whole: z.ZodObject = WRITABLE_FIELDS[type];
  if (mode === "create") return whole;
  if (!editSchemas.has(type)) editSchemas.set(type, whole.partial());
  return editSchemas.get(type)!;
}

function splitGroup(type: WritableType, fields: Fields): FieldProblem | null {
  const group = DESCRIPTIONS[type].together ?? [];
  const missing = group.find((field) => fields[field] === undefined);
  return missing && group.some((field) => fields[field] !== undefined)
    ? { field: missing, message: `${group.join(", ")} must be sent together.` }
    : null;
}

export function problemsIn(error: z.ZodError): FieldProblem[] {
  return error.issues.map(({ path, message }) => ({ field: path.join("."), message }));
}

/** Checks a change's fields and gives them back cleaned. Forms and the server share it. */
export function validateFields(
  type: WritableType,
  mode: "create" | "edit",
  input: unknown,
): Validation {
  const parsed = schemaFor(type, mode).safeParse(input);
  if (!parsed.success) return { ok: false, problems: problemsIn(parsed.error) };
  const problem = splitGroup(type, parsed.data) ?? DESCRIPTIONS[type].check?.(parsed.data);
  return problem ? { ok: false, problems: [problem] } : { ok: true, fields: parsed.data };
}
