import { Mutex } from "async-mutex";
import type { ReactElement } from "react";
import {
  getWidgetInfo,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetTaskHandler,
} from "react-native-android-widget";

import { ANDROID_WIDGETS } from "@/constants/appIds";
import { type Day, dayAt, type Instant, instantAt, plusDays } from "@/domain/calendar";
import type { Pictures } from "@/domain/widget/images/picture";
import { WIDGET_KINDS } from "@/domain/widget/kinds";
import type { Face } from "@/domain/widget/scene";
import { imageNames } from "@/domain/widget/slots";
import type { FileStore } from "@/services/FileStore";
import type { Services } from "@/services/Services";
import type { WidgetHost } from "@/services/WidgetHost";
import { readFace } from "@/store/widgets/readFaces";

import { sizeFor } from "./layout";
import { SceneWidget } from "./SceneWidget";

interface Parts extends Pick<Services, "clock" | "device" | "log"> {
  files: FileStore;
  /** One of `files`, encoded by the phone. Null if it is missing. */
  readBase64: (name: string) => Promise<string | null>;
  refreshAt: (instant: Instant) => Promise<void>;
}

interface HomeWidgets extends WidgetHost {
  /** What the system runs, with no screen, when a widget is added, resized or due an update. */
  task(catchUp: () => Promise<void>): WidgetTaskHandler;
}

/** The library gives its task 30 seconds. */
const CATCH_UP_MS = 25_000;

export function createHomeWidgets({
  files,
  readBase64,
  clock,
  device,
  log,
  refreshAt,
}: Parts): HomeWidgets {
  // One at a time, so that a slow drawing of old files never covers a newer one.
  const drawing = new Mutex();
  const today = (): Day => dayAt(clock.now(), clock.timeZone());

  async function renderWidget(widget: WidgetInfo): Promise<ReactElement> {
    const kind = WIDGET_KINDS.find((each) => ANDROID_WIDGETS[each] === widget.widgetName);
    const day = today();
    const face = await readFace(kind ?? "counter", files, day, sizeFor(widget), device.locale());
    await refreshAt(instantAt(plusDays(day, 1), 0, clock.timeZone()));
    return (
      <SceneWidget face={face} pictures={await inlinePictures(readBase64, face)} frame={widget} />
    );
  }

  function draw({ widgetName, widgetId }: WidgetInfo): Promise<void> {
    return drawing.runExclusive(() =>
      requestWidgetUpdateById({ widgetName, widgetId, renderWidget }),
    );
  }

  return {
    files,
    async reload() {
      const placed = await Promise.all(Object.values(ANDROID_WIDGETS).map(getWidgetInfo));
      await Promise.all(placed.flat().map(draw));
    },
    task:
      (catchUp) =>
      async ({ widgetAction, widgetInfo }) => {
        if (widgetAction === "WIDGET_DELETED") return;
        await draw(widgetInfo).catch((error) => log.error("Drawing a widget failed", error));
        if (widgetAction !== "WIDGET_RESIZED") await noLongerThan(CATCH_UP_MS, catchUp());
      },
  };
}

async function inlinePictures(readBase64: Parts["readBase64"], face: Face): Promise<Pictures> {
  const pictures = imageNames(face).map(async (name) => {
    const jpeg = await readBase64(name);
    return jpeg ? [[name, { uri: `data:image/jpeg;base64,${jpeg}` }] as const] : [];
  });
  return Object.fromEntries((await Promise.all(pictures)).flat());
}

function noLongerThan(milliseconds: number, work: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, milliseconds);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
