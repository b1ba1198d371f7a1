import { type ReactElement, useEffect, useState } from "react";

import type { WidgetKind } from "@/domain/widget/kinds";
import { type Face, WIDGET_SIZES, type WidgetSize } from "@/domain/widget/scene";
import { readFace } from "@/store/widgets/readFaces";
import { chooseLocale } from "@sincewe/protocol/language";

import type { ScreenProps } from "./ScreenProps";
import { StoredScene } from "./StoredScene";

interface Props extends ScreenProps {
  kind: WidgetKind;
  size: WidgetSize;
  scale: number;
}

/** Like a real widget, it looks at the container only on a new day or when asked to reload. */
export function Widget({ phone, kind, size, scale }: Props): ReactElement {
  const [face, setFace] = useState<Face>();
  const files = phone.widgetFiles;
  const today = phone.today();
  const { widgetReloads, locale } = phone.inspect();
  const width = WIDGET_SIZES[size].width * scale;

  useEffect(() => {
    let current = true;
    void readFace(kind, files, today, size, chooseLocale([locale])).then(
      (read) => current && setFace(read),
    );
    return () => {
      current = false;
    };
  }, [files, kind, size, today, locale, widgetReloads]);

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
