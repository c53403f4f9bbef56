import type { RecordDescription } from "@date-record/core/records/descriptions";
import type { Fields } from "@date-record/core/records/fields";

import type { Clocks, StoredRecord } from "../journal/records";

type Versioned = Pick<StoredRecord, "fields" | "clocks">;

/** An entry's time can be spelled in several ways, and respelling it is no edit. */
function isSameValue(field: string, a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (field !== "start" && field !== "end") return false;
  const isInstant = (edge: unknown): edge is string =>
    typeof edge === "string" && edge.endsWith("Z");
  return isInstant(a) && isInstant(b) && Date.parse(a) === Date.parse(b);
}

/**
 * Lays a change over a record, field by field. A session always replaces its own earlier value:
 * a slow request looks later than it was, and would beat the same phone's next edit.
 */
export function mergeFields(
  description: RecordDescription,
  stored: Versioned,
  incoming: Fields,
  clock: Clocks[string],
): Versioned & { hasChanged: boolean } {
  const fields = structuredClone(stored.fields);
  const clocks = { ...stored.clocks };
  let hasChanged = false;

  function write(target: Fields, key: string, value: unknown, clockName: string): void {
    const previous = stored.clocks[clockName];
    if (previous && previous[0] > clock[0] && previous[1] !== clock[1]) return;
    clocks[clockName] = clock;
    if (isSameValue(key, target[key], value)) return;
    hasChanged = true;
    target[key] = value;
  }

  for (const [name, value] of Object.entries(incoming)) {
    if (description.mergedByKey?.includes(name)) {
      for (const [key, inner] of Object.entries(value as Fields)) {
        write(fields[name] as Fields, key, inner, `${name}.${key}`);
      }
    } else {
      const group = description.together?.includes(name) ? description.together[0] : undefined;
      write(fields, name, value, group ?? name);
    }
  }
  return { fields, clocks, hasChanged };
}
