import { describe, expect, test } from "vitest";

import { blankDateForm } from "@/domain/milestones/dateForm";
import { PHOTO_FOLDER } from "@/domain/records/photoFile";

import { createCouple, pickedPhoto } from "../../../../../dev/testing/notes";
import { addDate } from "../../dates/thunks";
import { leaveSharing } from "../../lifecycle/leave";
import { keepPhoto } from "../../photos/intake";
import { selectOwnDates } from "../../records/selectors";
import { currentStorage, editCounter } from "../../records/thunks";
import { syncNow } from "../../sync/syncNow";

const newDate = (title) => addDate({ ...blankDateForm("2026-08-01"), title });
const wakeUps = (phone) => phone.inspect().pushesSent.filter(({ alert }) => !alert).length;

async function withSamClosed(platform = "ios") {
  const couple = await createCouple({ platform }, { platform, wakesForPush: true });
  await couple.wait(1);
  couple.sam.close();
  await couple.wait(0);
  return couple;
}

async function openOffline(phone) {
  phone.set({ online: false });
  await phone.open();
}

describe.each(["ios", "android"])("a closed %s phone", (platform) => {
  test("is woken for a new date", async () => {
    const { alex, sam, wait } = await withSamClosed(platform);
    await alex.dispatch(newDate("Lisbon"));
    await wait(1);
    await openOffline(sam);
    expect([wakeUps(alex), sam.select(selectOwnDates)]).toMatchObject([1, [{ title: "Lisbon" }]]);
  });

  test("is woken for a new photo once its file is in the cloud", async () => {
    const { alex, sam, wait } = await withSamClosed(platform);
    await alex.dispatch(keepPhoto(await pickedPhoto(alex)));
    await wait(1);
    await openOffline(sam);
    const files = await sam.dispatch(currentStorage()).files.list(PHOTO_FOLDER);
    expect([wakeUps(alex), files.length]).toEqual([1, 1]);
  });

  test("is woken once for a run of changes and again for a leave, and wakes nobody back", async () => {
    const { alex, sam, wait } = await withSamClosed(platform);
    for (const startDate of ["2020-01-01", "2020-01-02"]) {
      await alex.dispatch(editCounter({ startDate }));
      await wait(1);
    }
    expect(wakeUps(alex)).toBe(1);
    await alex.dispatch(leaveSharing());
    await wait(2);
    expect([alex, sam].map((phone) => phone.inspect().pushToken)).toEqual([null, null]);
    expect([alex, sam].map(wakeUps)).toEqual([2, 0]);
  });
});

test("the gap between wake-ups, and one that is owed, outlast a restart", async () => {
  const { world, alex, wait } = await withSamClosed();
  await alex.grantPlus("lifetime");
  for (const title of ["Lisbon", "Porto"]) {
    await alex.dispatch(newDate(title));
    await wait(1);
    await alex.restart();
    await wait(1);
  }
  expect(wakeUps(alex)).toBe(1);
  for (const stage of ["owed", "owed no more"]) {
    world.moveClock({ minutes: 30 });
    await wait(1);
    expect(wakeUps(alex), stage).toBe(2);
  }
});

test("a wake-up that is still owed never goes to a partner who has left", async () => {
  const { world, alex, sam, wait } = await withSamClosed();
  await alex.grantPlus("lifetime");
  for (const title of ["Lisbon", "Porto"]) {
    await alex.dispatch(newDate(title));
    await wait(1);
  }
  await sam.open();
  await sam.dispatch(leaveSharing());
  await wait(2);
  world.moveClock({ minutes: 30 });
  await alex.dispatch(syncNow());
  await wait(1);
  expect(wakeUps(alex)).toBe(1);
});
