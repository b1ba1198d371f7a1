import { type ReactNode, useEffect, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { useServices } from "@/hooks/useServices";
import { useAppDispatch } from "@/hooks/useStore";
import { type FilterJob, filterJobEnded } from "@/store/widgets/slice";

import { ScenePicture } from "./ScenePicture";

interface Props {
  job: FilterJob;
}

const TIMEOUT_MS = 20_000;

/** Draws one photo with its effects, out of sight, and hands a picture of it to the store. */
export function FilterJobView({ job: { uri, pixels, effects } }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { viewCapture, log } = useServices();
  const captured = useRef<View>(null);
  const [loaded, setLoaded] = useState(false);

  useEffect(() => {
    let wanted = true;
    const fail = (error: unknown): void => {
      if (!wanted) return;
      log.error("A photo couldn't be filtered for the widget", error);
      dispatch(filterJobEnded(null));
    };
    const timer = setTimeout(() => fail(new Error("The photo was not drawn in time")), TIMEOUT_MS);
    if (loaded && captured.current) {
      viewCapture
        .capture(captured.current, pixels)
        .then((made) => wanted && dispatch(filterJobEnded(made)), fail);
    }
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, viewCapture, log, pixels, loaded]);

  const size = { width: pixels.width / PixelRatio.get(), height: pixels.height / PixelRatio.get() };
  const original = { size: pixels, crop: { x: 0, y: 0, ...pixels }, effects };
  return (
    <View aria-hidden style={styles.onePoint}>
      <View ref={captured} collapsable={false} style={size}>
        <Svg {...size}>
          <ScenePicture picture={{ uri, original }} size={size} onLoad={() => setLoaded(true)} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A phone doesn't draw what is wholly off screen, so one faint point of it stays on.
  onePoint: {
    position: "absolute",
    width: 1,
    height: 1,
    overflow: "hidden",
    opacity: 0.02,
    pointerEvents: "none",
  },
});
