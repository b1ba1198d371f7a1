import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, space, withAlpha } from "@/theme";

import { type Action, Button } from "./Button";
import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { MESSAGE_LOOKS, type MessageKind } from "./messageLooks";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";
import { useTone } from "./useTone";

interface Props {
  kind?: MessageKind;
  icon?: IconName;
  title: string;
  message?: string;
  action?: Action;
}

export function Banner({ kind = "info", icon, title, message, action }: Props): ReactNode {
  const look = MESSAGE_LOOKS[kind];
  const tint = useTone(look.tone);
  const wash = { backgroundColor: withAlpha(tint, 0.07), borderColor: withAlpha(tint, 0.2) };
  useAnnouncement(kind === "error" ? title : undefined);
  return (
    <View role={kind === "error" ? "alert" : "status"} style={[styles.banner, wash]}>
      <Icon name={icon ?? look.icon} size={22} tone={look.tone} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {message ? (
          <Text variant="detail" tone="secondary">
            {message}
          </Text>
        ) : null}
        {action && <Button {...action} variant="quiet" compact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.group,
    borderWidth: 1,
  },
  words: { flex: 1, gap: space.xs },
  action: { alignSelf: "flex-start", marginTop: space.sm },
});
