import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOpenLink } from "@/hooks/useOpenLink";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";
import { PAGES } from "@sincewe/protocol/http";

import { Button, type ButtonProps, Text } from "../ui";
import { useRestore } from "./storeActions";

export function SmallPrint(): ReactNode {
  const t = useTranslate();
  const open = useOpenLink();
  const links: ButtonProps[] = [
    useRestore(),
    { role: "link", label: t("Terms|of use"), onPress: () => open(PAGES.terms) },
    {
      role: "link",
      label: t("Privacy|a link to the privacy policy"),
      onPress: () => open(PAGES.privacy),
    },
  ];
  return (
    <View>
      <Text variant="caption" tone="muted" center>
        {t(
          "One plan covers you both while you share. It is personal, not for a family group. A subscription renews unless you cancel it at least a day before its period ends.",
        )}
      </Text>
      <View style={styles.links}>
        {links.map((link) => (
          <Button key={link.label} {...link} variant="plain" compact style={styles.link} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: space.xs },
  link: { paddingHorizontal: space.sm },
});
