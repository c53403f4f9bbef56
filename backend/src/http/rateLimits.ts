import type { FastifyInstance, FastifyRequest } from "fastify";

import { RateLimited, Refusal } from "./refusal";

const MINUTE_MS = 60_000;
/** Enough that flooding the table with other names cannot push one account's count out. */
const KEYS_REMEMBERED = 100_000;

interface Limit {
  /** What is counted, as the refusal names it. */
  what: string;
  max: number;
  minutes: number;
  /** The caller's address when left out. */
  key?: (request: FastifyRequest) => string;
}

export interface Limiter {
  /** Counts the request, and refuses it if that is one too many. */
  count(request: FastifyRequest): Promise<void>;
  /** Refuses the request if nothing is left, without counting it. */
  check(request: FastifyRequest): Promise<void>;
}

export function createLimiter(app: FastifyInstance, scale: number, limit: Limit): Limiter {
  const options = {
    max: Math.ceil(limit.max * scale),
    timeWindow: limit.minutes * MINUTE_MS,
    cache: KEYS_REMEMBERED,
    ...(limit.key && { keyGenerator: limit.key }),
  };
  const measure = app.createRateLimit(options);
  const enforce = async (request: FastifyRequest, increment: boolean): Promise<void> => {
    const state = await measure(request, { increment });
    if (state.isAllowed || !state.isExceeded) return;
    throw new RateLimited(
      `${limit.what} (${options.max} in ${limit.minutes} min)`,
      state.ttlInSeconds,
    );
  };
  return {
    count: (request) => enforce(request, true),
    check: (request) => enforce(request, false),
  };
}

export type GuessGuard = <T>(request: FastifyRequest, guess: () => Promise<T>) => Promise<T>;

/** Limits refused guesses at a secret, for each account and for each address. */
export function createGuessGuard(
  app: FastifyInstance,
  scale: number,
  what: string,
  account: (request: FastifyRequest) => string,
): GuessGuard {
  const limiters = [
    createLimiter(app, scale, { what, max: 10, minutes: 15, key: account }),
    createLimiter(app, scale, { what, max: 100, minutes: 15 }),
  ];
  // One account's guesses run in turn, or a burst would all pass the check before any counted.
  const lastGuess = new Map<string, Promise<unknown>>();

  async function judge<T>(request: FastifyRequest, guess: () => Promise<T>): Promise<T> {
    await Promise.all(limiters.map((limiter) => limiter.check(request)));
    try {
      return await guess();
    } catch (error) {
      if (error instanceof Refusal) {
        await Promise.all(limiters.map((limiter) => limiter.count(request)));
      }
      throw error;
    }
  }

  return async (request, guess) => {
    const key = account(request);
    const run = () => judge(request, guess);
    const turn = lastGuess.get(key)?.then(run, run) ?? run();
    lastGuess.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastGuess.get(key) === turn) lastGuess.delete(key);
    }
  };
}
