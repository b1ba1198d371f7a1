import { router, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectCounter } from "@/store/records/selectors";
import { colors } from "@/theme";

import { useReducedMotion } from "../ui";

const PAGES = [
  "(tabs)",
  "add-widget",
  "photos",
  "search",
  "thread",
  "share",
  "card",
  "our-year",
  "memory",
  "support",
  "earlier",
];
const OVERLAYS = ["draw", "picture", "paywall"];

export function Navigator(): ReactNode {
  const { notifications } = useServices();
  const hasCounter = useAppSelector((state) => selectCounter(state) !== null);
  const still = useReducedMotion();

  useEffect(() => notifications.onOpened((route) => router.navigate(route)), [notifications]);

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: styles.page,
        animation: still ? "none" : "default",
      }}
    >
      <Stack.Protected guard={hasCounter}>
        {PAGES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        {OVERLAYS.map((name) => (
          <Stack.Screen
            key={name}
            name={name}
            // Not native modals, which would cover the toasts and the app lock.
            options={{ animation: still ? "none" : "slide_from_bottom", gestureEnabled: false }}
          />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={!hasCounter}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="join" />
    </Stack>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.ground } });
