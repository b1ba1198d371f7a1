import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { PhotoWindow } from "@/domain/cards/card";

import { placement } from "../widget/placement";

interface Props extends PhotoWindow {
  scale: number;
  children: ReactNode;
}

/** One view turns and another clips, since a capture can lose corners when one does both. */
export function CardWindow({ frame, rotation = 0, corners, scale, children }: Props): ReactNode {
  const [top, bottom] = [(corners?.top ?? 0) * scale, (corners?.bottom ?? 0) * scale];
  const place = placement(frame, rotation, scale);
  const shape = {
    borderTopLeftRadius: top,
    borderTopRightRadius: top,
    borderBottomLeftRadius: bottom,
    borderBottomRightRadius: bottom,
  };

  return (
    <View style={[styles.window, place]}>
      <View style={[styles.pane, shape]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute" },
  pane: { flex: 1, overflow: "hidden" },
});
