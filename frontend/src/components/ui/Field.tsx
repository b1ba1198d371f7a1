import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Text } from "./Text";
import { useAnnouncement } from "./useAnnouncement";

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shows in place of the hint. */
  error?: string;
}

interface Props extends FieldProps {
  /** Sits at the end of the label's row. */
  aside?: ReactNode;
  children: ReactNode;
}

/** The label above an input, and the hint or error beneath it. */
export function Field({ label, hint, error, aside, children }: Props): ReactNode {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <View style={styles.top}>
        <Text variant="label" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error ? (
        <Text role="alert" variant="detail" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  top: { flexDirection: "row", alignItems: "center", gap: space.sm },
  label: { flex: 1 },
});
