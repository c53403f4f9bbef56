import type { Compilable, CompiledQuery } from "kysely";

import type { Sql } from "./database";
import { DirectAdapter } from "./sqliteDialect";

interface Compiled<Params, Row> {
  query: CompiledQuery<Row>;
  /** For each of the query's parameters, its placeholder's name. Null for a fixed value. */
  names: (keyof Params | null)[];
}

function compile<Params, Row>(built: Compilable<Row>): Compiled<Params, Row> {
  const query = built.compile();
  const names = query.parameters.map((value) =>
    typeof value === "symbol" ? (value.description as keyof Params) : null,
  );
  return { query, names };
}

/**
 * A query that is built once and then only bound, for the paths that every request takes:
 * building one costs more than SQLite takes to run it. `build` sees placeholders, not values.
 */
export function statement<Params extends object, Row>(
  build: (sql: Sql, params: Params) => Compilable<Row>,
): (sql: Sql, params: Params) => Promise<Row[]> {
  const placeholders = new Proxy({}, { get: (_, name) => Symbol(String(name)) }) as Params;
  const byDialect = new WeakMap<object, Compiled<Params, Row>>();

  return async (sql, params) => {
    const { adapter } = sql.getExecutor();
    let compiled = byDialect.get(adapter);
    if (!compiled) byDialect.set(adapter, (compiled = compile(build(sql, placeholders))));
    const { query, names } = compiled;
    const parameters = names.map((name, i) => (name ? params[name] : query.parameters[i]));
    const result =
      adapter instanceof DirectAdapter
        ? adapter.run<Row>({ sql: query.sql, parameters })
        : sql.executeQuery<Row>({ ...query, parameters });
    return (result instanceof Promise ? await result : result).rows;
  };
}
