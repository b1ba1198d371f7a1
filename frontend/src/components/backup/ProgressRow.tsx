import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { LinkRow } from "../ui";
import { CommandProgress } from "./CommandProgress";
import type { LongCommand } from "./useLongCommand";

interface Props extends ComponentProps<typeof LinkRow> {
  command: LongCommand;
}

export function ProgressRow({ command, ...row }: Props): ReactNode {
  return (
    <>
      <LinkRow {...row} busy={command.busy} />
      <View style={styles.progress}>
        <CommandProgress label={row.label} command={command} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingLeft: space.lg } });
