import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme";

import { Text } from "../ui";

interface Props {
  title: string;
  message: string;
}

export function Headline({ title, message }: Props): ReactNode {
  return (
    <View style={styles.words}>
      <Text role="heading" variant="display" center>
        {title}
      </Text>
      <Text tone="secondary" center>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ words: { gap: space.md } });
