import { join } from "node:path";

import { REFUSAL_STATUS, type RefusalCode } from "@date-record/core/api/replies";
import { z } from "zod";

import manifest from "../../package.json";
import { ROOT } from "../run";
import { OPERATIONS, type Operation } from "./operations";
import { servedRoutes, type RouteSchemas } from "./servedRoutes";
import { reference, replySchemas, type Schema } from "./typeSchemas";

export const OPENAPI_FILE = join(ROOT, "docs/openapi.json");

const PATH_PARAMETER = /:(\w+)/g;
const RETRY_AFTER = { description: "Seconds to wait.", schema: { type: "integer" } };

function inputOf(schema: z.ZodType): Schema {
  const { $schema: _dialect, ...described } = z.toJSONSchema(schema, {
    io: "input",
    // A format says the same as its long pattern.
    override: ({ jsonSchema }) => void (jsonSchema.format && delete jsonSchema.pattern),
  });
  return described;
}

const asJson = (schema: Schema): object => ({ "application/json": { schema } });

const withServerTime = ({ properties, required = [] }: Schema): Schema => ({
  type: "object",
  properties: { ...properties, serverTime: { type: "string", format: "date-time" } },
  required: [...required, "serverTime"],
});

function parametersOf(url: string, query: z.ZodType | undefined): object[] {
  const inPath = [...url.matchAll(PATH_PARAMETER)].map(([, name]) => ({
    name,
    in: "path",
    required: true,
    schema: { type: "string", format: "uuid" },
  }));
  const fields: Record<string, z.ZodType> = (query as z.ZodObject | undefined)?.shape ?? {};
  const inQuery = Object.entries(fields).map(([name, field]) => ({
    name,
    in: "query",
    required: !field.safeParse(undefined).success,
    schema: inputOf(field),
  }));
  return [...inPath, ...inQuery];
}

function refusalsOf(operation: Operation, { body, querystring }: RouteSchemas): object {
  const codes = new Set<RefusalCode>(operation.refusals);
  if (!operation.isPublic) codes.add("unauthorized");
  if (body || querystring) codes.add("invalid");
  if (body) codes.add("too_large");

  const statuses = new Set([...codes].map((code) => REFUSAL_STATUS[code]));
  const responses = [...statuses].map((status) => {
    const here = [...codes].filter((code) => REFUSAL_STATUS[code] === status);
    const description = here.map((code) => `\`${code}\``).join(", ");
    const headers = here.includes("rate_limited") ? { "Retry-After": RETRY_AFTER } : undefined;
    return [status, { description, headers, content: asJson(reference("Refusal")) }];
  });
  return Object.fromEntries(responses);
}

function describe(route: string, registered: RouteSchemas, reply: Schema | undefined): object {
  const operation = OPERATIONS[route];
  if (!operation) throw new Error(`Describe ${route} in scripts/openapi/operations.ts.`);
  const success = reply
    ? { 200: { description: "Done.", content: asJson(withServerTime(reply)) } }
    : operation.success;
  if (!success) throw new Error(`Give the reply of ${route} in scripts/openapi/replies.ts.`);

  const body = operation.body ?? registered.body;
  const mediaType = operation.isMultipart ? "multipart/form-data" : "application/json";
  return {
    operationId: operation.id,
    summary: operation.summary,
    security: operation.isPublic && [],
    parameters: parametersOf(route, registered.querystring),
    requestBody: body && {
      required: !body.safeParse(undefined).success,
      content: { [mediaType]: { schema: inputOf(body) } },
    },
    responses: {
      ...success,
      ...refusalsOf(operation, { ...registered, body }),
      500: { description: "`server_error`: try again later." },
    },
  };
}

/** The API as OpenAPI 3.1, from the routes that a server registers. */
export async function openApiDocument(): Promise<object> {
  const routes = await servedRoutes();
  const gone = Object.keys(OPERATIONS).find((route) => !routes.has(route));
  if (gone) throw new Error(`${gone} is described, but the server has no such route.`);

  const { replies, named } = replySchemas();
  const paths: Record<string, Record<string, object>> = {};
  for (const [route, registered] of [...routes].sort(([a], [b]) => (a < b ? -1 : 1))) {
    const [method, url] = route.replace(PATH_PARAMETER, "{$1}").split(" ") as [string, string];
    (paths[url] ??= {})[method.toLowerCase()] = describe(route, registered, replies[route]);
  }
  return {
    openapi: "3.1.0",
    info: {
      title: "Couple Date Record",
      version: manifest.version,
      description: "Made by `npm run openapi`. The rules that it cannot hold are in api.md.",
    },
    servers: [{ url: "http://127.0.0.1:8080" }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: "http", scheme: "bearer" } },
      schemas: { Refusal: withServerTime(replies.refusal!), ...named },
    },
  };
}
