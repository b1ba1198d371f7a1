import { expect, test } from "vitest";

import { messageToBytes } from "@/domain/notes/message";

import { sealFor } from "./delivery/seals";
import { selectPair, selectThread } from "./selectors";
import { sendPhoto, sendText, setHeart, unsendNote } from "./send";
import { selectOutbox } from "./slice";
import {
  createCouple,
  everythingOn,
  notesWidget,
  pickedPhoto,
  statesOn,
  storedNotes,
  wordsOn,
} from "../../../../dev/testing/notes";
import { pair } from "../../../../dev/testing/pair";
import { deleteAllData, leaveSharing } from "../lifecycle/leave";
import { editPreferences } from "../records/thunks";
import { relayHeard } from "../relay/slice";
import { seal } from "../sealing";
import { syncNow } from "../sync/syncNow";

const MARK = "marmalade-on-the-moon";
const NO_NOTE = "The next note lands here";

/** The mark as text, as hex, and as base64 from each of its three offsets. */
const SPELLINGS = [
  MARK,
  Buffer.from(MARK).toString("hex"),
  ...[0, 1, 2].map((from) => Buffer.from(MARK.slice(from, from + 18)).toString("base64")),
];

const cloudText = (world, kind) =>
  Buffer.concat(world.cloud.items(kind).map(({ bytes }) => bytes)).toString();

test("a note's text is in no relay frame, push, log, table or shared item", async () => {
  const { world, alex, sam, wait } = await createCouple();
  const shared = [];
  world.cloud.onPut = (item) => item.folder.startsWith("shared") && shared.push(item);
  await alex.dispatch(sendText(`${MARK} to an open phone`));
  await wait(0);
  sam.close();
  await alex.dispatch(sendText(`${MARK} to a closed one`));
  await wait(5);
  expect(await notesWidget(sam)).toContain(`${MARK} to a closed one`);

  const frames = world.relay.requests.filter(({ sealed }) => sealed);
  const pushes = alex.inspect().pushesSent;
  const places = {
    frames: frames.map(({ sealed, ...rest }) => Buffer.from(sealed) + JSON.stringify(rest)),
    pushes: pushes.map((push) => Buffer.from(push.note.sealed, "base64") + JSON.stringify(push)),
    shared: shared.map(({ name, bytes }) => name + Buffer.from(bytes)),
    logs: [...world.server.logLines, ...alex.inspect().errors, ...sam.inspect().errors],
    tables: [JSON.stringify(await world.server.database.dump())],
  };
  expect(shared.some(({ name }) => name.includes("_chunk_"))).toBe(true);
  for (const [place, contents] of Object.entries(places)) {
    expect(contents.length, place).toBeGreaterThan(0);
    for (const spelling of SPELLINGS) expect(contents.join(), place).not.toContain(spelling);
  }
});

test("an old partner's notes, waiting ones too, never reach a new partner", async () => {
  const { world, alex, sam, wait } = await createCouple();
  await sam.dispatch(sendText(`${MARK} from Sam`));
  await wait(0);
  alex.set({ online: false });
  await alex.dispatch(sendText(`${MARK} for Sam`));
  await alex.dispatch(leaveSharing());
  await wait(0);
  expect(await notesWidget(alex)).toBe("Share SinceWe to trade notes");
  expect(alex.inspect().keychain["note-key"]).toBeUndefined();

  alex.set({ online: true });
  const kim = await world.phone();
  await pair(world, alex, kim);
  const [fromSam] = await storedNotes(alex);
  await expect(alex.dispatch(setHeart(fromSam, true))).rejects.toThrow("before you two shared");
  await alex.dispatch(sendText("Hello"));
  await wait(60);

  expect(await wordsOn(kim)).toEqual(["Hello"]);
  expect(everythingOn(kim)).not.toContain(MARK);
  expect(await statesOn(alex)).toEqual(["delivered", "delivered", "delivered"]);
  expect([alex.select(selectOutbox), await notesWidget(alex)]).toEqual([{}, NO_NOTE]);
});

test("deleting all data leaves no note, widget file or key", async () => {
  const { alex, sam, wait } = await createCouple();
  await alex.dispatch(sendText(MARK));
  await wait(0);
  await sam.dispatch(deleteAllData());
  await wait(0);
  expect(everythingOn(sam)).not.toContain(MARK);
  expect([await sam.widgetFiles.list("notes"), sam.inspect().keychain["note-key"]]).toEqual([
    [],
    undefined,
  ]);
});

test.each(["ios", "android"])(
  "on %s, hidden text is on neither the widget nor the alert",
  async (platform) => {
    const { alex, sam, wait } = await createCouple({ platform }, { platform });
    await sam.dispatch(editPreferences({ hideNoteText: true }));
    await wait(0);
    sam.close();
    await alex.dispatch(sendText(MARK));
    await wait(0);
    await sam.runBackgroundTask();
    expect(await notesWidget(sam)).toBe("Alex left you a note");
    expect(sam.inspect().alerts).toMatchObject([{ title: "Alex", body: "Left you a note" }]);
  },
);

test("unsending takes a note off both phones, both clouds and the widget, which goes back one", async () => {
  const { world, alex, sam, wait } = await createCouple();
  sam.set({ wakesForPush: true });
  sam.show("home");
  await alex.dispatch(sendText("Before"));
  await alex.dispatch(sendPhoto(await pickedPhoto(alex)));
  await alex.dispatch(sendText(MARK));
  await wait(0);
  const [, photo, text] = await storedNotes(alex);
  await expect(sam.dispatch(unsendNote(text))).rejects.toThrow("only your own");
  for (const note of [text, photo]) await alex.dispatch(unsendNote(note));
  await wait(5);
  await sam.open();
  await wait(0);

  expect(await notesWidget(sam)).toBe("Note from Alex: Before");
  for (const phone of [alex, sam]) {
    expect([await wordsOn(phone), phone.hardware.files.size]).toEqual([["Before"], 0]);
    expect(everythingOn(phone) + JSON.stringify(phone.inspect().alerts)).not.toContain(MARK);
  }
  expect(await sam.widgetFiles.list("notes/images")).toEqual([]);
  expect(cloudText(world, "private")).not.toContain(MARK);
  expect(world.cloud.items("private").filter(({ name }) => name.includes(photo.id))).toEqual([]);
});

test("an unsent note stays gone in every order of relay, sync and push", async () => {
  const { world, alex, sam, wait } = await createCouple({ cloudLatency: 0 }, { cloudLatency: 0 });
  alex.set({ pushOutcome: "unavailable" });
  const inEveryOrder = (steps) =>
    steps.length === 0
      ? [[]]
      : steps.flatMap((first) =>
          inEveryOrder(steps.filter((step) => step !== first)).map((rest) => [first, ...rest]),
        );

  for (const order of inEveryOrder(["frame", "push", "unsendFrame", "unsendPush", "sync"])) {
    // Keeps all these rounds under the relay's rate limit.
    await wait(1);
    sam.close();
    await alex.dispatch(sendText(MARK));
    await wait(0);
    await alex.dispatch(unsendNote((await storedNotes(alex))[0]));
    await wait(0);
    const [frame, unsendFrame] = world.relay.requests
      .filter(({ type }) => type === "note:send")
      .slice(-2);
    const [push, unsendPush] = alex.inspect().pushesSent.slice(-2);

    sam.set({ cloud: "unreachable" });
    await sam.open();
    sam.show("home");
    const steps = {
      frame: () => sam.dispatch(relayHeard({ ...frame, type: "note:new" })),
      unsendFrame: () => sam.dispatch(relayHeard({ ...unsendFrame, type: "note:new" })),
      push: () => sam.receivePush(push),
      unsendPush: () => sam.receivePush(unsendPush),
      sync: () => (sam.set({ cloud: "on" }), sam.dispatch(syncNow())),
    };
    let knows = false;
    for (const step of order) {
      await steps[step]();
      await wait(0);
      knows ||= step !== "frame" && step !== "push";
      expect(await notesWidget(sam), order.join()).toBe(
        knows ? NO_NOTE : `Note from Alex: ${MARK}`,
      );
    }
    expect(everythingOn(sam) + JSON.stringify(sam.inspect().alerts), order.join()).not.toContain(
      MARK,
    );
  }
});

test("a frame that is tampered with, reflected, malformed or from outside the pairing is never saved", async () => {
  const { world, alex, sam, wait } = await createCouple();
  await sam.dispatch(sendText("Mine"));
  await wait(0);
  const [sams] = sam.select(selectThread);
  const link = alex.select(selectPair);
  const ref = { id: crypto.randomUUID(), stamp: sams.stamp };
  const sealed = (note, file) =>
    seal(alex.services.cipher, sealFor("relay", ref.id, link), messageToBytes({ note }, file));
  const good = { ...sams, ...ref, author: link.self, recipient: link.partner, text: "Good" };
  const picture = { ...good, text: undefined, size: { width: 9, height: 9 } };
  const hear = async (frame) => {
    sam.dispatch(relayHeard({ noteId: ref.id, ...frame, type: "note:new" }));
    await wait(0);
  };

  const bad = [
    (await sealed(good)).map((byte, index) => (index === 40 ? byte ^ 1 : byte)),
    (await sealed(good)).slice(0, -1),
    await sealed({ ...good, text: "a".repeat(141) }),
    await sealed({ ...good, id: "../../root" }),
    await sealed({ ...picture, kind: "photo" }, Buffer.from("<svg/>")),
    await sealed({ ...picture, kind: "drawing" }, Buffer.from('{"format":1,"value":[null]}')),
    await sealed({ ...good, recipient: "kim" }),
  ];
  for (const bytes of bad) await hear({ sealed: bytes });
  await hear(world.relay.requests.find(({ type }) => type === "note:send"));
  expect(sam.inspect().errors).toHaveLength(bad.length + 1);
  await hear({ sealed: await sealed({ ...sams, text: "Words put in my mouth" }) });
  expect(await wordsOn(sam)).toEqual(["Mine"]);

  await hear({ sealed: await sealed(good) });
  expect((await wordsOn(sam)).sort()).toEqual(["Good", "Mine"]);
});
