import type { FastifyServerOptions } from "fastify";

import type { Config } from "../config";

/** Addresses carry positions and database errors quote rows, so neither is ever written whole. */
export function loggerOptions(config: Config): FastifyServerOptions["logger"] {
  return {
    level: "warn",
    stream: config.log,
    serializers: {
      req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
      err: ({ name, message, code, stack }) => ({ type: name, message, code, stack: stack ?? "" }),
    },
  };
}
