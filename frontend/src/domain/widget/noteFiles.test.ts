import { describe, expect, it } from "vitest";

import { box, filled } from "./layers";
import { notesFace } from "./noteFiles";

const design = (label) => ({
  small: { width: 170, height: 170, layers: [], label, route: "/notes" },
});
const templates = {
  format: 1,
  hideText: false,
  slots: { from: "Sam" },
  designs: Object.fromEntries(
    ["empty", "hidden", "text", "drawing", "photo"].map((name) => [name, design(name)]),
  ),
};
const note = (text, sentOn, more) => ({
  format: 1,
  id: text,
  kind: "text",
  sentOn,
  slots: { text },
  ...more,
});
const tug = {
  format: 1,
  id: "tug",
  kind: "tug",
  sentOn: "2027-02-14",
  lastDay: "2027-02-15",
  slots: { tug: "Thinking of you" },
};
const drawing = note("secret", "2027-02-14", {
  kind: "drawing",
  layers: { small: [filled(box(0, 0, 9, 9), "#FFFFFF")] },
});
const on = (day, received, from = templates) => notesFace(from, received, day, "small");

describe("the Notes widget", () => {
  it("is empty until a note comes, and then shows the last", () => {
    expect(on("2027-02-14", []).scene.label).toBe("empty");
    const face = on("2027-02-14", [note("one", "2027-02-14"), note("two", "2027-02-14")]);
    expect(face).toMatchObject({ scene: { label: "text" }, slots: { from: "Sam", text: "two" } });
  });

  it("keeps a note on a phone that flies back into the day before", () => {
    expect(on("2027-02-13", [note("one", "2027-02-14")]).slots.text).toBe("one");
  });

  it("holds a note for its day, when it takes over until a newer one comes", () => {
    const received = [
      note("later", "2027-02-01", { notBefore: "2027-02-14" }),
      note("now", "2027-02-10"),
    ];
    expect(on("2027-02-13", received).slots.text).toBe("now");
    expect(on("2027-02-14", received).slots.text).toBe("later");
    expect(on("2027-02-14", [...received, note("newer", "2027-02-14")]).slots.text).toBe("newer");
  });

  it("shows a tug beside the last note, until its last day", () => {
    const received = [note("one", "2027-02-13"), tug];
    expect(on("2027-02-15", received).slots).toMatchObject({ text: "one", tug: "Thinking of you" });
    expect(on("2027-02-16", received).slots).toEqual({ from: "Sam", text: "one" });
  });

  it("draws a drawing's own layers, and nothing of a note while text is hidden", () => {
    expect(on("2027-02-14", [drawing]).scene.layers).toHaveLength(1);
    expect(on("2027-02-14", [drawing], { ...templates, hideText: true })).toEqual({
      scene: templates.designs.hidden.small,
      slots: { from: "Sam" },
    });
  });
});
