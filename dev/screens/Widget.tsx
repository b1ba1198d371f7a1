import { type ReactElement, useEffect, useState } from "react";

import { type Face, type HomeSize, WIDGET_SIZES, type WidgetSize } from "@/domain/widget/scene";
import { readCounterFace, readNotesFace } from "@/store/widgets/readFaces";

import type { ScreenProps } from "./ScreenProps";
import { StoredScene } from "./StoredScene";

interface Props extends ScreenProps {
  kind: "counter" | "notes";
  size: WidgetSize;
  scale: number;
}

/** Like a real widget, it looks at the container only on a new day or when asked to reload. */
export function Widget({ phone, kind, size, scale }: Props): ReactElement {
  const [face, setFace] = useState<Face>();
  const files = phone.widgetFiles;
  const today = phone.today();
  const { widgetReloads } = phone.inspect();
  const width = WIDGET_SIZES[size].width * scale;

  useEffect(() => {
    let current = true;
    const reading =
      kind === "counter"
        ? readCounterFace(files, today, size)
        : readNotesFace(files, today, size as HomeSize);
    void reading.then((read) => current && setFace(read));
    return () => {
      current = false;
    };
  }, [files, kind, size, today, widgetReloads]);

  return (
    <button
      data-testid={`widget-${kind}-${size}`}
      style={{ width, height: WIDGET_SIZES[size].height * scale }}
      onClick={() => void phone.open(face?.scene.route)}
    >
      {face && <StoredScene face={face} files={files} width={width} />}
    </button>
  );
}
