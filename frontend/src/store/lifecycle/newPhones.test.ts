import { describe, expect, test } from "vitest";

import { heartedBy } from "@/domain/notes/note";

import { deleteAllData } from "./leave";
import { replaceCloudCounter, restoreFromCloud } from "./restore";
import { createWorld } from "../../../../dev/testing";
import { contentsOf } from "../../../../dev/testing/backups";
import {
  notesWidget,
  SQUIGGLE,
  statesOn,
  storedNotes,
  wordsOn,
} from "../../../../dev/testing/notes";
import { pairedPhones, replacePhone, syncAll } from "../../../../dev/testing/pair";
import { tapRemoteCalls } from "../../../../dev/testing/remoteCalls";
import { sendDrawing, sendText, setHeart } from "../notes/send";
import { selectCounter } from "../records/selectors";
import { selectInvite, selectPartner } from "../sharing/selectors";
import { selectSyncOutcome } from "../sync/slice";

const status = (phone) => phone.select(selectSyncOutcome).status;
const partnerOf = (phone) => phone.select(selectPartner)?.nickname ?? null;

describe.each(["one_address", "two_addresses"])("with %s", (layout) => {
  async function couple(counter = { photos: 1 }) {
    const world = await createWorld({ memoryInvites: true });
    world.cloud.layout = layout;
    return { world, ...(await pairedPhones(world, { counter })) };
  }

  describe("a new phone", () => {
    test("gets what was traded while its cloud was full, and takes over by itself once there is room", async () => {
      const { world, alex, sam } = await couple();
      sam.set({ cloud: "full" });
      await sam.dispatch(sendDrawing(SQUIGGLE));
      await world.settle();
      await alex.dispatch(sendText("Did you get this?"));
      await world.settle();
      expect(await statesOn(alex)).toEqual(["delivered", "delivered"]);

      const next = await replacePhone(world, sam);
      expect([await wordsOn(next), status(next)]).toEqual([
        ["drawing", "Did you get this?"],
        "full",
      ]);
      expect(await notesWidget(next)).toContain("Did you get this?");
      expect(Object.values((await contentsOf(next)).files)).not.toContain(null);

      next.set({ cloud: "on" });
      await syncAll(world, next);
      expect(await wordsOn(await replacePhone(world, next, { online: true }))).toHaveLength(2);
    });

    test("gets a note that the old one, still open, sent after the move", async () => {
      const { world, alex: old, sam } = await couple();
      const next = await world.phone({ cloudAccount: old.inspect().cloudAccount });
      old.set({ cloud: "unreachable" });
      await next.dispatch(restoreFromCloud());
      await old.dispatch(sendText("From the old phone"));
      await syncAll(world, sam, next);
      for (const phone of [sam, next]) expect(await wordsOn(phone)).toEqual(["From the old phone"]);
    });

    test("gets the heart and the receipt that came during the move", async () => {
      const { world, alex, sam } = await couple();
      alex.set({ online: false });
      await sam.dispatch(sendText("Moving today"));
      await world.settle();
      sam.set({ cloud: "unreachable" });
      alex.set({ online: true });
      await world.settle();
      await alex.dispatch(setHeart((await storedNotes(alex))[0], true));
      await world.settle();

      const next = await replacePhone(world, sam, { cloud: "on" });
      await syncAll(world, alex, next);
      expect([heartedBy((await storedNotes(next))[0]).length, await statesOn(next)]).toEqual([
        1,
        ["delivered"],
      ]);
    });

    test("finishes its restore by itself after losing the write that takes over", async () => {
      const { world, sam } = await couple();
      sam.switchOff();
      const next = await world.phone({ cloudAccount: sam.inspect().cloudAccount });
      let isLosing = true;
      await tapRemoteCalls(next, ({ name }) =>
        isLosing && name === "cloud.put" ? "request" : undefined,
      );
      await next.dispatch(restoreFromCloud());
      expect(status(next)).toBe("unreachable");

      isLosing = false;
      await next.restart();
      await world.settle();
      expect([status(next), next.hardware.files.size]).toEqual(["synced", 1]);
    });

    test("that deletes everything isn't undone by the old one's background task", async () => {
      const { world, sam: old } = await couple();
      old.close();
      const { cloudAccount } = old.inspect();
      const next = await world.phone({ cloudAccount });
      await next.dispatch(restoreFromCloud());
      await next.dispatch(deleteAllData());
      await world.settle();

      await old.runBackgroundTask();
      expect(await world.cloud.storeFor(cloudAccount).list("private")).toEqual([]);
      await old.open();
      expect(status(old)).toBe("copy_gone");
    });

    test("that replaces the cloud's counter leaves it there until its own is whole", async () => {
      const { world, sam } = await couple({ startDate: "2020-02-29", photos: 1 });
      sam.switchOff();
      const { cloudAccount } = sam.inspect();
      const other = await world.phone({ cloudAccount, counter: { photos: [3] } });
      await tapRemoteCalls(other, ({ name, args }) =>
        name === "cloud.put" && args[2].length > 20_000 ? "request" : undefined,
      );
      await other.dispatch(replaceCloudCounter());

      const next = await replacePhone(world, other);
      expect(next.select(selectCounter).startDate).toBe("2020-02-29");
      expect(Object.values((await contentsOf(next)).files)).toEqual([expect.any(String)]);
    });
  });

  describe("a join", () => {
    test("on a full cloud pairs neither, and leaves the invite open", async () => {
      const world = await createWorld({ memoryInvites: true });
      const [alex, kim] = [
        await world.phone({ counter: {} }),
        await world.phone({ cloud: "full" }),
      ];
      const code = await alex.invite("Alex");
      await expect(kim.join(code, "Kim")).rejects.toMatchObject({ reason: "cloud_full" });
      await syncAll(world, alex, kim);
      expect([partnerOf(alex), alex.select(selectInvite).code]).toEqual([null, code]);
    });

    test("whose phone dies just after the reply is finished by the next phone", async () => {
      const world = await createWorld({ memoryInvites: true });
      world.cloud.layout = layout;
      const [alex, kim] = [await world.phone({ counter: {} }), await world.phone()];
      await tapRemoteCalls(kim, ({ name }) => (name === "invites.accept" ? "answer" : undefined));
      await expect(kim.join(await alex.invite("Alex"), "Kim")).rejects.toThrow();

      const next = await replacePhone(world, kim);
      await syncAll(world, alex, next);
      expect([partnerOf(alex), partnerOf(next)]).toEqual(["Kim", "Alex"]);
    });
  });
});
