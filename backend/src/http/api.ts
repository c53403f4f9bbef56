import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

/** A Fastify instance whose routes take their request types from their zod schemas. */
export type Api = Parameters<FastifyPluginAsyncZod>[0];

/** `{}`, or no body at all. */
export const emptyBodySchema = z.object({}).nullish();
