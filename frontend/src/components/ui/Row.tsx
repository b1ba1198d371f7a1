import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { colors, sizes, space } from "@/theme";

import { Icon } from "./Icon";
import type { IconName } from "./iconPaths";
import { Text } from "./Text";
import { useIsCramped } from "./useRoom";

export interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  value?: string;
  destructive?: boolean;
  /** Shows a lock. A press still arrives, to open the paywall. */
  locked?: boolean;
  /** Sits at the row's end. */
  children?: ReactNode;
}

/** One line of a `Group`. */
export function Row({
  label,
  detail,
  icon,
  value,
  destructive,
  locked,
  children,
}: RowProps): ReactNode {
  const iconFits = !useIsCramped();
  return (
    <View style={styles.row}>
      {icon && iconFits && (
        <Icon name={icon} size={22} tone={destructive ? "danger" : "secondary"} />
      )}
      <View style={styles.words}>
        <View style={styles.line}>
          <Text tone={destructive ? "danger" : "text"} style={styles.part}>
            {label}
          </Text>
          {value ? (
            <Text tone="secondary" style={styles.part}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {locked && <Icon name="lock" size={16} tone="gold" />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  words: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  part: { flexShrink: 1 },
});
