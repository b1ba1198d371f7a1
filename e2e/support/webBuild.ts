import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import express from "express";

import { DEV_PROJECT, runExpo } from "../../dev/server/expo";

/** Where the dev app is served. Unless APP_URL names a running one, it is exported once. */
export async function appUrl(): Promise<string> {
  return (process.env.APP_URL ||= await serveWebBuild(DEV_PROJECT));
}

/** Exports an Expo project, and serves it for as long as this process lives. */
export async function serveWebBuild(project: string): Promise<string> {
  const expo = runExpo(project, ["export", "--platform", "web"]);
  const [output] = await Promise.all([text(expo.stdout!), once(expo, "exit")]);
  if (expo.exitCode !== 0) throw new Error(`The web build failed.\n${output}`);

  const root = join(project, "dist");
  const server = express()
    .use(express.static(root))
    .use((_, response) => response.sendFile("index.html", { root }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://localhost:${(server.unref().address() as AddressInfo).port}`;
}
