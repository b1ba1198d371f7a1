import { BlurView } from "expo-blur";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { type Message, msg } from "@/locales";
import { selectUnreadNote } from "@/store/unread/selectors";
import { colors, radii, sizes, useAccent, withAlpha } from "@/theme";

import { Icon, type IconName, Text, Touchable } from "../ui";

export const TABS: readonly { name: string; label: Message; icon: IconName }[] = [
  { name: "index", label: msg("Home|tab, at most 10 letters"), icon: "heart" },
  { name: "dates", label: msg("Dates|tab, at most 10 letters"), icon: "calendar" },
  { name: "notes", label: msg("Notes|tab, at most 10 letters"), icon: "note" },
  { name: "studio", label: msg("Studio|tab, at most 10 letters"), icon: "widgets" },
  { name: "settings", label: msg("Settings|tab, at most 10 letters"), icon: "settings" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const t = useTranslate();
  const current = state.routes[state.index]?.name;
  const { shape } = useAccent();
  const hasUnread = useAppSelector((app) => selectUnreadNote(app) !== null);
  return (
    <BlurView tint="dark" intensity={70} style={styles.bar}>
      <View role="tablist" style={[styles.tabs, { paddingBottom: insets.bottom }]}>
        {TABS.map(({ name, label, icon }) => {
          const title = t(label);
          const selected = name === current;
          const marked = name === "notes" && hasUnread && !selected;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={
                marked ? t("Notes, new note|spoken: the Notes tab has an unread note") : title
              }
              aria-selected={selected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View>
                <Icon name={icon} tone={selected ? "accent" : "secondary"} />
                {marked && <View style={[styles.mark, { backgroundColor: shape }]} />}
              </View>
              <Text
                variant="caption"
                tone={selected ? "text" : "secondary"}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", right: 0, bottom: 0, left: 0 },
  tabs: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: withAlpha(colors.ground, 0.84),
  },
  tab: {
    flex: 1,
    height: sizes.tabBar - 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  mark: {
    position: "absolute",
    top: -2,
    right: -4,
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.ground,
  },
});
