import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Day } from "@/domain/calendar";
import { OFFERED_LABELS } from "@/domain/label";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { ImportBackupButton } from "../backup/ImportBackupButton";
import { StartDateField } from "../counter/StartDateField";
import { useCounterForm } from "../counter/useCounterForm";
import { CloudCounterOffer } from "../sync/CloudCounterOffer";
import { CloudRestoreButton } from "../sync/CloudRestoreButton";
import { Button, Headline, RiseIn, Screen } from "../ui";
import { WelcomeThread } from "./WelcomeThread";

interface Props {
  startDate: Day;
  onNext: (answer: { startDate: Day }) => void;
}

export function DateStep({ startDate, onNext }: Props): ReactNode {
  const t = useTranslate();
  const form = useCounterForm({ startDate, label: OFFERED_LABELS[0] }, (values) =>
    onNext({ startDate: values.startDate }),
  );
  return (
    <Screen>
      <RiseIn style={styles.hero}>
        <WelcomeThread />
        <Headline
          title={t("When did\nit all begin?|large: at most 15 letters a line")}
          message={t("SinceWe counts every day since.\nNo account, no ads, just you two.")}
        />
      </RiseIn>
      <CloudCounterOffer />
      <RiseIn order={1} style={styles.form}>
        <StartDateField form={form} />
        <View style={styles.ways}>
          <Button label={t("Continue")} onPress={form.handleSubmit} />
          <Button
            label={t("Join your partner")}
            variant="quiet"
            icon="pair"
            onPress={() => router.push("/join")}
          />
          <ImportBackupButton />
          <CloudRestoreButton />
        </View>
      </RiseIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
  },
  form: { gap: space.lg },
  ways: { gap: space.sm },
});
