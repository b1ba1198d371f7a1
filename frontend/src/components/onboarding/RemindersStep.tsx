import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay, plusDays } from "@/domain/calendar";
import { milestoneTitle } from "@/domain/milestones/builtIn";
import { stretchOn } from "@/domain/milestones/stretch";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { type Answers, finishOnboarding } from "@/store/onboarding/thunks";
import { selectLocale, selectToday } from "@/store/phone/slice";
import { space } from "@/theme";

import { Button, RiseIn, Text } from "../ui";
import { AlertPreview } from "./AlertPreview";
import { StepScreen } from "./StepScreen";

interface Props extends Omit<Answers, "wantsReminders"> {
  onBack: () => void;
}

export function RemindersStep({ onBack, ...answers }: Props): ReactNode {
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const { busy, run } = useCommand();
  const counter = { ...answers.counter, firstDayIsOne: false, everyHundredDays: false };
  const { next } = stretchOn(counter, false, plusDays(today, 1));

  const finish = (wantsReminders: boolean): void =>
    run(
      finishOnboarding({ ...answers, wantsReminders }),
      "Couldn't start your counter. Try again.",
    );

  const footer = (
    <>
      <Button label="Turn on notifications" busy={busy} onPress={() => finish(true)} />
      <Button label="Skip for now" variant="plain" disabled={busy} onPress={() => finish(false)} />
    </>
  );

  return (
    <StepScreen step={3} onBack={onBack} footer={footer}>
      <View style={styles.middle}>
        <View style={styles.words}>
          <Text role="heading" variant="display" center>
            {"Never miss a day\nthat matters"}
          </Text>
          <Text tone="secondary" center>
            A reminder for 100 days, each month of your first year and every anniversary.
          </Text>
        </View>
        <RiseIn order={1}>
          <AlertPreview
            title={milestoneTitle(next, locale)}
            message={`Your next one, on ${formatDay(next.day, locale, "dayAndMonth")}`}
          />
        </RiseIn>
        <RiseIn order={3}>
          <AlertPreview title="A note from your partner" message="Once you share your counter" />
        </RiseIn>
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center", gap: space.sm },
  words: { gap: space.md, marginBottom: space.lg },
});
