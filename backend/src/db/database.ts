import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

import { FailureError } from "../FailureError";
import { faultOf } from "../fault";
import { migrateDatabase } from "./migrate";

const TIMEOUT_MS = 5000;

export interface Database {
  /** Rejects with `FailureError("unavailable")` when PostgreSQL can't answer. */
  run<T>(query: (db: NodePgDatabase) => PromiseLike<T>): Promise<T>;
  isUp(): Promise<boolean>;
  close(): Promise<void>;
}

/**
 * Connects and migrates on first use, and again after any fault: the database that comes back may
 * be an older copy or an empty one.
 */
export function openDatabase(connectionString: string, logger: Logger): Database {
  const connection = { connectionString, connectionTimeoutMillis: TIMEOUT_MS };
  const pool = new pg.Pool({ ...connection, query_timeout: TIMEOUT_MS });
  const db = drizzle(pool);
  let migrated: Promise<void> | undefined;
  let down = false;

  function noteFault(error: unknown): void {
    if (!down) logger.error({ fault: faultOf(error) }, "The database is unavailable");
    down = true;
  }
  pool.on("error", noteFault);

  async function run<T>(query: (db: NodePgDatabase) => PromiseLike<T>): Promise<T> {
    try {
      await (migrated ??= migrateDatabase(connection, noteFault));
      const result = await query(db);
      if (down) logger.info("The database is back");
      down = false;
      return result;
    } catch (error) {
      migrated = undefined;
      noteFault(error);
      throw new FailureError("unavailable", { cause: error });
    }
  }

  return {
    run,
    isUp: () =>
      run((db) => db.execute("select 1")).then(
        () => true,
        () => false,
      ),
    close: () => pool.end(),
  };
}
