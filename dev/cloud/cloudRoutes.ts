import { type ErrorRequestHandler, raw, type Request, Router } from "express";

import { CloudError, type CloudStore, type Space } from "@/services/CloudStore";

import type { MemoryCloud } from "./MemoryCloud";

/** Serves a `MemoryCloud` to `createHttpCloud`, so that separate phones meet in it. */
export function cloudRoutes(cloud: MemoryCloud): Router {
  const storeOf = ({ query }: Request): CloudStore => cloud.storeFor(query.account as string);
  const addressOf = ({ query }: Request): string => query.address as string;
  const spaceOf = (request: Request): Space =>
    addressOf(request) ? { address: addressOf(request) } : "private";

  const routes = Router()
    .get("/items", async (request, response) => {
      response.json(await storeOf(request).list(spaceOf(request)));
    })
    .get("/items/:name", async (request, response) => {
      const bytes = await storeOf(request).get(spaceOf(request), request.params.name);
      response.status(bytes ? 200 : 204).end(bytes);
    })
    .put("/items/:name", raw({ type: () => true, limit: "50mb" }), async (request, response) => {
      const bytes = (request.body as Buffer | undefined) ?? new Uint8Array();
      response.json(await storeOf(request).put(spaceOf(request), request.params.name, bytes));
    })
    .delete("/items/:name", async (request, response) => {
      await storeOf(request).remove(spaceOf(request), request.params.name);
      response.end();
    })
    .post("/spaces", async (request, response) => {
      response.json(await storeOf(request).createSpace());
    })
    .put("/spaces", async (request, response) => {
      await storeOf(request).openSpace(addressOf(request));
      response.end();
    })
    .post("/addresses", async (request, response) => {
      response.json(await storeOf(request).reserveAddress());
    })
    .delete("/spaces", async (request, response) => {
      await storeOf(request).closeSpace(addressOf(request));
      response.end();
    })
    .get("/changes", (request, response) => {
      response.type("text/event-stream").flushHeaders();
      response.on(
        "close",
        storeOf(request).onChange(() => response.write("data: changed\n\n")),
      );
    })
    .use(answerGone);

  return Router().use("/dev/cloud", routes);
}

const answerGone: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof CloudError) response.sendStatus(410);
  else next(error);
};
