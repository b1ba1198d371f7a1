import { pino } from "pino";

import { UUID } from "@sincewe/protocol/formats";

import { ConfigError, readConfig } from "../config";
import { openDatabase } from "../db/database";
import { FailureError } from "../FailureError";
import { printMessage } from "./printMessage";
import { SupportInbox } from "./SupportInbox";

const USAGE = `To list support messages:  npm run support -w backend
To delete some:            npm run support -w backend -- delete ID...`;

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function operate(inbox: SupportInbox, [command = "list", ...ids]: string[]): Promise<void> {
  if (command === "list" && ids.length === 0) {
    console.log((await inbox.list()).map(printMessage).join("\n\n") || "No messages.");
  } else if (command === "delete" && ids.length > 0 && ids.every((id) => UUID.test(id))) {
    for (const id of ids) {
      if (await inbox.delete(id)) console.log(`Deleted ${id}.`);
      else fail(`No message has the id ${id}.`);
    }
  } else {
    fail(USAGE);
  }
}

try {
  const database = openDatabase(readConfig(process.env).DATABASE_URL, pino({ enabled: false }));
  const inbox = new SupportInbox(database, Date);
  await operate(inbox, process.argv.slice(2)).finally(() => database.close());
} catch (error) {
  if (error instanceof ConfigError) fail(error.message);
  else if (error instanceof FailureError) fail("The database doesn't answer. Check DATABASE_URL.");
  else throw error;
}
