import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectAuthentication } from "@/store/lock/slice";
import { unlockApp } from "@/store/lock/thunks";

import { Button, EmptyState, Screen } from "../ui";

const TITLE = "SinceWe is locked";

export function LockedScreen(): ReactNode {
  const isAsking = useAppSelector(selectAuthentication) === "asking";
  const { run } = useCommand();
  const unlock = (): void => run(unlockApp(), "Couldn't unlock SinceWe. Try again.");
  return (
    <View role="dialog" aria-modal aria-label={TITLE} style={styles.fill}>
      <Screen footer={<Button label="Unlock" icon="lock" busy={isAsking} onPress={unlock} />}>
        <EmptyState title={TITLE} message="Open it the way you open your phone." />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
