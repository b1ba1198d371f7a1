import type { CSSProperties, ReactNode } from "react";
import { createRoot } from "react-dom/client";

import { SceneView } from "@/components/widget/SceneView";
import { previewOf } from "@/domain/widget/counter/preview";
import { type HomeSize, LOCK_SIZES, type WidgetSize } from "@/domain/widget/scene";
import { STYLES } from "@/domain/widget/styles";

import { Cards } from "./Cards";
import { PickerPreviews } from "./PickerPreviews";
import {
  drawn,
  HARD_CASES,
  LONG_TEXTS,
  NOTES,
  type Sample,
  sampleLook,
  sampleNote,
  SPECIAL_DAYS,
  TODAY,
} from "./samples";

const locale = document.documentElement.lang;

const SHEET_SIZES: WidgetSize[] = ["small", "standBy", "medium", "large", ...LOCK_SIZES];
const NOTE_SIZES = ["small", "rectangular", "medium", "large"] as const;
const SHEETS = { photos: HARD_CASES, texts: LONG_TEXTS, days: SPECIAL_DAYS };
const GRID_AREAS: Record<HomeSize, string> = {
  small: "auto",
  medium: "auto / span 2",
  large: "span 2 / span 2",
};

const SHOWCASE: [style: string, HomeSize, Omit<Sample, "days"> & { days?: number }][] = [
  ["classic", "large", { uris: drawn(0) }],
  ["heart", "small", { uris: drawn(9), kind: "countdown", title: "Lisbon" }],
  ["bold", "small", { uris: drawn(3) }],
  ["stamp", "medium", { uris: drawn(1), config: { caption: "Same sky, always" } }],
  ["nextUp", "medium", { uris: drawn(13) }],
  ["polaroid", "large", { uris: drawn(5), config: { caption: "Still my favourite person" } }],
  ["minimal", "medium", { uris: drawn(4), counter: { countFormat: "ymd" } }],
  ["calendar", "medium", { uris: drawn(2), accent: "sky" }],
  ["glass", "medium", { uris: drawn(11) }],
  ["split", "medium", { uris: drawn(19), accent: "lilac", days: 730 }],
  ["calendar", "small", { uris: drawn(18) }],
  ["stamp", "small", { uris: drawn(16) }],
];

function widget(style: string, size: WidgetSize, sample: Sample): ReactNode {
  return (
    <SceneView
      key={size}
      {...previewOf(sampleLook({ ...sample, locale }, style), TODAY, size, sample.uris)}
    />
  );
}

const CELL: CSSProperties = { display: "flex", flexWrap: "wrap", gap: 12 };

const board = (columns: string, gap: string): CSSProperties => ({
  display: "grid",
  gridTemplateColumns: columns,
  gap,
  width: "fit-content",
  padding: 40,
  background: "#221922",
});

document.body.style.margin = "0";
createRoot(document.body).render(
  <>
    <PickerPreviews />
    <div id="showcase" style={board("repeat(6, 170px)", "42px 24px")}>
      {SHOWCASE.map(([style, size, sample]) => (
        <div key={style + size} style={{ gridArea: GRID_AREAS[size] }}>
          {widget(style, size, { days: 847, ...sample })}
        </div>
      ))}
    </div>
    {Object.entries(SHEETS).map(([name, samples]) => (
      <div key={name} data-sheet={name} style={board(`repeat(${samples.length}, 364px)`, "24px")}>
        {Object.keys(STYLES).flatMap((style) =>
          samples.map((sample, index) => (
            <div key={style + index} style={CELL}>
              {SHEET_SIZES.map((size) => widget(style, size, sample))}
            </div>
          )),
        )}
      </div>
    ))}
    <div data-sheet="notes" style={board("repeat(4, 364px)", "24px")}>
      {NOTES.map((text, index) => (
        <div key={text} style={CELL}>
          {NOTE_SIZES.map((size) => (
            <SceneView
              key={size}
              face={sampleNote(text, size, "Alex", index ** 3, locale)}
              pictures={{}}
            />
          ))}
        </div>
      ))}
    </div>
    <div data-sheet="cards" style={board("repeat(5, auto)", "16px")}>
      <Cards locale={locale} />
    </div>
  </>,
);
