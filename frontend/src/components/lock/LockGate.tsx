import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasLock, selectIsLocked } from "@/store/lock/selectors";

import { Mark, Screen, Veil, VeilContext } from "../ui";
import { LockedScreen } from "./LockedScreen";
import { useIsInterrupted } from "./useIsInterrupted";

interface Props {
  children: ReactNode;
}

export function LockGate({ children }: Props): ReactNode {
  const { screenLock, log } = useServices();
  const hasLock = useAppSelector(selectHasLock);
  const isLocked = useAppSelector(selectIsLocked);
  const isInterrupted = useIsInterrupted();

  useEffect(() => {
    screenLock
      .hideFromAppSwitcher(hasLock)
      .catch((error: unknown) => log.error("The app switcher couldn't be told", error));
  }, [screenLock, log, hasLock]);

  useEffect(() => {
    // Its suggestions would give away what was being typed.
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  const blank =
    hasLock && isInterrupted ? (
      <Screen contentStyle={styles.blank}>
        <Mark size={120} />
      </Screen>
    ) : null;

  return (
    <VeilContext value={isLocked ? <LockedScreen /> : blank}>
      <Veil>{children}</Veil>
    </VeilContext>
  );
}

const styles = StyleSheet.create({ blank: { alignItems: "center", justifyContent: "center" } });
