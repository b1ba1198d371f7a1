import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLongTransfer } from "@/store/sync/slice";
import { space } from "@/theme";

import { ProgressBar } from "../ui";

/** Shows nothing unless a long transfer is under way, as after a restore. */
export function SyncProgressRow(): ReactNode {
  const t = useTranslate();
  const percent = useAppSelector(selectLongTransfer);
  if (percent === null) return null;
  return (
    <View style={styles.bar}>
      <ProgressBar label={t("Syncing")} progress={percent / 100} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingBottom: space.md } });
