import type { DrawnFont } from "../fonts";

export const ELLIPSIS = "…";

/** How one text is set in its frame. A renderer follows it, and measures nothing. */
export interface TextFit {
  font: DrawnFont;
  size: number;
  tracking: number;
  /** From the frame's top to the first line's baseline, and from each baseline to the next. */
  baseline: number;
  leading: number;
  /** In UTF-16 units. A line with no end runs to the text's. */
  lines: { start: number; end: number | undefined }[];
  /** Whether an ellipsis follows the last line. */
  isCut: boolean;
}

/** As a slot's value: `Caveat-Bold 14 0 20.5 13 0-12 13-25…`. It is short enough to ride in a push. */
export function encodeFit(fit: TextFit | null): string {
  if (!fit) return "";
  const { font, size, tracking, baseline, leading, lines, isCut } = fit;
  const ranges = lines.map(({ start, end = "" }) => `${start}-${end}`);
  return [font, size, tracking, baseline, leading, ...ranges].join(" ") + (isCut ? ELLIPSIS : "");
}

export function decodeFit(value: string): TextFit | null {
  if (value === "") return null;
  const [font, size, tracking, baseline, leading, ...ranges] = value
    .replace(ELLIPSIS, "")
    .split(" ");
  const lines = ranges
    .map((range) => range.split("-"))
    .map(([start, end]) => ({ start: Number(start), end: end ? Number(end) : undefined }));
  return {
    font: font as DrawnFont,
    size: Number(size),
    tracking: Number(tracking),
    baseline: Number(baseline),
    leading: Number(leading),
    lines,
    isCut: value.endsWith(ELLIPSIS),
  };
}
