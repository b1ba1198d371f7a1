import isEqual from "fast-deep-equal";
import { memo, type ReactNode, useDeferredValue, useMemo } from "react";

import type { WidgetConfig } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import { DEFAULT_WIDGET } from "@/domain/records/read";
import { lookFor, lookOf, photosOn } from "@/domain/widget/counter/look";
import { previewOf } from "@/domain/widget/counter/preview";
import type { CountingKind } from "@/domain/widget/kinds";
import type { WidgetSize } from "@/domain/widget/scene";
import { useFileUri } from "@/hooks/useFileUri";
import { useAppSelector } from "@/hooks/useStore";
import { selectToday } from "@/store/phone/slice";
import { selectWidgetsHavePlus, selectWidgetSubject } from "@/store/widgets/selectors";

import { SceneView } from "./SceneView";

interface Props {
  kind?: CountingKind;
  size: WidgetSize;
  /** In points; the size's own if left out. */
  width?: number;
  /** Changes to the saved widget, shown with Plus if they need it. With none, the widget as it is. */
  config?: Partial<WidgetConfig>;
  /** An accent to try in place of the saved one. */
  accent?: string;
}

/** The couple's widget for today, drawn live from their records. */
export const CounterPreview = memo(function CounterPreview({
  kind = "counter",
  size,
  width,
  config,
  accent,
}: Props): ReactNode {
  // A dozen previews can be mounted, and an edit elsewhere shouldn't wait for them.
  const subject = useDeferredValue(useAppSelector(selectWidgetSubject));
  const needsPlus = config !== undefined && !isEqual(config, DEFAULT_WIDGET);
  const hasPlus = useAppSelector(selectWidgetsHavePlus) || needsPlus;
  const today = useAppSelector(selectToday);
  const look = useMemo(() => {
    if (!subject) return null;
    const tried = {
      ...subject,
      accent: accent ?? subject.accent,
      config: { ...subject.config, ...config },
    };
    return lookFor(kind, lookOf(tried, hasPlus), tried.config);
  }, [kind, subject, accent, config, hasPlus]);
  const [first, second] = look ? photosOn(look, today).map(({ photo }) => photoFile(photo.id)) : [];
  const firstUri = useFileUri(first ?? null);
  const secondUri = useFileUri(second ?? null);

  return useMemo(
    () =>
      look && <SceneView {...previewOf(look, today, size, [firstUri, secondUri])} width={width} />,
    [look, today, size, firstUri, secondUri, width],
  );
}, isEqual);
