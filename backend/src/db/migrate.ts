import { fileURLToPath } from "node:url";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

const migrationsFolder = fileURLToPath(new URL("../../../migrations", import.meta.url));
const STEP_TIMEOUT_MS = 60_000;

/** Processes that start together take turns, on a lock that ends with its connection. */
export async function migrateDatabase(
  connection: pg.ClientConfig,
  onError: (error: Error) => void,
): Promise<void> {
  const client = new pg.Client({ ...connection, query_timeout: STEP_TIMEOUT_MS });
  client.on("error", onError);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('sincewe migrations'))");
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}
