import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import { fonts, radii, space, useAccent } from "@/theme";

interface Props {
  number: number;
  action: string;
  detail: string;
  last: boolean;
}

export function StepRow({ number, action, detail, last }: Props): ReactNode {
  const [backgroundColor] = useAccent().gradient;
  return (
    <View role="listitem" accessible style={styles.row}>
      <View style={styles.rail}>
        <View style={[styles.bead, { backgroundColor }]}>
          <Text tone="white" allowFontScaling={false} style={styles.number}>
            {number}
          </Text>
        </View>
        {!last && <View style={[styles.thread, { backgroundColor }]} />}
      </View>
      <View style={styles.words}>
        <Text variant="strong">{action}</Text>
        <Text variant="detail" tone="secondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.lg },
  rail: { alignItems: "center" },
  bead: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  number: { fontFamily: fonts.number },
  thread: { flex: 1, width: 2 },
  words: { flex: 1, gap: space.xs, paddingTop: space.xs, paddingBottom: space.xxl },
});
