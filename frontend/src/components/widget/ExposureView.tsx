import { type ReactNode, useEffect, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/hooks/useStore";
import { type Exposure, exposureEnded } from "@/store/widgets/slice";

import { ScenePicture } from "./ScenePicture";

interface Props {
  exposure: Exposure;
}

const PATIENCE_MS = 20_000;

/** Draws one photo with its finish, out of sight, and hands a picture of it to the store. */
export function ExposureView({ exposure: { uri, pixels, finish } }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { viewCapture, log } = useServices();
  const easel = useRef<View>(null);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    let wanted = true;
    const fail = (error: unknown): void => {
      if (!wanted) return;
      log.error("A photo couldn't be filtered for the widget", error);
      dispatch(exposureEnded(null));
    };
    const timer = setTimeout(() => fail(new Error("The photo was not drawn in time")), PATIENCE_MS);
    if (loaded && easel.current) {
      viewCapture
        .capture(easel.current, pixels)
        .then((made) => wanted && dispatch(exposureEnded(made)), fail);
    }
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, viewCapture, log, pixels, loaded]);

  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  const whole = { size: pixels, crop: { x: 0, y: 0, ...pixels } };
  return (
    <View aria-hidden style={styles.peephole}>
      <View ref={easel} collapsable={false} style={size}>
        <Svg {...size}>
          {/* A blur fades out at the edges, so the sharp photo always lies beneath it. */}
          <ScenePicture
            picture={{ uri, uncut: { ...whole, finish: { ...finish, blur: 0 } } }}
            size={size}
            onLoad={() => setLoaded(true)}
          />
          {finish.blur > 0 && (
            <ScenePicture picture={{ uri, uncut: { ...whole, finish } }} size={size} />
          )}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone doesn't draw what is wholly off screen, so one faint point of it stays on.
  peephole: {
    position: "absolute",
    width: 1,
    height: 1,
    overflow: "hidden",
    opacity: 0.02,
    pointerEvents: "none",
  },
});
