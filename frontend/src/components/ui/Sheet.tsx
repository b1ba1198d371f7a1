import { useIsFocused } from "expo-router";
import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { Button } from "./Button";
import { Covered, LockCoverContext } from "./Covered";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** The sheet has closed and left the screen. Until then iOS can present nothing else. */
  onHidden?: () => void;
  /** Asks before closing, so that typed text isn't lost. */
  unsaved?: boolean;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

type Phase = "unopened" | "shown" | "leaving" | "hidden";

const NextShowingContext = createContext(() => Promise.resolve());

/** It steps aside while another screen is in front of its own, and then comes back. */
export function Sheet({
  visible,
  title,
  onClose,
  onHidden,
  unsaved,
  footer,
  children,
}: Props): ReactNode {
  const t = useTranslate();
  const lockCover = useContext(LockCoverContext);
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState<Phase>("unopened");
  const [asking, setAsking] = useState(false);
  if (visible && isFocused && phase !== "shown") setPhase("shown");
  // A tab that loses focus is frozen at once, which leaves no time to slide away.
  if (!isFocused && phase === "shown") leaveScreen();

  const isClosed = phase === "hidden" && !visible;
  const reportHidden = useEffectEvent(() => onHidden?.());
  useEffect(() => {
    if (isClosed) reportHidden();
  }, [isClosed]);

  const onShown = useRef<() => void>(undefined);
  const nextShowing = (): Promise<void> => new Promise((resolve) => (onShown.current = resolve));

  const dismiss = unsaved ? () => setAsking(true) : onClose;

  function leaveScreen(): void {
    setAsking(false);
    // Android's Modal never calls onDismiss.
    setPhase(Platform.OS === "android" ? "hidden" : "leaving");
  }

  const question = (
    <>
      <Text role="alert" variant="strong" center>
        {t("Discard your changes?")}
      </Text>
      <Button label={t("Keep editing")} variant="quiet" onPress={() => setAsking(false)} />
      <Button label={t("Discard")} variant="destructive" onPress={onClose} />
    </>
  );

  return (
    <Modal
      aria-label={title}
      visible={phase === "shown"}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismiss}
      onShow={() => onShown.current?.()}
      onDismiss={() => setPhase("hidden")}
    >
      <Covered by={lockCover}>
        <SheetPanel raised={visible} title={title} onDismiss={dismiss} onLowered={leaveScreen}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <NextShowingContext value={nextShowing}>{children}</NextShowingContext>
          </ScrollView>
          {asking || footer ? (
            <View style={styles.footer}>{asking ? question : footer}</View>
          ) : null}
        </SheetPanel>
      </Covered>
    </Modal>
  );
}

/**
 * For content that leads to another screen: waits until its sheet is back. iOS can't present a
 * picker while it is still presenting the sheet.
 */
export function useSheetReturn(): () => Promise<void> {
  return useContext(NextShowingContext);
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm, paddingBottom: space.md },
});
