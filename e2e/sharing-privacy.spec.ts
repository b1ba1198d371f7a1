import { button, expect, test } from "./support";
import { acceptOnScreen, enterCode, inviteOnScreen, photosOn } from "./support/sharing";

const MARKS = {
  title: "Marked title",
  label: "Marked label",
  inviter: "Marked Alex",
  joiner: "Marked Sam",
};

/** As text, as hex, and as base64 at each of the three places where it can begin. */
function formsOf(bytes: Buffer): Buffer[] {
  const inBase64 = [0, 1, 2].map((skip) =>
    bytes.subarray(skip, bytes.length - ((bytes.length - skip) % 3)).toString("base64"),
  );
  return [
    bytes,
    ...[bytes.toString("hex"), ...inBase64]
      .filter((form) => form.length >= 8)
      .map((form) => Buffer.from(form)),
  ];
}

test("no code, key, name or title appears in a request, a log, the database or the shared space", async ({
  world,
}) => {
  const seen = { requests: [], frames: [], database: [], shared: [], logs: world.server.logLines };
  world.server.cloud.onPut = ({ folder, name, bytes }) => {
    if (folder.startsWith("shared")) seen.shared.push(name, bytes);
  };
  const counter = {
    startDate: "2019-11-23",
    label: MARKS.label,
    photos: 1,
    dates: [{ title: MARKS.title, date: "2025-05-01" }],
  };
  const alex = await world.phone({ counter });
  const sam = await world.phone({ route: "/join" });
  for (const { page } of [alex, sam]) {
    page.on("request", (request) => {
      // These stand for the user's own cloud, whose shared items are checked as they are stored.
      if (request.url().includes("/dev/cloud")) return;
      seen.requests.push(
        request.url(),
        JSON.stringify(request.headers()),
        request.postData() ?? "",
      );
    });
    page.on("websocket", (socket) => {
      seen.frames.push(socket.url());
      socket.on("framesent", ({ payload }) => seen.frames.push(payload));
    });
  }

  const code = await inviteOnScreen(alex, MARKS.inviter);
  const invite = (await alex.storeState()).sharing.keyring.pairing;
  const [image] = await photosOn(alex);
  seen.database.push(await world.database.dump());
  await alex.close();
  await enterCode(sam, code);
  await acceptOnScreen(sam, MARKS.joiner);
  seen.database.push(await world.database.dump());
  await alex.open();
  await expect(button(alex, /You and Marked Sam/)).toBeVisible();
  await alex.runBackgroundTask();

  const { sharing, records } = await alex.storeState();
  const keys = [
    invite.ticket.key,
    invite.secretKey,
    invite.channel.inviteKey,
    sharing.keyring.pairing.channel.partner.pairKey,
    Object.values(records.ledger.photos)[0].fields.key[1],
  ];
  const secrets = [
    ...[code, counter.startDate, ...Object.values(MARKS), ...keys].map((text) => Buffer.from(text)),
    ...keys.map((key) => Buffer.from(key, "base64")),
    image.subarray(2000, 2030),
  ].flatMap(formsOf);
  const leaksIn = (parts) => {
    const all = Buffer.concat(parts.map((part) => Buffer.from(part)));
    return secrets.filter((secret) => all.includes(secret)).map(String);
  };

  for (const [place, parts] of Object.entries(seen)) {
    expect(parts.length, place).toBeGreaterThan(1);
    expect(leaksIn(parts), place).toEqual([]);
  }
  expect(seen.database[0]).toContain(invite.ticket.id);
  // The private space holds them in the clear, which shows that the search can find them.
  expect(leaksIn(world.server.cloud.items("private").map(({ bytes }) => bytes))).toEqual(
    expect.arrayContaining(Object.values(MARKS)),
  );
});
