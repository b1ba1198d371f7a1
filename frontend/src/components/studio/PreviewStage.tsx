import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";

import { CounterPreview } from "@/components/widget/CounterPreview";
import { LockScreenPreview } from "@/components/widget/LockScreenPreview";
import type { WidgetConfig } from "@/domain/records/model";
import { type PhotoSize, WIDGET_SIZES } from "@/domain/widget/scene";
import { useTranslate } from "@/hooks/useTranslate";
import { colors, radii, space, useAccent, withAlpha } from "@/theme";

export type Surface = PhotoSize | "lock";

interface Props {
  config: WidgetConfig;
  surface: Surface;
  /** For a short phone. */
  compact: boolean;
}

const HEIGHTS = { roomy: { large: 300, other: 202 }, compact: { large: 208, other: 148 } };

export function PreviewStage({ config, surface, compact }: Props): ReactNode {
  const t = useTranslate();
  const { gradient } = useAccent();
  const window = useWindowDimensions();
  const height = HEIGHTS[compact ? "compact" : "roomy"][surface === "large" ? "large" : "other"];
  const margin = compact ? space.sm : space.lg;
  const room = window.width - 2 * (space.gutter + space.md);
  const wallpaper =
    surface === "standBy"
      ? ([colors.black, colors.black] as const)
      : ([withAlpha(gradient[1], 0.55), colors.raised] as const);

  function widthOf(size: PhotoSize): number {
    const shape = WIDGET_SIZES[size];
    return Math.min(room, ((height - 2 * margin) * shape.width) / shape.height);
  }

  return (
    <LinearGradient
      role="group"
      aria-label={t("Preview|noun")}
      colors={wallpaper}
      style={[styles.wallpaper, { height }]}
    >
      {surface === "lock" ? (
        <LockScreenPreview config={config} withoutClock={compact} />
      ) : (
        <CounterPreview size={surface} width={widthOf(surface)} config={config} />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { alignItems: "center", justifyContent: "center", borderRadius: radii.sheet },
});
