import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs the route that matched, never the address asked for, which may hold a code. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.once("finish", () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const entry = {
        route,
        status: response.statusCode,
        ms: Math.round(performance.now() - start),
      };
      logger[request.method === "POST" ? "info" : "debug"](entry, "Answered");
    });
    next();
  };
}
