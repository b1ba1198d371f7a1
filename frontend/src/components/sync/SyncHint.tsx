import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLongTransfer } from "@/store/sync/slice";
import { space } from "@/theme";

import { Icon, Text } from "../ui";
import { useSyncWords } from "./useSyncWords";

export function SyncHint(): ReactNode {
  const t = useTranslate();
  const { icon, brief } = useSyncWords();
  const percent = useAppSelector(selectLongTransfer);
  return (
    <View style={styles.hint} testID="sync-hint">
      <Icon name={icon} size={16} tone="secondary" />
      <Text variant="caption" tone="secondary" maxFontSizeMultiplier={1.3} style={styles.words}>
        {percent === null ? brief : t("Syncing… {done, number, percent}", { done: percent / 100 })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: space.xs },
  words: { flexShrink: 1 },
});
