import isEqual from "fast-deep-equal";

import { fitTexts } from "./fitText";
import { measure } from "./measure";
import { encodeFit } from "./TextFit";
import type { FontName } from "../fonts";
import type { Layer, Scene, Slots, TextLayer, WidgetSize } from "../scene";
import { fillSlots, slotsIn } from "../slots";

/** Text layers that share a frame, and so are fitted together. */
interface Stack {
  reads: string[];
  fit: (slots: Slots) => Slots;
}

const DIGIT = /\d/g;

/** Gives each text layer a slot for its fit. */
export function withFitSlots(size: WidgetSize, layers: readonly Layer[]): Layer[] {
  return layers.map((layer) =>
    layer.kind === "text" ? { ...layer, fit: `${size}.${layer.text.replace(/\W/g, "")}` } : layer,
  );
}

/** The slots, and the fit of each text in the scenes that they are enough to write. */
export function withFits(scenes: readonly Scene[], slots: Slots): Slots {
  const written = stacksIn(scenes).filter(({ reads }) => reads.every((name) => name in slots));
  return written.reduce((all, { fit }) => ({ ...all, ...fit(slots) }), slots);
}

/** For one day after another: gives every text's fit at first, and then those that `changed` bears on. */
export function refitter(scenes: readonly Scene[]): (slots: Slots, changed: Slots) => Slots {
  const stacks = stacksIn(scenes);
  const last = new Map<Stack, Slots>();
  return (slots, changed) => {
    const fits = {};
    for (const stack of stacks) {
      if (last.has(stack) && !stack.reads.some((name) => name in changed)) continue;
      const fit = stack.fit(slots);
      if (fit !== last.get(stack)) Object.assign(fits, fit);
      last.set(stack, fit);
    }
    return fits;
  };
}

function stacksIn(scenes: readonly Scene[]): Stack[] {
  return scenes.flatMap(({ layers }) => {
    const groups: TextLayer[][] = [];
    for (const layer of layers.filter((each) => each.kind === "text")) {
      const group = groups.at(-1);
      if (group && isEqual(group[0]?.frame, layer.frame)) group.push(layer);
      else if (layer.fit) groups.push([layer]);
    }
    return groups.map(stackOf);
  });
}

/** Every digit is fitted as the widest one, so a count keeps its size from day to day. */
function stackOf(layers: TextLayer[]): Stack {
  const reads = slotsIn(layers.map(({ text }) => text).join());
  const known = new Map<string, Slots>();
  const fitAnew = (slots: Slots): Slots => {
    const texts = layers.map(({ text, font }) =>
      fillSlots(text, slots).replace(DIGIT, () => widestDigit(font)),
    );
    const fits = fitTexts(layers, texts).map(encodeFit);
    return Object.fromEntries(layers.map(({ fit = "" }, index) => [fit, fits[index] ?? ""]));
  };
  const fit = (slots: Slots): Slots => {
    const key = reads
      .map((name) => slots[name])
      .join("\n")
      .replace(DIGIT, "0");
    const fits = known.get(key) ?? fitAnew(slots);
    known.set(key, fits);
    return fits;
  };
  return { reads, fit };
}

const widestDigits: Partial<Record<FontName, string>> = {};

function widestDigit(font: FontName): string {
  return (widestDigits[font] ??= measure("0123456789", font).reduce((a, b) =>
    b.width > a.width ? b : a,
  ).text);
}
