import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/components/ui";
import type { WidgetConfig } from "@/domain/records/model";
import { fonts, space } from "@/theme";

import { CounterPreview } from "./CounterPreview";

interface Props {
  config?: Partial<WidgetConfig>;
  withoutClock?: boolean;
}

/** The three Lock Screen widgets, where they sit around the clock. */
export function LockScreenPreview({ config, withoutClock }: Props): ReactNode {
  return (
    <View style={styles.screen}>
      <CounterPreview size="inline" width={224} config={config} />
      {!withoutClock && (
        <Text
          aria-hidden
          variant="number"
          tone="white"
          allowFontScaling={false}
          style={styles.clock}
        >
          9:41
        </Text>
      )}
      <View style={styles.row}>
        <CounterPreview size="circular" width={68} config={config} />
        <CounterPreview size="rectangular" width={154} config={config} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: "center" },
  clock: { fontFamily: fonts.bold },
  row: { flexDirection: "row", gap: space.lg, marginTop: space.xs },
});
