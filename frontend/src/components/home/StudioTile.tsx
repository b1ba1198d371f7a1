import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";

import { Tile } from "../ui";
import { CounterPreview } from "../widget/CounterPreview";

export function StudioTile(): ReactNode {
  const t = useTranslate();
  return (
    <Tile
      eyebrow={t("Studio")}
      icon="widgets"
      title={t("Pick a style")}
      onPress={() => router.navigate("/studio")}
    >
      <View aria-hidden>
        <CounterPreview size="medium" width={100} />
      </View>
    </Tile>
  );
}
