import { pino } from "pino";

import { ConfigError, readConfig } from "./config";
import { faultOf } from "./fault";
import { createPushSender } from "./push/createPushSender";
import { startServer } from "./server";

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const logger = pino({ level: config.LOG_LEVEL, base: { pid: process.pid } });
  // Node would print the whole error, with whatever it quotes.
  process.on("uncaughtException", (error) => {
    logger.fatal({ fault: faultOf(error) }, "Crashed");
    process.exit(1);
  });
  const stopSignal = new Promise((stop) => process.once("SIGTERM", stop).once("SIGINT", stop));

  const pushSender = createPushSender(config, logger);
  const server = await startServer({ config, clock: Date, pushSender, logger });
  logger.info({ port: server.port }, "Listening");

  logger.info({ signal: await stopSignal }, "Stopping");
  await server.close();
}

try {
  await serve();
} catch (error) {
  if (error instanceof ConfigError) console.error(error.message);
  else if (faultOf(error).code === "EADDRINUSE") console.error("PORT is already in use.");
  else throw error;
  process.exitCode = 1;
}
