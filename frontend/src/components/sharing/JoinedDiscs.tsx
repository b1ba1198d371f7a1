import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { space } from "@/theme";

import { Mark, RiseIn, Text } from "../ui";
import { Disc, DISC_SIZE } from "./Disc";

interface Props {
  /** An empty name has no initial yet; null is a place that nobody has taken. */
  nicknames: readonly [string, string | null];
  title: string;
  message: string;
}

/** Below this width a large title wraps, and pushes what matters off the screen. */
const ROOMY_WIDTH = 375;

/** Two people with the thread between them, above a screen's opening words. */
export function JoinedDiscs({ nicknames: [first, second], title, message }: Props): ReactNode {
  const { width } = useWindowDimensions();
  return (
    <RiseIn style={styles.opening}>
      <View aria-hidden style={styles.pair}>
        <Disc nickname={first} />
        <View style={styles.thread}>
          <Mark size={DISC_SIZE} />
        </View>
        <Disc nickname={second} />
      </View>
      <Text role="heading" variant={width < ROOMY_WIDTH ? "heading" : "title"} center>
        {title}
      </Text>
      <Text tone="secondary" center>
        {message}
      </Text>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  opening: { gap: space.xs, paddingVertical: space.sm },
  pair: { flexDirection: "row", justifyContent: "center", marginBottom: space.md },
  // The thread's two ends slip behind the discs.
  thread: { zIndex: -1, marginHorizontal: -space.xs, marginTop: -space.sm },
});
