import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";

import { clamp } from "@/domain/clamp";
import { space } from "@/theme";

import { HeartLoop, Strand } from "../ui";

/** What the rest of the first screen needs; the heart takes what is left. */
const FORM_HEIGHT = 560;

/** The thread crosses the whole screen, and loops into the heart on its way. */
export function WelcomeThread(): ReactNode {
  const { width, height: screenHeight } = useWindowDimensions();
  const height = clamp(screenHeight - FORM_HEIGHT, 92, 196);
  const scale = height / 84;
  const strokeWidth = 1.5 + scale;
  const tip = { x: width / 2 + 4 * scale, y: 66 * scale };
  const near = (dx: number, dy: number): string => `${tip.x + dx * scale} ${tip.y + dy * scale}`;
  const reach = width / 2 / scale + 6;
  const arriving = `M${near(-reach, 2)}C${near(-reach * 0.6, -4)} ${near(-36, 28)} ${near(0, 0)}`;
  const leaving = `C${near(39, 24)} ${near(reach * 0.6, -16)} ${near(reach, -12)}`;
  return (
    <View aria-hidden style={styles.bleed}>
      <Svg width={width} height={height}>
        <Strand d={arriving + leaving} strokeWidth={strokeWidth} />
        <HeartLoop tip={tip} scale={scale} strokeWidth={strokeWidth} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bleed: { marginHorizontal: -space.gutter } });
