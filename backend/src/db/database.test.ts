import { pino } from "pino";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";

import { createTestDatabase, ensureDatabase } from "../../../dev/server/database";
import journal from "../../../migrations/meta/_journal.json";
import { openDatabase } from "./database";
import { invites, supportMessages } from "./schema";

let postgres;

beforeEach(async () => {
  postgres = await createTestDatabase();
});
afterEach(() => postgres.drop());

function open() {
  const database = openDatabase(postgres.url, pino({ enabled: false }));
  onTestFinished(() => database.close());
  return database;
}

const readAll = (database) =>
  database.run(async (db) => [
    ...(await db.select().from(invites)),
    ...(await db.select().from(supportMessages)),
  ]);

test("servers that start together migrate once, to the schema in the code", async () => {
  expect(await Promise.all([open(), open(), open(), open()].map(readAll))).toEqual([
    [],
    [],
    [],
    [],
  ]);
  expect(await postgres.query("select * from drizzle.__drizzle_migrations")).toHaveLength(
    journal.entries.length,
  );
});

test("a database that comes back empty is migrated again", async () => {
  const database = open();
  await readAll(database);
  await postgres.drop();
  expect(await database.isUp()).toBe(false);
  await ensureDatabase(postgres.url);
  expect(await readAll(database)).toEqual([]);
});
