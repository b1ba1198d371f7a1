import { describe, expect, it } from "vitest";

import { gatherYear } from "./gatherYear";
import { createPhone } from "../../../../dev/testing";
import { deletePhoto } from "../photos/thunks";
import { selectPhotos } from "../records/selectors";
import { editCounter } from "../records/thunks";

async function withTwoPhotos() {
  const { phone, world } = await createPhone({
    now: "2026-12-31 12:00",
    counter: { startDate: "2026-01-01", photos: 2 },
  });
  const deleteOne = async () => {
    await world.settle();
    await phone.dispatch(deletePhoto(phone.select(selectPhotos)[0].id));
  };
  const photosAdded = async (year: number) => {
    const { figures } = await phone.dispatch(gatherYear(year));
    return figures.find(({ phrase }) => phrase.endsWith("added"))?.number;
  };
  return { phone, world, deleteOne, photosAdded };
}

describe("Our Year's photos", () => {
  it("stay as they were once the year has finished", async () => {
    const { phone, world, deleteOne, photosAdded } = await withTwoPhotos();
    await phone.close();
    world.moveClock({ days: 30 });
    await phone.open();
    await deleteOne();
    await phone.restart();
    expect([await photosAdded(1), await photosAdded(2)]).toEqual(["2", undefined]);
  });

  it("leave out one that was deleted within the year", async () => {
    const { world, deleteOne, photosAdded } = await withTwoPhotos();
    await deleteOne();
    world.moveClock({ days: 1 });
    await deleteOne();
    expect(await photosAdded(1)).toBe("1");
  });

  it("move to another year with the start date", async () => {
    const { phone, world, photosAdded } = await withTwoPhotos();
    world.moveClock({ days: 1 });
    await world.settle();
    await phone.dispatch(editCounter({ startDate: "2025-06-01" }));
    expect([await photosAdded(1), await photosAdded(2)]).toEqual([undefined, "2"]);
  });
});
