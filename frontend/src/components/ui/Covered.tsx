import { createContext, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** What the app lock shows, or null. A modal is drawn above the whole app, so each shows it too. */
export const LockCoverContext = createContext<ReactNode>(null);

interface Props {
  /** Shown in place of the content, unless it is null. */
  by: ReactNode;
  children: ReactNode;
}

/** Hides its content from eyes, fingers and screen readers, but keeps it mounted with its typed text. */
export function Covered({ by: cover, children }: Props): ReactNode {
  const hidden = cover !== null;
  return (
    <>
      <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
        {children}
      </View>
      {hidden && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
