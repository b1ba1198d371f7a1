import { once } from "node:events";
import { createServer } from "node:http";
import { inspect } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { callServer } from "./callServer";

test.each([
  ["a lost connection", "offline", (response) => response.destroy()],
  ["a proxy's 404", "unavailable", (response) => response.writeHead(404).end("<h1>Not Found</h1>")],
  ["a proxy's 502", "unavailable", (response) => response.writeHead(502).end()],
  ["a sign-in page", "unavailable", (response) => response.end("<h1>Hotel Wi-Fi</h1>")],
  [
    "a failure from a newer server",
    "unavailable",
    (response) => response.writeHead(400).end('{"failure":"new"}'),
  ],
  [
    "our server's refusal",
    "expired",
    (response) => response.writeHead(410).end('{"failure":"expired"}'),
  ],
])("%s reads as %s, in an error that quotes no request", async (_name, failure, answer) => {
  const server = createServer((_request, response) => answer(response));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close());

  const url = `http://127.0.0.1:${server.address().port}/`;
  const error = await callServer(url, "/v1/invites/look-up", { id: "marked-id" }).catch(
    (error) => error,
  );
  expect(error).toMatchObject({ name: "ServerError", failure });
  expect(inspect(error, { depth: 9 })).not.toContain("marked-id");
});
