import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { type Action, Button } from "./Button";
import { Headline } from "./Headline";
import { IconDisc } from "./IconDisc";
import type { IconName } from "./iconPaths";
import { Mark } from "./Mark";

interface Props {
  /** The mark shows when there is none. */
  icon?: IconName;
  title: string;
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      {icon ? <IconDisc icon={icon} size={64} /> : <Mark size={120} />}
      <Headline small title={title} message={message} />
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xl,
    padding: space.xl,
  },
});
