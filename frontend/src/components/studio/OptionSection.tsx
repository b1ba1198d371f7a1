import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Options, Text } from "@/components/ui";
import { space } from "@/theme";

interface Props {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function OptionSection({ title, hint, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="eyebrow" tone="secondary">
        {title}
      </Text>
      <Options label={title} scroll>
        {children}
      </Options>
      {hint ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
});
