import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { BackupGroup } from "../backup/BackupGroup";
import { CountingGroup } from "../dates/CountingGroup";
import { RemindersGroup } from "../dates/RemindersGroup";
import { CloudGroup } from "../sync/CloudGroup";
import { EraseGroup } from "../sync/EraseGroup";
import { Afterwards, Mark, Screen, Text } from "../ui";
import { CoupleCard } from "./CoupleCard";
import { HelpGroup } from "./HelpGroup";
import { LookGroup } from "./LookGroup";
import { PlusGroup } from "./PlusGroup";
import { PrivacyGroup } from "./PrivacyGroup";

export function SettingsScreen(): ReactNode {
  const t = useTranslate();
  const { device } = useServices();
  return (
    <Screen title={t("Settings")} contentStyle={styles.groups}>
      <CoupleCard />
      <PlusGroup />
      <CountingGroup />
      <Afterwards>
        <RemindersGroup />
        <LookGroup />
        <PrivacyGroup />
        <CloudGroup />
        <BackupGroup />
        <HelpGroup />
        <EraseGroup />
        <View style={styles.version}>
          <Mark size={56} />
          <Text variant="caption" tone="muted">
            {t("SinceWe {version}", { version: device.appVersion })}
          </Text>
        </View>
      </Afterwards>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xxl },
  version: { alignItems: "center", gap: space.sm },
});
