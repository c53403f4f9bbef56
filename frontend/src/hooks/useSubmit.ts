import { useRef, useState } from "react";
import { ZodError } from "zod";

import { problemsIn } from "@date-record/core/records/validate";

import { messageOf } from "@/api/errors";
import { InvalidFields } from "@/store/edits";

interface Outcome {
  /** A failure that belongs to no one field. */
  error: string | null;
  fieldErrors: Readonly<Record<string, string>>;
}

export interface Submit extends Outcome {
  isBusy: boolean;
  /** Runs `task` unless one is running, and shows what it throws. True when it succeeded. */
  run(task: () => Promise<unknown>): Promise<boolean>;
  clear(): void;
}

const FINE: Outcome = { error: null, fieldErrors: {} };
/** Most saves end sooner, and redrawing their form for a spinner would only hold them up. */
const BUSY_AFTER_MS = 100;

function outcomeOf(error: unknown): Outcome {
  const problems =
    error instanceof ZodError
      ? problemsIn(error)
      : error instanceof InvalidFields && error.problems;
  if (!problems) return { ...FINE, error: messageOf(error) };
  const fieldErrors: Record<string, string> = {};
  for (const { field, message } of problems) fieldErrors[field] ??= message;
  return { ...FINE, fieldErrors };
}

/** The busy and error state of a button that saves or calls the server. */
export function useSubmit(): Submit {
  const [outcome, setOutcome] = useState(FINE);
  const [isBusy, setIsBusy] = useState(false);
  // State lags a render behind a quick second tap.
  const isRunning = useRef(false);

  async function run(task: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    const spinner = setTimeout(() => setIsBusy(true), BUSY_AFTER_MS);
    setOutcome(FINE);
    try {
      await task();
      return true;
    } catch (error) {
      setOutcome(outcomeOf(error));
      return false;
    } finally {
      clearTimeout(spinner);
      setIsBusy(false);
      isRunning.current = false;
    }
  }

  return { ...outcome, isBusy, run, clear: () => setOutcome(FINE) };
}
