import type { RefusalBody, RefusalCode } from "@date-record/core/api/replies";
import { describeIssues } from "@date-record/core/scalars";
import type { z } from "zod";

/** Thrown to answer a request with a 4xx. Its message is shown to the caller. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(code: RefusalCode, message: string, details?: Pick<RefusalBody, "distanceM">) {
    super(message);
    this.body = { code, message, ...details };
  }
}

export class RateLimited extends Refusal {
  constructor(
    limit: string,
    readonly retryAfterSeconds: number,
  ) {
    super("rate_limited", `Too many ${limit}. Try again in ${retryAfterSeconds} s.`);
  }
}

/** One wording for unknown, deleted and not yours to see, so that none can be told apart. */
export const notFound = (): Refusal => new Refusal("not_found", "There is nothing here.");

export const notPaired = (): Refusal =>
  new Refusal("not_paired", "You are not paired with this partner.");

export const notSignedIn = (): Refusal => new Refusal("unauthorized", "Sign in to continue.");

export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal("invalid", describeIssues(parsed.error));
  return parsed.data;
}
