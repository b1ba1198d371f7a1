import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { colors } from "@/theme";

import { UnderTabBarContext } from "../ui";
import { NoteWatcher } from "./NoteWatcher";
import { TabBar, TABS } from "./TabBar";

export function TabsLayout(): ReactNode {
  return (
    <UnderTabBarContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, freezeOnBlur: true, sceneStyle: styles.scene }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
      <NoteWatcher />
    </UnderTabBarContext>
  );
}

const styles = StyleSheet.create({ scene: { backgroundColor: colors.ground } });
