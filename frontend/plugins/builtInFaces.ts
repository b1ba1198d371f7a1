import { DEFAULT_ACCENT } from "../src/domain/accents";
import { plusDays } from "../src/domain/calendar";
import { noteTemplates } from "../src/domain/notes/scenes";
import { COUNTER_DEFAULTS, DEFAULT_WIDGET } from "../src/domain/records/read";
import { lookOf } from "../src/domain/widget/counter/look";
import { previewOf } from "../src/domain/widget/counter/preview";
import { openAppFace } from "../src/domain/widget/openAppFace";
import {
  type Face,
  HOME_SIZES,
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

const COUNTER_SIZES = [...PHOTO_SIZES, ...LOCK_SIZES];
const SAMPLE = { startDate: "2024-02-14", days: 520, partner: "Your partner", note: "Miss you" };

/** What an iPhone's widgets show with nothing from the app: in the gallery, and once placed. */
export function builtInFaces(): Record<"counter" | "notes", Record<"sample" | "openApp", Faces>> {
  const counter = { ...COUNTER_DEFAULTS, startDate: SAMPLE.startDate, createdAt: 0 };
  const subject = { counter, config: DEFAULT_WIDGET, photos: [], dates: [] };
  const look = lookOf({ ...subject, accent: DEFAULT_ACCENT, locale: "en-US" }, false);
  const day = plusDays(SAMPLE.startDate, SAMPLE.days);
  const { designs, slots } = noteTemplates(SAMPLE.partner, false);
  return {
    counter: {
      sample: atEach(COUNTER_SIZES, (size) => previewOf(look, day, size, []).face),
      openApp: atEach(COUNTER_SIZES, (size) => openAppFace(size, "/")),
    },
    notes: {
      sample: { design: designs.text, slots: { ...slots, text: SAMPLE.note } },
      openApp: atEach(HOME_SIZES, (size) => openAppFace(size, "/notes")),
    },
  };
}

function atEach(sizes: readonly WidgetSize[], faceAt: (size: WidgetSize) => Face): Faces {
  const faces = sizes.map((size) => ({ size, ...faceAt(size) }));
  return {
    design: Object.fromEntries(faces.map(({ size, scene }) => [size, scene])),
    slots: Object.fromEntries(faces.flatMap(({ slots }) => Object.entries(slots))),
  };
}
