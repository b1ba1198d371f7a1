import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOpenLink } from "@/hooks/useOpenLink";
import { space } from "@/theme";
import { PAGES } from "@sincewe/protocol/http";

import { Button, Text } from "../ui";
import { useRestore } from "./useRestore";

const TERMS =
  "One plan covers you both while you share a counter. Plans are personal, and aren't shared with a family group. A subscription renews by itself unless you cancel it in your store account at least a day before its period ends.";

export function SmallPrint(): ReactNode {
  const restore = useRestore();
  const open = useOpenLink();
  return (
    <View style={styles.print}>
      <Text variant="caption" tone="muted" center>
        {TERMS}
      </Text>
      <View style={styles.links}>
        <Button {...restore} variant="plain" compact />
        <Button
          role="link"
          label="Terms"
          variant="plain"
          compact
          onPress={() => open(PAGES.terms)}
        />
        <Button
          role="link"
          label="Privacy"
          variant="plain"
          compact
          onPress={() => open(PAGES.privacy)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  print: { gap: space.xs },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
