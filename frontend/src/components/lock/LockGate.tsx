import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { AppState, Keyboard, StyleSheet } from "react-native";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectHasLock, selectIsLocked } from "@/store/lock/selectors";

import { Covered, LockCoverContext, Mark, Screen } from "../ui";
import { LockedScreen } from "./LockedScreen";

interface Props {
  children: ReactNode;
}

export function LockGate({ children }: Props): ReactNode {
  const { screenLock, log } = useServices();
  const hasLock = useAppSelector(selectHasLock);
  const isLocked = useAppSelector(selectIsLocked);
  // On iOS the app switcher shows a live app, which is not yet in the background.
  const isInterrupted = useSyncExternalStore(
    onAppState,
    () => AppState.currentState === "inactive",
  );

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
  const cover = isLocked ? <LockedScreen /> : blank;

  return (
    <LockCoverContext value={cover}>
      <Covered by={cover}>{children}</Covered>
    </LockCoverContext>
  );
}

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const styles = StyleSheet.create({ blank: { alignItems: "center", justifyContent: "center" } });
