import { type ReactNode, useState } from "react";
import { Modal, Platform, ScrollView, StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Button } from "./Button";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";
import { ToastHost } from "./ToastHost";
import { Veil } from "./Veil";

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** The sheet has left the screen. Until then iOS can present nothing else. */
  onHidden?: () => void;
  /** Asks before closing, so that typed text isn't lost. */
  unsaved?: boolean;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  visible,
  title,
  onClose,
  onHidden,
  unsaved,
  footer,
  children,
}: Props): ReactNode {
  const [onScreen, setOnScreen] = useState(visible);
  const [asking, setAsking] = useState(false);
  if (visible && !onScreen) setOnScreen(true);

  const dismiss = unsaved ? () => setAsking(true) : onClose;

  function leaveScreen(): void {
    setOnScreen(false);
    setAsking(false);
    // Android's Modal never calls onDismiss.
    if (Platform.OS === "android") onHidden?.();
  }

  const question = (
    <>
      <Text role="alert" variant="strong" center>
        Discard your changes?
      </Text>
      <Button label="Keep editing" variant="quiet" onPress={() => setAsking(false)} />
      <Button label="Discard" variant="destructive" onPress={onClose} />
    </>
  );

  return (
    <Modal
      aria-label={title}
      visible={onScreen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={dismiss}
      onDismiss={onHidden}
    >
      <Veil>
        <SheetPanel raised={visible} title={title} onDismiss={dismiss} onLowered={leaveScreen}>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {asking || footer ? (
            <View style={styles.footer}>{asking ? question : footer}</View>
          ) : null}
        </SheetPanel>
        {visible && <ToastHost />}
      </Veil>
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.xs },
  footer: { gap: space.sm, padding: space.gutter, paddingTop: space.sm, paddingBottom: space.md },
});
