import { translator } from "../config/locales";
import { DEFAULT_ACCENT } from "../src/domain/accents";
import { plusDays } from "../src/domain/calendar";
import { fitted } from "../src/domain/notes/scenes";
import { noteTemplates } from "../src/domain/notes/templates";
import { COUNTER_DEFAULTS, DEFAULT_WIDGET } from "../src/domain/records/read";
import { lookFor, lookOf } from "../src/domain/widget/counter/look";
import { previewOf } from "../src/domain/widget/counter/preview";
import { type CountingKind, WIDGET_ROUTES, type WidgetKind } from "../src/domain/widget/kinds";
import { openAppFace } from "../src/domain/widget/openAppFace";
import {
  type Face,
  LOCK_SIZES,
  PHOTO_SIZES,
  type Scene,
  type Slots,
  type WidgetSize,
} from "../src/domain/widget/scene";

interface Faces {
  design: Record<string, Scene>;
  slots: Slots;
}

const SIZES = [...PHOTO_SIZES, ...LOCK_SIZES];
const SAMPLE = { startDate: "2024-02-14", days: 520 };

/** What an iPhone's widgets show with nothing from the app: in the gallery, and once placed. */
export function builtInFaces(
  locale: string,
): Record<WidgetKind, Record<"sample" | "openApp", Faces>> {
  const t = translator(locale);
  const counter = { ...COUNTER_DEFAULTS, startDate: SAMPLE.startDate, createdAt: 0 };
  const subject = { counter, config: DEFAULT_WIDGET, photos: [], dates: [], isQuiet: false };
  const look = lookOf({ ...subject, accent: DEFAULT_ACCENT, locale }, false);
  const day = plusDays(SAMPLE.startDate, SAMPLE.days);
  const counting = (kind: CountingKind): Faces =>
    atEach((size) => previewOf(lookFor(kind, look, DEFAULT_WIDGET), day, size, []).face);
  const openApp = (kind: WidgetKind): Faces =>
    atEach((size) => openAppFace(size, WIDGET_ROUTES[kind], locale));
  const partner = t("Your partner|in place of a name, under a sample note");
  const text = t("Miss you|a sample note");
  const { designs, slots } = noteTemplates(partner, false, locale);
  const note = { design: designs.text, slots: { ...slots, ...fitted({ text }) } };
  return {
    counter: { sample: counting("counter"), openApp: openApp("counter") },
    countdown: { sample: counting("countdown"), openApp: openApp("countdown") },
    notes: { sample: note, openApp: openApp("notes") },
  };
}

function atEach(faceAt: (size: WidgetSize) => Face): Faces {
  const faces = SIZES.map((size) => ({ size, ...faceAt(size) }));
  return {
    design: Object.fromEntries(faces.map(({ size, scene }) => [size, scene])),
    slots: Object.fromEntries(faces.flatMap(({ slots }) => Object.entries(slots))),
  };
}
