import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { Day } from "@/domain/calendar";
import { clamp } from "@/domain/clamp";
import { SUGGESTED_LABELS } from "@/domain/counterForm";
import { space } from "@/theme";

import { ImportBackupButton } from "../backup/ImportBackupButton";
import { StartDateField } from "../counter/StartDateField";
import { useCounterForm } from "../counter/useCounterForm";
import { CloudCounterOffer } from "../sync/CloudCounterOffer";
import { Button, Mark, RiseIn, Screen, Text } from "../ui";

interface Props {
  startDate: Day;
  onNext: (answer: { startDate: Day }) => void;
}

/** What the rest of the screen needs; the mark takes what is left. */
const FORM_HEIGHT = 560;

export function DateStep({ startDate, onNext }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const form = useCounterForm({ startDate, label: SUGGESTED_LABELS[0] }, (values) =>
    onNext({ startDate: values.startDate }),
  );
  return (
    <Screen>
      <RiseIn style={styles.hero}>
        <Mark size={clamp(height - FORM_HEIGHT, 88, 220)} />
        <Text role="heading" variant="display" center>
          When did it all begin?
        </Text>
        <Text tone="secondary" center>
          SinceWe counts every day since. No account, no ads, just you two.
        </Text>
      </RiseIn>
      <CloudCounterOffer />
      <RiseIn order={1} style={styles.form}>
        <StartDateField form={form} />
        <View style={styles.ways}>
          <Button label="Continue" onPress={form.handleSubmit} />
          <Button
            label="Join your partner"
            variant="quiet"
            icon="pair"
            onPress={() => router.push("/join")}
          />
          <ImportBackupButton />
        </View>
      </RiseIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    maxWidth: 280,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: space.md,
  },
  form: { gap: space.lg },
  ways: { gap: space.sm },
});
