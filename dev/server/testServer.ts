import { pino } from "pino";

import { readConfig } from "@sincewe/backend/config";
import type { PushSender } from "@sincewe/backend/push/PushSender";
import { type RunningServer, startServer } from "@sincewe/backend/server";
import type { Push } from "@sincewe/protocol/push";

import { createTestDatabase, type TestDatabase } from "./database";
import { type DatabaseProxy, startDatabaseProxy } from "./databaseProxy";

/** Settings for a server whose callers all share one address. */
export const NO_LIMITS = {
  WRONG_CODES_PER_10_MINUTES: "1000000",
  INVITES_PER_HOUR: "1000000",
  SUPPORT_MESSAGES_PER_HOUR: "1000000",
  PUSHES_PER_MINUTE: "1000000",
  PUSHES_TO_ONE_PHONE_PER_MINUTE: "1000000",
};

export interface TestServer extends RunningServer {
  database: TestDatabase;
  databaseLink: Pick<DatabaseProxy, "cut" | "mend">;
  /** Stands still until a test sets `time`. */
  clock: { time: number };
  logLines: string[];
  pushes: Push[];
  pushSender: PushSender;
}

/** The real server on a free port and a database of its own, which `close` drops. */
export async function startTestServer(
  settings: Record<string, string> = NO_LIMITS,
): Promise<TestServer> {
  const database = await createTestDatabase();
  const databaseLink = await startDatabaseProxy(database.url);
  const clock = { time: Date.now(), now: () => clock.time };
  const logLines: string[] = [];
  const pushes: Push[] = [];
  const pushSender: PushSender = {
    async send(push) {
      pushes.push(push);
      return "sent";
    },
  };
  const server = await startServer({
    config: readConfig({
      DATABASE_URL: databaseLink.url,
      PORT: "0",
      BIND_ADDRESS: "127.0.0.1",
      ...settings,
    }),
    clock,
    logger: pino({ level: "debug", base: null }, { write: (line) => logLines.push(line) }),
    pushSender,
  });

  async function close(): Promise<void> {
    await server.close();
    await databaseLink.close();
    await database.drop();
  }

  return { ...server, database, databaseLink, clock, logLines, pushes, pushSender, close };
}
