import type { ReactNode } from "react";
import { Pressable, StyleSheet } from "react-native";

import { colors, radii, space } from "@/theme";

import { IconDisc } from "./IconDisc";
import { MESSAGE_LOOKS, type MessageKind } from "./messageLooks";
import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

interface Props {
  kind: MessageKind;
  text: string;
  onPress: () => void;
}

export function ToastCard({ kind, text, onPress }: Props): ReactNode {
  useAnnouncement(text);
  return (
    <Pressable role="alert" onPress={onPress} style={styles.toast}>
      <IconDisc {...MESSAGE_LOOKS[kind]} size={32} />
      <Text variant="label" style={styles.words}>
        {text}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingRight: space.xl,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  words: { flexShrink: 1 },
});
