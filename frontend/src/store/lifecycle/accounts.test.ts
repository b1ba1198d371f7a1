import { expect, test } from "vitest";

import { deleteAllData, leaveSharing } from "./leave";
import { restoreFromCloud, uploadAgain } from "./restore";
import { createWorld } from "../../../../dev/testing";
import { wordsOn } from "../../../../dev/testing/notes";
import { pairedPhones, syncAll } from "../../../../dev/testing/pair";
import { sendText } from "../notes/send";
import { selectPartner } from "../sharing/selectors";
import { selectSyncOutcome } from "../sync/slice";

const statusOf = (phone) => phone.select(selectSyncOutcome).status;
const itemsOf = (world, account) =>
  world.cloud.items("private").filter(({ folder }) => folder.endsWith(account));

async function couple() {
  const world = await createWorld({ memoryInvites: true });
  return { world, ...(await pairedPhones(world, { cloudAccount: "alex" })) };
}

async function signIn(world, phone, cloudAccount) {
  phone.close();
  phone.set({ cloudAccount, online: true });
  await phone.open();
  await syncAll(world, phone);
}

test("nothing goes to another cloud account until its owner is asked", async () => {
  const { world, alex } = await couple();
  await signIn(world, alex, "niece");
  expect([statusOf(alex), itemsOf(world, "niece")]).toEqual(["copy_gone", []]);

  await alex.dispatch(uploadAgain());
  expect(statusOf(alex)).toBe("synced");
  expect(itemsOf(world, "niece")).not.toEqual([]);
});

test.each([
  ["an empty account", async () => {}, false],
  ["an empty account, and saved there", async () => {}, true],
  [
    "an account with a counter",
    (world) => world.phone({ cloudAccount: "niece", counter: {} }),
    false,
  ],
])("a replaced phone takes no note once signed in to %s", async (_, prepare, saves) => {
  const { world, alex, sam } = await couple();
  await prepare(world);
  const next = await world.phone({ cloudAccount: "alex" });
  await next.dispatch(restoreFromCloud());
  await syncAll(world, next, alex);
  next.close();

  await signIn(world, alex, "niece");
  if (saves) await alex.dispatch(uploadAgain());
  await sam.dispatch(sendText("Only for you"));
  await syncAll(world, sam, alex);
  await next.open();
  await world.settle();
  expect([await wordsOn(alex), await wordsOn(next)]).toEqual([[], ["Only for you"]]);
});

test("deleting all data under another account still tells the partner of an earlier leave", async () => {
  const { world, alex, sam } = await couple();
  await syncAll(world, await world.phone({ cloudAccount: "niece", counter: {} }));
  const nieces = itemsOf(world, "niece");
  alex.set({ online: false });
  await alex.dispatch(leaveSharing());

  await signIn(world, alex, "niece");
  await alex.dispatch(deleteAllData());
  await signIn(world, alex, "alex");
  await syncAll(world, alex, sam);
  expect(sam.select(selectPartner)).toBeNull();
  expect(itemsOf(world, "niece")).toEqual(nieces);
});
