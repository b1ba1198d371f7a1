import { type ChildProcess, spawn } from "node:child_process";
import { randomBytes, randomUUID } from "node:crypto";
import { once } from "node:events";
import type { IncomingMessage } from "node:http";
import { get } from "node:https";
import { type AddressInfo, createServer } from "node:net";
import { devNull } from "node:os";
import { createInterface } from "node:readline";

import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";
import { generateVAPIDKeys } from "web-push";

import { postPush } from "@/adapters/postPush";
import { MAX_PUSH_SEALED_LENGTH } from "@sincewe/protocol/push";

import { createTestDatabase, type TestDatabase } from "../../dev/server/database";
import { PushSubscriber } from "../../dev/server/PushSubscriber";
import { type ReleaseServer, spawnReleaseServer } from "../../dev/server/releaseServer";
import { createSelfSigned } from "../../dev/server/selfSigned";

interface NtfyEvent {
  event: string;
  message: string;
  encoding?: "base64";
}

const tls = createSelfSigned();
let host: string;
let ntfy: ChildProcess;
let database: TestDatabase;
let server: ReleaseServer;

async function freePort(): Promise<number> {
  const probe = createServer();
  await once(probe.listen(0, "127.0.0.1"), "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

function getFromNtfy(path: string): Promise<IncomingMessage> {
  return new Promise((resolve, reject) =>
    get(`https://${host}${path}`, { ca: tls.cert }, resolve).on("error", reject),
  );
}

/** Subscribes as ntfy's Android app does for UnifiedPush. */
async function subscribe(): Promise<{ token: string; nextPayload: () => Promise<unknown> }> {
  const topic = `up${randomBytes(6).toString("hex")}`;
  const stream = await getFromNtfy(`/${topic}/json`);
  const reader = createInterface(stream);
  onTestFinished(() => {
    reader.close();
    stream.destroy();
  });
  const lines = reader[Symbol.asyncIterator]();
  const nextEvent = async (): Promise<NtfyEvent> =>
    JSON.parse(String((await lines.next()).value)) as NtfyEvent;
  expect(await nextEvent()).toMatchObject({ event: "open" });

  const phone = new PushSubscriber();
  return {
    token: phone.tokenFor(`https://${host}/${topic}?up=1`),
    async nextPayload() {
      const { message, encoding } = await nextEvent();
      return JSON.parse(phone.open(Buffer.from(message, encoding))) as unknown;
    },
  };
}

beforeAll(async () => {
  host = `127.0.0.1:${await freePort()}`;
  const options = {
    config: devNull,
    "listen-http": "-",
    "listen-https": host,
    "key-file": tls.keyFile,
    "cert-file": tls.certFile,
    "log-level": "warn",
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  ntfy = spawn("ntfy", ["serve", ...flags], { stdio: ["ignore", "ignore", "inherit"] });
  await once(ntfy, "spawn");
  await vi.waitFor(async () => (await getFromNtfy("/v1/health")).resume(), { timeout: 20_000 });

  database = await createTestDatabase();
  server = await spawnReleaseServer({
    DATABASE_URL: database.url,
    NODE_EXTRA_CA_CERTS: tls.certFile,
    VAPID_PRIVATE_KEY: generateVAPIDKeys().privateKey,
    VAPID_SUBJECT: "mailto:ops@example.com",
    WEB_PUSH_HOSTS: host,
  });
});

afterAll(async () => {
  ntfy?.kill();
  await server?.stop();
  await database?.drop();
  tls.remove();
});

test.each([4, 400, MAX_PUSH_SEALED_LENGTH])(
  "a note of %i characters crosses the release server and ntfy, and opens",
  async (length) => {
    const { token, nextPayload } = await subscribe();
    const note = { noteId: randomUUID(), sealed: randomBytes((length / 4) * 3).toString("base64") };
    expect(await postPush(server.url, { token, alert: true, note })).toBe("sent");
    expect(await nextPayload()).toEqual(note);
  },
);

test("a bare wake-up crosses too", async () => {
  const { token, nextPayload } = await subscribe();
  expect(await postPush(server.url, { token, alert: false })).toBe("sent");
  expect(await nextPayload()).toEqual({});
});
