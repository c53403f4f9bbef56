import type { Compilable, CompiledQuery } from "kysely";

import type { Sql } from "./database";

/**
 * A query that is built once and then only bound, for the paths that every request takes:
 * building one costs more than SQLite takes to run it. `build` sees placeholders, not values.
 */
export function statement<Params extends object, Row>(
  build: (sql: Sql, params: Params) => Compilable<Row>,
): (sql: Sql, params: Params) => Promise<Row[]> {
  const placeholders = new Proxy({}, { get: (_, name) => Symbol(String(name)) }) as Params;
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();

  return async (sql, params) => {
    const { adapter } = sql.getExecutor();
    let query = byDialect.get(adapter);
    if (!query) byDialect.set(adapter, (query = build(sql, placeholders).compile()));
    const parameters = query.parameters.map((value) =>
      typeof value === "symbol" ? params[value.description as keyof Params] : value,
    );
    return (await sql.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
