import { describe, expect, test, vi } from "vitest";

import { plusDays } from "@/domain/calendar";
import { visibleLayers } from "@/domain/widget/slots";
import { measure } from "@/domain/widget/text/measure";
import { textLines } from "@/domain/widget/text/textLines";

import { firstReleasePush } from "../../../../../dev/testing/firstReleasePush";
import {
  createCouple,
  notesWidget,
  pickedPhoto,
  SQUIGGLE,
  storedNotes,
} from "../../../../../dev/testing/notes";
import { editPreferences } from "../../records/thunks";
import { readNotesFace } from "../../widgets/readFaces";
import { selectPartnerToken } from "../selectors";
import { sendDrawing, sendPhoto, sendText, sendTug, unsendNote } from "../send";

vi.mock("@/locales/ko.json", async () => ({
  default: (await import("../../../../../dev/testing/markedCatalogue")).markedCatalogue("한 "),
}));
vi.mock("@/locales/pt-BR.json", async () => ({
  default: (await import("../../../../../dev/testing/markedCatalogue")).markedCatalogue("br "),
}));

describe.each(["ios", "android"])("from a Brazilian to a closed Korean %s phone", (platform) => {
  async function withSamClosed(prepare) {
    const couple = await createCouple(
      { platform, locale: "pt-BR" },
      { platform, locale: "ko-KR", wakesForPush: true },
    );
    const { alex, sam, wait } = couple;
    await prepare?.(couple);
    await wait(1);
    sam.close();
    await wait(0);

    async function after(step) {
      await alex.dispatch(step);
      await wait(1);
      const { title, body } = sam.inspect().alerts.at(-1);
      return [title, body, await notesWidget(sam)];
    }
    return { ...couple, after };
  }

  test("each kind of note has Korean around the sender's own words", async () => {
    const { alex, after } = await withSamClosed();
    const photo = await pickedPhoto(alex);
    const steps = [
      [sendDrawing(SQUIGGLE), "한 Drew something for you", "한 A drawing from Alex"],
      [sendPhoto(photo), "한 Sent you a photo", "한 A photo from Alex"],
      [
        sendPhoto(photo, null, "$& {caption}"),
        "한 Photo: $& {caption}",
        "한 A photo from Alex: $& {caption}",
      ],
      [sendText("Left you a note"), "Left you a note", "한 Note from Alex: Left you a note"],
      [sendTug(), "한 Thinking of you", "한 Thinking of you. 한 Note from Alex: Left you a note"],
    ];
    for (const [step, ...words] of steps) expect(await after(step)).toEqual(["Alex", ...words]);
  });

  test("hidden text is announced in Korean", async () => {
    const { after } = await withSamClosed(async ({ sam }) => {
      await sam.dispatch(editPreferences({ hideNoteText: true }));
    });
    expect(await after(sendText("Oi"))).toEqual([
      "Alex",
      "한 Left you a note",
      "한 Alex left you a note",
    ]);
  });

  test("a note for a later day rings in Korean", async () => {
    const { world, alex, sam, wait } = await withSamClosed();
    const day = plusDays(alex.today(), 1);
    await alex.dispatch(sendText("Bom dia", day));
    await wait(1);
    world.setClock(`${day}T09:00`);
    expect(sam.inspect().alerts.map(({ body }) => body)).toContain("한 Left you a note");
  });

  test("a tug and a note's age are fitted for the Korean", async () => {
    const { sam, after } = await withSamClosed();
    await after(sendText("Oi"));
    await after(sendTug());
    for (const [widget, days, slot, words] of [
      ["medium", 0, "{tug}", "한 Thinking of you"],
      ["small", 0, "{tug}", "한 Thinking"],
      ["small", 3, "{age}", "한 3 days ago"],
    ]) {
      const face = await readNotesFace(sam.widgetFiles, plusDays(sam.today(), days), widget);
      const layer = visibleLayers(face).find(({ text }) => text === slot);
      expect(face.slots).toHaveProperty([layer.fit]);
      const [{ text, font, size }] = textLines(layer, face.slots);
      expect(text).toContain(words);
      expect(font).not.toBe(layer.font);
      const width = measure(text, font).reduce((sum, each) => sum + each.width * size, 0);
      expect(width).toBeLessThanOrEqual(layer.frame.width);
    }
  });

  test("a change of language rewords the widget and the next alert", async () => {
    const { alex, sam, wait, after } = await withSamClosed();
    await after(sendPhoto(await pickedPhoto(alex)));
    await sam.open();
    sam.show("home");
    sam.set({ locale: "en-GB" });
    await sam.open();
    await wait(1);
    sam.close();
    const { slots } = await readNotesFace(sam.widgetFiles, sam.today(), "medium");
    expect(slots).toMatchObject({ greeting: "For you", age: "Today" });
    expect(await after(sendTug())).toEqual([
      "Alex",
      "Thinking of you",
      "Thinking of you. A photo from Alex",
    ]);
  });

  if (platform === "android") return;

  describe("the extension", () => {
    test("words an unsend and a push that won't open", async () => {
      const { alex, after } = await withSamClosed();
      await after(sendText("Oops"));
      expect(await after(unsendNote((await storedNotes(alex))[0]))).toEqual([
        "Alex",
        "한 Unsent a note",
        "한 The next note lands here",
      ]);
      const token = alex.select(selectPartnerToken);
      const [title, body] = await after((_, __, { push }) =>
        push.notifyPartner({ token, alert: true }),
      );
      expect([title, body]).toEqual(["SinceWe", "한 Your partner left you a note."]);
    });

    test("still takes the first release's push", async () => {
      const { after } = await withSamClosed();
      expect(await after(firstReleasePush())).toEqual([
        "Alex",
        "Thinking of you",
        "한 Thinking of you. 한 The next note lands here",
      ]);
    });
  });
});
