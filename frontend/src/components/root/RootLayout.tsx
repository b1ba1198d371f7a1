import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { selectAccentName } from "@/store/plus/selectors";
import { selectHasLaunched } from "@/store/records/selectors";
import { AccentContext, accentNamed, colors } from "@/theme";

import { LaunchScreen } from "./LaunchScreen";
import { Navigator } from "./Navigator";
import { Notices } from "./Notices";
import { LockGate } from "../lock/LockGate";
import { TugOverlay } from "../notes/TugOverlay";
import { FirstMinutes } from "../onboarding/FirstMinutes";
import { LocaleContext, SheetStack } from "../ui";
import { FilterRenderer } from "../widget/FilterRenderer";

export function RootLayout(): ReactNode {
  const hasLaunched = useAppSelector(selectHasLaunched);
  const accent = accentNamed(useAppSelector(selectAccentName));
  const locale = useAppSelector(selectLocale);
  return (
    <View accessibilityLanguage={locale} style={styles.root}>
      <StatusBar style="light" />
      <AccentContext value={accent}>
        <LocaleContext value={locale}>
          {hasLaunched ? (
            <>
              <FilterRenderer />
              <LockGate>
                <SheetStack notice={<Notices />}>
                  <FirstMinutes>
                    <Navigator />
                  </FirstMinutes>
                  <TugOverlay />
                </SheetStack>
              </LockGate>
            </>
          ) : (
            <LaunchScreen />
          )}
        </LocaleContext>
      </AccentContext>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.ground } });
