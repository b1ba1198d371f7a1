import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Text } from "./Text";

interface Props {
  title: string;
  message: string;
  small?: boolean;
}

export function Headline({ title, message, small }: Props): ReactNode {
  return (
    <View style={small ? styles.small : styles.large}>
      <Text role="heading" variant={small ? "heading" : "display"} center>
        {title}
      </Text>
      <Text tone="secondary" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  large: { gap: space.md },
  small: { maxWidth: 300, gap: space.sm },
});
