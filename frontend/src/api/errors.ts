import type { RefusalBody, RefusalCode } from "@date-record/core/api/replies";

/** `offline`: no answer came. `server_error`: one came, but it was no verdict on the request. */
export type FailureCode = RefusalCode | "offline" | "server_error";

export class ApiError extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly refusal?: RefusalBody,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function failureCode(error: unknown): FailureCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** Words for a banner. */
export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : "Something went wrong. Please try again.";
}
