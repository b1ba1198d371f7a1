import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Tile } from "../ui";
import { CounterPreview } from "../widget/CounterPreview";

export function StudioTile(): ReactNode {
  return (
    <Tile
      eyebrow="Studio"
      icon="widgets"
      title="Pick a style"
      onPress={() => router.navigate("/studio")}
    >
      <View aria-hidden>
        <CounterPreview size="medium" width={112} />
      </View>
    </Tile>
  );
}
