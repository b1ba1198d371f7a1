import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { RiseIn, useRoom } from "../ui";

interface Props {
  order: number;
  wide: ReactNode;
  narrow: ReactNode;
}

/** The narrowest screen that holds two tiles at the usual text size. */
const ROOM_FOR_TWO = 320;

/** Two tiles at 3:2, or one above the other when large text needs the room. */
export function TileRow({ order, wide, narrow }: Props): ReactNode {
  const fits = useRoom() >= ROOM_FOR_TWO;
  return (
    <RiseIn order={order} style={[styles.tiles, fits && styles.row]}>
      <View style={fits && styles.wide}>{wide}</View>
      <View style={fits && styles.narrow}>{narrow}</View>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: space.md },
  row: { flexDirection: "row" },
  wide: { flex: 3 },
  narrow: { flex: 2, minWidth: 134 },
});
