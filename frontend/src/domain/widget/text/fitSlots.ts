import isEqual from "fast-deep-equal";

import { fitTexts } from "./fitText";
import { measure } from "./measure";
import { encodeFit } from "./TextFit";
import type { FontName } from "../fonts";
import type { Layer, Scene, Slots, TextLayer, WidgetSize } from "../scene";
import { fillSlots, slotsIn } from "../slots";

/** Text layers that share a frame, and so are fitted together. */
interface Stack {
  layers: TextLayer[];
  /** The slots in their texts. */
  reads: string[];
}

const DIGIT = /\d/g;

/** Gives each text layer a slot for its fit. */
export function withFitSlots(size: WidgetSize, layers: readonly Layer[]): Layer[] {
  return layers.map((layer) =>
    layer.kind === "text"
      ? { ...layer, fit: `${size}.${layer.text.replace(/[{} ]/g, "")}` }
      : layer,
  );
}

/** The slots, and the fit of each text in the scenes that they are enough to write. */
export function withFits(scenes: readonly Scene[], slots: Slots): Slots {
  const written = stacksIn(scenes).filter(({ reads }) => reads.every((name) => name in slots));
  return Object.assign({}, slots, ...written.map((stack) => fitsOf(stack, slots))) as Slots;
}

/** For a card. Its digits never change, so they are fitted as they are. */
export function withExactFits(
  unfitted: readonly Layer[],
  slots: Slots,
): { layers: Layer[]; slots: Slots } {
  const layers = unfitted.map((layer, index) =>
    layer.kind === "text" ? { ...layer, fit: `fit.${index}` } : layer,
  );
  const fits = stacksIn([{ layers }]).map((stack) => fitsOf(stack, slots, (text) => text));
  return { layers, slots: Object.assign({}, slots, ...fits) as Slots };
}

/**
 * For one day after another: gives every text's fit at first, and then only those that may differ.
 * On most days only digits change, and that changes no fit.
 */
export function refitter(scenes: readonly Scene[]): (slots: Slots, changed: Slots) => Slots {
  const stacks = stacksIn(scenes).map((stack) => ({ ...stack, known: new Map<string, Slots>() }));
  const inTexts = new Set(stacks.flatMap(({ reads }) => reads));
  const withoutDigits: Record<string, string> = {};
  let isFirstDay = true;

  return (slots, changed) => {
    const differing = Object.keys(isFirstDay ? slots : changed).filter((name) => {
      if (!inTexts.has(name)) return false;
      const before = withoutDigits[name];
      withoutDigits[name] = slots[name]?.replace(DIGIT, "0") ?? "";
      return withoutDigits[name] !== before;
    });
    const fits = {};
    for (const stack of differing.length > 0 ? stacks : []) {
      if (!isFirstDay && !stack.reads.some((name) => differing.includes(name))) continue;
      const key = stack.reads.map((name) => withoutDigits[name]).join("\n");
      if (!stack.known.has(key)) stack.known.set(key, fitsOf(stack, withoutDigits));
      Object.assign(fits, stack.known.get(key));
    }
    isFirstDay = false;
    return fits;
  };
}

/** Each only once, though several scenes may hold it. */
function stacksIn(scenes: readonly Pick<Scene, "layers">[]): Stack[] {
  const byFirstFit = new Map<string | undefined, TextLayer[]>();
  for (const { layers } of scenes) {
    let stack: TextLayer[] = [];
    for (const layer of layers.filter((each) => each.kind === "text")) {
      if (layer.paragraph && isEqual(stack[0]?.frame, layer.frame)) stack.push(layer);
      else byFirstFit.set(layer.fit, (stack = [layer]));
    }
  }
  return [...byFirstFit.values()].map((layers) => ({
    layers,
    reads: slotsIn(layers.map(({ text }) => text).join()),
  }));
}

function fitsOf({ layers }: Stack, slots: Slots, asFitted = withWidestDigits): Slots {
  const texts = layers.map(({ text, font }) => asFitted(fillSlots(text, slots), font));
  const fits = fitTexts(layers, texts).map(encodeFit);
  return Object.fromEntries(layers.map(({ fit = "" }, index) => [fit, fits[index] ?? ""]));
}

/** Every digit is fitted as the widest one, so a count keeps its size from day to day. */
export function withWidestDigits(text: string, font: FontName): string {
  return text.replace(DIGIT, () => widestDigit(font));
}

const widestDigits: Partial<Record<FontName, string>> = {};

function widestDigit(font: FontName): string {
  return (widestDigits[font] ??= measure("0123456789", font).reduce((a, b) =>
    b.width > a.width ? b : a,
  ).text);
}
