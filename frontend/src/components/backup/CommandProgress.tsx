import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";

import { Button, ProgressBar } from "../ui";
import type { LongCommand } from "./useLongCommand";

interface Props {
  /** Spoken only. */
  label: string;
  command: LongCommand;
}

/** Shows nothing unless the command is under way. */
export function CommandProgress({ label, command: { progress, stop } }: Props): ReactNode {
  const t = useTranslate();
  if (progress === null) return null;
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <ProgressBar label={label} progress={progress} />
      </View>
      <Button
        label={t("Stop|button beside a progress bar")}
        variant="plain"
        compact
        disabled={progress === 1}
        onPress={stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  bar: { flex: 1 },
});
