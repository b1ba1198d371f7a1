import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectPair, selectPartnerName } from "@/store/notes/selectors";
import { sendTug } from "@/store/notes/send";
import { noticeRaised } from "@/store/notices/slice";
import { colors, sizes, space } from "@/theme";

import { Icon, Mark, Text, Touchable } from "../ui";
import { useMoment } from "./useMoment";

/** Keeps repeated taps from sending a dozen alerts. */
const COOLDOWN_MS = 4000;
const ICON_SIZE = 26;

export function TugButton(): ReactNode {
  const dispatch = useAppDispatch();
  const sharing = useAppSelector(selectPair) !== null;
  const partner = useAppSelector(selectPartnerName);
  const { run, busy } = useCommand();
  const [justSent, markSent] = useMoment(COOLDOWN_MS);
  if (!sharing) return null;

  function confirm(): void {
    markSent();
    dispatch(
      noticeRaised({ tone: "success", text: `${partner} will know you're thinking of them.` }),
    );
  }

  return (
    <Touchable
      accessibilityHint="Tells your partner that you're thinking of them"
      disabled={busy || justSent}
      onPress={() => run(sendTug(), "Your tug couldn't be sent. Try again.", confirm)}
      style={styles.button}
    >
      {justSent ? (
        <Icon name="check" size={ICON_SIZE} tone="white" />
      ) : (
        <Mark size={ICON_SIZE} color={colors.white} />
      )}
      <Text variant="label" tone="white" style={styles.label}>
        Tug the thread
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
    borderRadius: sizes.target / 2,
    backgroundColor: colors.overPhoto,
  },
  label: { flexShrink: 1 },
});
