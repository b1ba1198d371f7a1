import { expect, test } from "./support";
import { expectNotesWidget, noteRow, phonesOnNotes, writeNote } from "./support/notes";

for (const platform of ["ios", "android"] as const) {
  test(`a text reaches a closed ${platform} phone past a full cloud`, async ({ world }) => {
    const { alex, sam } = await phonesOnNotes(world, { platform }, { platform });
    await expect(alex.page.getByLabel("Write a note")).toBeVisible();
    await expect(alex.page.getByText("Your notes may be late")).toBeHidden();
    await sam.close();
    await alex.set({ cloud: "full" });
    await writeNote(alex, "Home soon");
    await alex.show("lock");

    await expectNotesWidget(sam, "Note from Alex: Home soon");
    await expect
      .poll(() => sam.inspect())
      .toMatchObject({ appOpen: false, alerts: [{ body: "Home soon" }] });

    await alex.open();
    await alex.set({ pushOutcome: "unavailable" });
    await writeNote(alex, "Are you there?");
    await expect(
      alex.page
        .getByText(/ is full$/)
        .filter({ visible: true })
        .first(),
    ).toBeVisible();
  });
}

test("a tap on one alert clears the others, though their notes reach the thread after it", async ({
  world,
}) => {
  const { alex, sam } = await phonesOnNotes(world);
  await writeNote(alex, "Seen");
  await expect(noteRow(sam, "Alex: Seen")).toBeVisible();
  await sam.show("lock");
  const alerts = async () => (await sam.inspect()).alerts;
  for (const text of ["One", "Two"]) await writeNote(alex, text);
  await expect.poll(alerts).toHaveLength(2);

  await sam.tapAlert();
  await expect(noteRow(sam, "Alex: One")).toBeVisible();
  await expect.poll(alerts).toEqual([]);
});
