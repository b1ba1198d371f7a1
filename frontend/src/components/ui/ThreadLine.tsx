import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { Strand } from "./Strand";

interface Props {
  color?: string;
  /** A knot, tied halfway down. */
  children?: ReactNode;
}

/** The thread down the side of one list row. It meets the rows above and below without a kink. */
export function ThreadLine({ color, children }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.column}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 28 100" preserveAspectRatio="none">
          <Strand d="M14 0C19 17 19 33 14 50S9 83 14 100" stroke={color} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 28, alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
