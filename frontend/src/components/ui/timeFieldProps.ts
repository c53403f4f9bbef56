import type { PlainTime } from "@date-record/core/time";

/** Shared by the phone's and the browser's `TimeField`. */
export interface TimeFieldProps {
  label: string;
  value: PlainTime | null;
  /** Null for a half-typed time in a browser. */
  onChange: (value: PlainTime | null) => void;
  error?: string | null;
}
