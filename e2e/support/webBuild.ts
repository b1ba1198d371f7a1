import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

import express from "express";

import { runExpo } from "../../dev/server/expo";

const BUILD = fileURLToPath(new URL("../../dev/dist", import.meta.url));

/**
 * Where the dev app is served. Unless APP_URL names a running one, it is exported once, and served
 * for as long as this process lives.
 */
export async function appUrl(): Promise<string> {
  if (process.env.APP_URL) return process.env.APP_URL;
  await exportBuild();
  return (process.env.APP_URL = await serveBuild(BUILD));
}

async function exportBuild(): Promise<void> {
  const expo = runExpo(["export", "--platform", "web"]);
  const [output] = await Promise.all([text(expo.stdout!), once(expo, "exit")]);
  if (expo.exitCode !== 0) throw new Error(`The web build failed.\n${output}`);
}

export async function serveBuild(root: string): Promise<string> {
  const server = express()
    .use(express.static(root))
    .use((_, response) => response.sendFile("index.html", { root }))
    .listen(0, "127.0.0.1");
  await once(server, "listening");
  return `http://localhost:${(server.unref().address() as AddressInfo).port}`;
}
