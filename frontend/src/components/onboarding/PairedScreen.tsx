import { router } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { endCelebration } from "@/store/onboarding/thunks";
import { selectPreferences } from "@/store/records/selectors";
import { selectPartner } from "@/store/sharing/selectors";

import { Confetti } from "../dates/Confetti";
import { Button, Headline, Screen } from "../ui";
import { useAndroidBack } from "./useAndroidBack";
import { WidgetPair } from "./WidgetPair";

export function PairedScreen(): ReactNode {
  const t = useTranslate();
  const { haptics } = useServices();
  const { quiet } = useAppSelector(selectPreferences);
  const name = useAppSelector(selectPartner)?.nickname;
  const { run } = useCommand();
  const close = (): void => run(endCelebration(), msg("That couldn't be saved. Try again."));
  useAndroidBack(close);

  useEffect(() => {
    if (!quiet) haptics.play("success");
  }, [haptics, quiet]);

  function writeNote(): void {
    // `dismissTo` does nothing while a tab is in front.
    if (router.canDismiss()) router.dismissTo("/notes");
    else router.navigate("/notes");
    close();
  }

  const footer = (
    <>
      <Button label={t("Send a first note")} icon="send" onPress={writeNote} />
      <Button label={t("Write one later|a note")} variant="plain" onPress={close} />
    </>
  );
  return (
    <Screen footer={footer} contentStyle={styles.middle}>
      <View>
        {!quiet && <Confetti />}
        <WidgetPair />
      </View>
      <Headline
        title={name ? t("You and {name} are connected", { name }) : t("You two are connected")}
        message={t("You share one counter now, and what you write lands on their widget.")}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ middle: { justifyContent: "center" } });
