import type BetterSqlite from "better-sqlite3";
import {
  DummyDriver,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type QueryResult,
} from "kysely";

type Query = Pick<CompiledQuery, "sql" | "parameters">;
export type RunQuery = <R>(query: Query) => QueryResult<R>;
export type RunQuerySoon = <R>(query: Query) => QueryResult<R> | Promise<QueryResult<R>>;

const CACHED_STATEMENTS = 200;

type Prepared = (parameters: readonly unknown[]) => QueryResult<unknown>;

function prepare(handle: BetterSqlite.Database, sql: string): Prepared {
  const statement = handle.prepare(sql);
  if (!statement.reader) {
    return (parameters) => ({
      rows: [],
      numAffectedRows: BigInt(statement.run(parameters).changes),
    });
  }
  // The driver takes longer to make a row's object than SQLite takes to find the row.
  const names = statement.columns().map(({ name }) => name);
  function toObject(values: unknown): object {
    const row: Record<string, unknown> = {};
    for (let i = 0; i < names.length; i++) row[names[i]!] = (values as unknown[])[i];
    return row;
  }
  statement.raw();
  return (parameters) => ({ rows: statement.all(parameters).map(toObject) });
}

/** Runs queries on `handle`, preparing each distinct statement once. */
export function cachingRunner(handle: BetterSqlite.Database): RunQuery {
  const statements = new Map<string, Prepared>();
  return <R>({ sql, parameters }: Query): QueryResult<R> => {
    let run = statements.get(sql);
    if (!run) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statements.set(sql, (run = prepare(handle, sql)));
    }
    return run(parameters) as QueryResult<R>;
  };
}

/** Lets `statement` reach the connection without the dozen promises that Kysely puts between. */
export class DirectAdapter extends SqliteAdapter {
  constructor(readonly run: RunQuerySoon) {
    super();
  }
}

/** Kysely's own SQLite dialect prepares every query anew and opens transactions without a lock. */
export function sqliteDialect(run: RunQuerySoon): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async (query) => run(query),
    streamQuery() {
      throw new Error("Read in pages: a stream would hold the only connection.");
    },
  };
  class SharedConnectionDriver extends DummyDriver {
    override async acquireConnection(): Promise<DatabaseConnection> {
      return connection;
    }
    override async beginTransaction(): Promise<void> {
      throw new Error("Transactions go through Database.write.");
    }
  }
  return {
    createAdapter: () => new DirectAdapter(run),
    createDriver: () => new SharedConnectionDriver(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
