import { randomBytes } from "node:crypto";

import pg from "pg";

const LOCAL_DATABASE_URL = "postgres://postgres@127.0.0.1:5432/sincewe";
const NO_SUCH_DATABASE = "3D000";

type Row = Record<string, unknown>;

export interface TestDatabase {
  url: string;
  query(sql: string, values?: unknown[]): Promise<Row[]>;
  /** Every row of every table, as text to search. */
  dump(): Promise<string>;
  drop(): Promise<void>;
}

export function databaseUrl(): string {
  return process.env.DATABASE_URL || LOCAL_DATABASE_URL;
}

async function queryDatabase(url: string, sql: string, values?: unknown[]): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** The address of another database on the same server. */
function siblingUrl(url: string, name: string): string {
  return url.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);
}

/** Creates the database if it is missing. Rejects if PostgreSQL can't be reached. */
export async function ensureDatabase(url: string): Promise<void> {
  try {
    await queryDatabase(url, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
    const name = pg.escapeIdentifier(new pg.Client(url).database ?? "");
    await queryDatabase(siblingUrl(url, "postgres"), `create database ${name}`);
  }
}

/** An empty database beside the one that `databaseUrl` names, which is never touched. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `sincewe_test_${randomBytes(6).toString("hex")}`;
  const url = siblingUrl(databaseUrl(), name);
  await ensureDatabase(url);
  return {
    url,
    query: (sql, values) => queryDatabase(url, sql, values),
    async dump() {
      const [row] = await queryDatabase(
        url,
        "select schema_to_xml('public', false, false, '') xml",
      );
      return String(row?.xml);
    },
    async drop() {
      await queryDatabase(siblingUrl(url, "postgres"), `drop database ${name} with (force)`);
    },
  };
}
