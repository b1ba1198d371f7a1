import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectPair, selectPartnerName } from "@/store/notes/selectors";
import { sendTug } from "@/store/notes/send";
import { noticeRaised } from "@/store/notices/slice";
import { colors, radii, sizes } from "@/theme";

import { Icon, Mark, Touchable } from "../ui";
import { useMoment } from "./useMoment";

/** Keeps a drumming thumb from sending a dozen alerts. */
const REST_MS = 4000;

export function TugButton(): ReactNode {
  const dispatch = useAppDispatch();
  const sharing = useAppSelector(selectPair) !== null;
  const partner = useAppSelector(selectPartnerName);
  const { run, busy } = useCommand();
  const [resting, rest] = useMoment(REST_MS);
  if (!sharing) return null;

  function confirm(): void {
    rest();
    dispatch(
      noticeRaised({ tone: "success", text: `${partner} will know you're thinking of them.` }),
    );
  }

  return (
    <Touchable
      aria-label="Tug the thread"
      accessibilityHint="Tells your partner that you're thinking of them"
      disabled={busy || resting}
      onPress={() => run(sendTug(), "Your tug couldn't be sent. Try again.", confirm)}
      style={styles.button}
    >
      {resting ? (
        <Icon name="check" size={22} tone="white" />
      ) : (
        <Mark size={32} color={colors.white} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.overPhoto,
  },
});
