import { expect, test } from "vitest";

import { FakeCloudKit } from "../../../../dev/cloud/FakeCloudKit";
import { createWorld } from "../../../../dev/testing";
import { contentsOf } from "../../../../dev/testing/backups";
import {
  notesWidget,
  pickedPhoto,
  statesOn,
  storedNotes,
  wordsOn,
} from "../../../../dev/testing/notes";
import { pairedPhones, replacePhone, syncAll } from "../../../../dev/testing/pair";
import { throughICloud } from "../../../../dev/testing/worldClouds";
import { sendPhoto, sendText, unsendNote } from "../notes/send";

test.each(["open", "opened later"])(
  "an inviter's new phone gets what their full iCloud never held, from a partner's app that is %s",
  async (partnersApp) => {
    const world = await createWorld({
      memoryInvites: true,
      through: throughICloud(new FakeCloudKit()),
    });
    const { alex: old, sam } = await pairedPhones(world);
    await sam.dispatch(sendText("Regretted"));
    await syncAll(world, sam, old);

    old.set({ cloud: "full" });
    await sam.dispatch(unsendNote((await storedNotes(sam))[0]));
    await old.dispatch(sendPhoto(await pickedPhoto(old)));
    await world.settle();
    await sam.dispatch(sendText("Still here"));
    await world.settle();
    if (partnersApp !== "open") sam.close();

    const alex = await replacePhone(world, old);
    await sam.open();
    await world.settle();
    expect(await wordsOn(alex)).toEqual(["photo", "Still here"]);
    expect(await notesWidget(alex)).toContain("Still here");
    expect(Object.values((await contentsOf(alex)).files)).not.toContain(null);
    expect(await statesOn(sam)).toEqual(["delivered", "delivered"]);

    const sent = () => world.relay.requests.filter(({ type }) => type === "note:send").length;
    const before = sent();
    await alex.restart();
    await world.settle();
    expect(sent()).toBe(before);
  },
);
