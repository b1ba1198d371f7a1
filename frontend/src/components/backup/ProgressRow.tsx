import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { LinkRow, ProgressBar } from "../ui";
import type { LongCommand } from "./useLongCommand";

interface Props extends ComponentProps<typeof LinkRow> {
  command: LongCommand;
}

export function ProgressRow({ command: { busy, progress }, ...row }: Props): ReactNode {
  return (
    <>
      <LinkRow {...row} busy={busy} />
      {progress !== null && (
        <View style={styles.bar}>
          <ProgressBar label={row.label} progress={progress} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ bar: { paddingHorizontal: space.lg, paddingBottom: space.md } });
