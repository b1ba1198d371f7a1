import { createContext, type ReactNode, useContext } from "react";
import { StyleSheet, View } from "react-native";

/** What to show in place of the app, or null. */
export const VeilContext = createContext<ReactNode>(null);

interface Props {
  children: ReactNode;
}

/**
 * Hides its content from eyes, fingers and screen readers, but keeps it mounted with its typed
 * text. A modal is drawn above the whole app, so each needs a veil of its own.
 */
export function Veil({ children }: Props): ReactNode {
  const cover = useContext(VeilContext);
  const veiled = cover !== null;
  return (
    <>
      <View collapsable={false} aria-hidden={veiled} style={[styles.fill, veiled && styles.veiled]}>
        {children}
      </View>
      {veiled && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  veiled: { opacity: 0, pointerEvents: "none" },
});
