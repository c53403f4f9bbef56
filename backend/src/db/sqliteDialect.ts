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

export type RunQuery = <R>(query: Pick<CompiledQuery, "sql" | "parameters">) => QueryResult<R>;

const CACHED_STATEMENTS = 200;

/** Runs queries on `handle`, preparing each distinct statement once. */
export function cachingRunner(handle: BetterSqlite.Database): RunQuery {
  const statements = new Map<string, BetterSqlite.Statement>();
  return <R>({ sql, parameters }: Parameters<RunQuery>[0]): QueryResult<R> => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      statement = handle.prepare(sql);
      statements.set(sql, statement);
    }
    if (statement.reader) return { rows: statement.all(parameters) as R[] };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };
}

/** Kysely's own SQLite dialect prepares every query anew and opens transactions without a lock. */
export function sqliteDialect(executeQuery: DatabaseConnection["executeQuery"]): Dialect {
  const connection: DatabaseConnection = {
    executeQuery,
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
    createAdapter: () => new SqliteAdapter(),
    createDriver: () => new SharedConnectionDriver(),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
}
