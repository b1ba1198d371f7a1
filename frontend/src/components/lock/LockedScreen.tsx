import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectAuthentication } from "@/store/lock/slice";
import { unlockApp } from "@/store/lock/thunks";

import { Button, EmptyState, Screen } from "../ui";

export function LockedScreen(): ReactNode {
  const t = useTranslate();
  const isAsking = useAppSelector(selectAuthentication) === "asking";
  const { run } = useCommand();
  const title = t("SinceWe is locked");
  const unlock = (): void => run(unlockApp(), msg("Couldn't unlock SinceWe. Try again."));
  return (
    <View role="dialog" aria-modal aria-label={title} style={styles.fill}>
      <Screen
        footer={
          <Button
            label={t("Unlock|button: open the locked app")}
            icon="lock"
            busy={isAsking}
            onPress={unlock}
          />
        }
      >
        <EmptyState title={title} message={t("Open it the way you open your phone.")} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
