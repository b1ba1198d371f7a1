import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { sizes, space } from "@/theme";

import { goBack } from "./goBack";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

export interface ScreenHeaderProps {
  title?: string;
  /** The way out: an arrow before the title, or a cross after it. */
  exit?: "back" | "close";
  /** Takes the place of going back. */
  onExit?: () => void;
  /** Sits at the end of the title's row. */
  action?: ReactNode;
}

export function ScreenHeader({
  title,
  exit,
  onExit = goBack,
  action,
}: ScreenHeaderProps): ReactNode {
  const t = useTranslate();
  if (!title && !exit && !action) return null;
  return (
    <View style={styles.header}>
      {exit === "back" && <IconButton icon="back" label={t("Back")} onPress={onExit} />}
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant={exit ? "heading" : "title"} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
        ) : null}
      </View>
      {action}
      {exit === "close" && <IconButton icon="close" label={t("Close")} onPress={onExit} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  title: { flex: 1, minHeight: sizes.target, justifyContent: "center" },
});
