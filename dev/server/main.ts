import { pino } from "pino";

import { databaseUrl, ensureDatabase } from "./database";
import { startDevServer } from "./devServer";
import { DEV_PROJECT, runExpo } from "./expo";
import { keepBetweenRuns } from "./keepBetweenRuns";

const appPort = process.env.APP_PORT || "8081";

await ensureDatabase(databaseUrl()).catch(({ message, code }: NodeJS.ErrnoException) => {
  console.warn(
    `No PostgreSQL (${message || code}): the counter runs, but invites and support need it. Start it, or set DATABASE_URL, and run this again.`,
  );
});

// Silent at first, since the server would only repeat that warning.
const logger = pino({ level: "silent", base: null });
const server = await startDevServer({
  settings: { ...process.env, DATABASE_URL: databaseUrl() },
  logger,
  onPush: ({ alert }) => console.log(alert ? "Push: a note's alert" : "Push: silent"),
}).catch((error: Error) => {
  console.error(`The server couldn't start. ${error.message}`);
  process.exit(1);
});
logger.level = process.env.LOG_LEVEL || "warn";
keepBetweenRuns(server);

const metro = runExpo(DEV_PROJECT, ["start", "--port", appPort], {
  EXPO_PUBLIC_SERVER_URL: server.url,
});
metro.stdout?.pipe(process.stdout);
metro.on("exit", (code) => void server.close().then(() => process.exit(code ?? 0)));
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => metro.kill(signal));

console.log(`
  Two phones   http://app.localhost:${appPort}/phones.html
  One phone    http://localhost:${appPort}
  Server       ${server.url}
`);
