import { type ReactNode, useRef, useState } from "react";
import { Animated, Easing, type GestureResponderEvent, StyleSheet, View } from "react-native";

import type { Point, Size } from "@/domain/geometry";
import {
  distance,
  fitInside,
  followFingers,
  NO_ZOOM,
  toggleZoom,
  type Zoom,
} from "@/domain/photos/zoom";
import { useTranslate } from "@/hooks/useTranslate";
import { motion } from "@/theme";

import { useReducedMotion } from "../../ui";

interface Props {
  /** Spoken only. */
  label: string;
  stage: Size;
  /** Only its proportions count. */
  shape: Size;
  children: ReactNode;
}

const DOUBLE_TAP_MS = 300;
/** How far a tap may slide, and how far apart the two of a double tap may land. */
const [TAP_SLIDE, TAP_GAP] = [10, 40];
const PARTS = ["x", "y", "scale"] as const;

/** Fits a picture to the stage. A pinch or a double tap zooms it, and a drag moves it. */
export function ZoomView({ label, stage, shape, children }: Props): ReactNode {
  const t = useTranslate();
  const still = useReducedMotion();
  const [shown] = useState(() => ({
    x: new Animated.Value(NO_ZOOM.x),
    y: new Animated.Value(NO_ZOOM.y),
    scale: new Animated.Value(NO_ZOOM.scale),
  }));
  const zoom = useRef(NO_ZOOM);
  /** Of the stage, in the page's coordinates. */
  const centre = useRef<Point>({ x: 0, y: 0 });
  const fingers = useRef<Point[]>([]);
  /** Where this touch began, for as long as it may still be a tap. */
  const tap = useRef<Point>(undefined);
  const lastTap = useRef<Point & { time: number }>(undefined);
  const layout = { stage, picture: fitInside(shape, stage) };

  function readFingers({ nativeEvent }: GestureResponderEvent): Point[] {
    const { x, y } = centre.current;
    fingers.current = nativeEvent.touches.map(({ pageX, pageY }) => ({
      x: pageX - x,
      y: pageY - y,
    }));
    const start = tap.current;
    if (start && fingers.current.some((finger) => distance(finger, start) > TAP_SLIDE))
      tap.current = undefined;
    return fingers.current;
  }

  function begin(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    centre.current = {
      x: pageX - locationX + stage.width / 2,
      y: pageY - locationY + stage.height / 2,
    };
    [tap.current] = readFingers(event);
  }

  function move(event: GestureResponderEvent): void {
    const before = fingers.current;
    zoom.current = followFingers(zoom.current, before, readFingers(event), layout);
    for (const part of PARTS) shown[part].setValue(zoom.current[part]);
  }

  function end({ nativeEvent: { timestamp: time } }: GestureResponderEvent): void {
    const [at, last] = [tap.current, lastTap.current];
    const isSecond = at && last && time - last.time < DOUBLE_TAP_MS && distance(at, last) < TAP_GAP;
    lastTap.current = at && !isSecond ? { ...at, time } : undefined;
    if (isSecond) easeTo(toggleZoom(zoom.current, at, layout));
  }

  function easeTo(target: Zoom): void {
    zoom.current = target;
    const pace = { duration: still ? 0 : motion.base, easing: Easing.out(Easing.cubic) };
    for (const part of PARTS)
      Animated.timing(shown[part], {
        ...pace,
        toValue: target[part],
        useNativeDriver: true,
      }).start();
  }

  const transform = [{ translateX: shown.x }, { translateY: shown.y }, { scale: shown.scale }];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityActions={[{ name: "activate", label: t("Zoom in or out") }]}
      onAccessibilityAction={() => easeTo(toggleZoom(zoom.current, { x: 0, y: 0 }, layout))}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderStart={readFingers}
      onResponderMove={move}
      onResponderEnd={readFingers}
      onResponderRelease={end}
      style={styles.stage}
    >
      <Animated.View testID="zoomed" style={[styles.picture, layout.picture, { transform }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
  // Every touch then lands on the stage, and is measured from its corner.
  picture: { pointerEvents: "none" },
});
