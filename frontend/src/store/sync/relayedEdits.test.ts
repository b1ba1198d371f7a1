import { expect, test } from "vitest";

import { createCouple } from "../../../../dev/testing/notes";
import { leaveSharing } from "../lifecycle/leave";
import { selectCounter, selectPhotos } from "../records/selectors";
import { editCounter, editPreferences, saveChanges } from "../records/thunks";
import { relayHeard } from "../relay/slice";

const editsOn = ({ relay }) => relay.requests.filter(({ type }) => type === "edited");

test("an edit shows on an open partner's phone without the cloud, and is sealed", async () => {
  const { world, alex, sam, wait } = await createCouple();
  alex.set({ cloud: "full" });
  await alex.dispatch(editCounter({ label: "Since that night" }));
  await wait(0);
  expect(sam.select(selectCounter).label).toBe("Since that night");
  expect(atob(editsOn(world).at(-1).sealed)).not.toContain("night");
});

test("personal settings stay off the relay, and so does a photo whose file has yet to follow", async () => {
  const { world, alex, wait } = await createCouple({ counter: { photos: 1 } });
  const [before, { id, ...photo }] = [editsOn(world).length, alex.select(selectPhotos)[0]];
  await alex.dispatch(editPreferences({ quiet: true }));
  await alex.dispatch(saveChanges({ photos: { [crypto.randomUUID()]: photo } }));
  await alex.dispatch(saveChanges({ photos: { [id]: null } }));
  await wait(0);
  expect(editsOn(world)).toHaveLength(before);
});

test("an edit is not taken once the phone has left, nor passed off as the partner's", async () => {
  const { world, alex, sam, wait } = await createCouple();
  sam.set({ online: false });
  await alex.dispatch(editCounter({ label: "Married" }));
  await wait(0);
  await sam.dispatch(leaveSharing());
  for (const phone of [alex, sam]) phone.dispatch(relayHeard(editsOn(world).at(-1)));
  await wait(0);
  expect(sam.select(selectCounter).label).toBe("Together");
  expect(alex.inspect().errors).toHaveLength(1);
});
