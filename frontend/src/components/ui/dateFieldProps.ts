import type { PlainDate } from "@date-record/core/scalars";

/** Shared by the phone's and the browser's `DateField`. */
export interface DateFieldProps {
  label: string;
  value: PlainDate | null;
  /** Null when cleared. In a browser that includes a half-typed date, even if not `optional`. */
  onChange: (value: PlainDate | null) => void;
  /** Offers a button that clears the date. */
  optional?: boolean;
  /** The last day that the picker offers. A browser still lets a later one be typed. */
  latest?: PlainDate;
  hint?: string;
  error?: string | null;
}
