import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { selectPair } from "@/store/notes/selectors";
import { sendTug } from "@/store/notes/send";
import { colors, radii, sizes, space, withAlpha } from "@/theme";

import { Icon, Mark, Text, Touchable } from "../ui";
import { useMoment } from "./useMoment";
import { useAnnouncement } from "../ui/useAnnouncement";

/** Keeps a drumming thumb from sending a dozen alerts. */
const REST_MS = 4000;

export function TugButton(): ReactNode {
  const sharing = useAppSelector(selectPair) !== null;
  const { run, busy } = useCommand();
  const [tugged, rest] = useMoment(REST_MS);
  const words = tugged ? "Tug on its way" : "Tug the thread";
  useAnnouncement(tugged ? words : undefined);

  if (!sharing) return null;
  return (
    <Touchable
      accessibilityHint="Tells your partner that you're thinking of them"
      disabled={busy || tugged}
      onPress={() => run(sendTug(), "Your tug couldn't be sent. Try again.", rest)}
      style={styles.button}
    >
      {tugged ? <Icon name="check" tone="green" /> : <Mark size={24} />}
      <Text variant="label" style={styles.words}>
        {words}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    minHeight: sizes.target,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.lg,
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.white, 0.08),
  },
  words: { flexShrink: 1 },
});
