import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Segments, useRoom } from "@/components/ui";
import { CounterPreview } from "@/components/widget/CounterPreview";
import { LockScreenPreview } from "@/components/widget/LockScreenPreview";
import type { WidgetConfig } from "@/domain/records/model";
import { type PhotoSize, WIDGET_SIZES } from "@/domain/widget/scene";
import { colors, radii, space, useAccent, withAlpha } from "@/theme";

export type Surface = PhotoSize | "lock";

interface Props {
  config: WidgetConfig;
  surface: Surface;
  onSurface: (surface: Surface) => void;
}

const SURFACES = [
  { value: "small", label: "Small" },
  { value: "medium", label: "Medium" },
  { value: "large", label: "Large" },
  { value: "standBy", label: "StandBy" },
  { value: "lock", label: "Lock", spoken: "Lock Screen" },
] as const;

/** Five whole words don't fit a narrow phone. */
const BRIEF_SURFACES = SURFACES.map((surface, index) =>
  index < 3 ? { ...surface, label: surface.label.charAt(0), spoken: surface.label } : surface,
);

export function PreviewStage({ config, surface, onSurface }: Props): ReactNode {
  const { gradient } = useAccent();
  const window = useWindowDimensions();
  const isNarrow = useRoom() < 360;
  const height = surface === "large" ? 300 : 202;
  const room = window.width - 2 * (space.gutter + space.md);
  const wallpaper =
    surface === "standBy"
      ? ([colors.black, colors.black] as const)
      : ([withAlpha(gradient[1], 0.55), colors.raised] as const);

  function widthOf(size: PhotoSize): number {
    const shape = WIDGET_SIZES[size];
    return Math.min(room, ((height - 2 * space.lg) * shape.width) / shape.height);
  }

  return (
    <View style={styles.stage}>
      <LinearGradient
        role="group"
        aria-label="Preview"
        colors={wallpaper}
        style={[styles.wallpaper, { height }]}
      >
        {surface === "lock" ? (
          <LockScreenPreview config={config} />
        ) : (
          <CounterPreview size={surface} width={widthOf(surface)} config={config} />
        )}
      </LinearGradient>
      <Segments
        label="Preview size"
        options={isNarrow ? BRIEF_SURFACES : SURFACES}
        value={surface}
        onChange={onSurface}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.sm },
  wallpaper: { alignItems: "center", justifyContent: "center", borderRadius: radii.sheet },
});
