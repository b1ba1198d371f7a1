import { type ReactNode, useRef } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { scaledDown, type Size } from "@/domain/geometry";
import { type Note, noteFile } from "@/domain/notes/note";
import { fitInside } from "@/domain/photos/zoom";
import { useFileUri } from "@/hooks/useFileUri";
import { useServices } from "@/hooks/useServices";
import type { PictureSource } from "@/store/notes/keep";
import { colors } from "@/theme";

import { StrokeLayer } from "../StrokeLayer";
import { useStrokes } from "../useStrokes";

interface Picture {
  /** Null while the note's file is being read, or if it isn't on this phone. */
  source: PictureSource | null;
  /** A drawing is captured from this copy, drawn pixel for pixel out of sight. The caller mounts it. */
  original: ReactNode;
}

const MOST_PIXELS = { width: 1600, height: 1600 };

export function usePictureSource(note: Note, size: Size): Picture {
  const { viewCapture } = useServices();
  const uri = useFileUri(note.kind === "photo" ? noteFile(note) : null);
  const strokes = useStrokes(note.kind === "drawing" ? noteFile(note) : null);
  const view = useRef<View>(null);
  const captured = useRef<string>(null);
  if (!strokes) return { source: uri ? () => Promise.resolve(uri) : null, original: null };

  const pixels = scaledDown(fitInside(size, MOST_PIXELS), 1);
  const points = {
    width: pixels.width / PixelRatio.get(),
    height: pixels.height / PixelRatio.get(),
  };

  async function capture(): Promise<string> {
    if (!view.current) throw new Error("The drawing has left the screen");
    return viewCapture.capture(view.current, pixels);
  }

  return {
    // Kept, since a screen that the paywall has just uncovered can't be captured yet.
    source: async () => (captured.current ??= await capture()),
    original: (
      <View aria-hidden style={styles.outOfSight}>
        <View ref={view} collapsable={false} style={[styles.paper, points]}>
          <StrokeLayer size={size} strokes={strokes} />
        </View>
      </View>
    ),
  };
}

const styles = StyleSheet.create({
  outOfSight: {
    position: "absolute",
    bottom: 0,
    left: -MOST_PIXELS.width * 2,
    pointerEvents: "none",
  },
  paper: { backgroundColor: colors.raised },
});
