import { pino } from "pino";
import { afterEach, beforeEach, expect, onTestFinished, test } from "vitest";

import { openDatabase } from "./database";
import { invites, supportMessages } from "./schema";
import { createTestDatabase, ensureDatabase } from "../../../dev/server/database";
import { startDatabaseProxy } from "../../../dev/server/databaseProxy";
import journal from "../../../migrations/meta/_journal.json";

let postgres;

beforeEach(async () => {
  postgres = await createTestDatabase();
});
afterEach(() => postgres.drop());

function open(url = postgres.url) {
  const database = openDatabase(url, pino({ enabled: false }));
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

test("a query that is cut off, or never answered, fails as unavailable", async () => {
  const link = await startDatabaseProxy(postgres.url);
  onTestFinished(() => link.close());
  const database = open(link.url);
  const hang = () => database.run((db) => db.execute("select pg_sleep(60)"));
  await readAll(database);

  setTimeout(link.cut, 50);
  await expect(hang()).rejects.toMatchObject({ failure: "unavailable" });
  link.mend();
  await expect(hang()).rejects.toMatchObject({ failure: "unavailable" });
  expect(await database.isUp()).toBe(true);
});
