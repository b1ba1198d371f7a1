import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectPair, selectPartnerName } from "@/store/notes/selectors";
import { sendTug } from "@/store/notes/send";
import { showNotice } from "@/store/notices/thunks";
import { colors, sizes, space } from "@/theme";

import { Icon, Mark, Text, Touchable } from "../ui";
import { useMoment } from "./useMoment";

/** Keeps repeated taps from sending a dozen alerts. */
const COOLDOWN_MS = 4000;
const ICON_SIZE = 26;

export function TugButton(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const sharing = useAppSelector(selectPair) !== null;
  const name = useAppSelector(selectPartnerName);
  const { run, busy } = useCommand();
  const [justSent, markSent] = useMoment(COOLDOWN_MS);
  if (!sharing) return null;

  function confirm(): void {
    markSent();
    const words = msg("{name} will know you're thinking of them.", { name });
    dispatch(showNotice("success", words));
  }

  return (
    <Touchable
      accessibilityHint={t("Tells your partner that you're thinking of them")}
      disabled={busy || justSent}
      onPress={() =>
        run(
          sendTug(),
          msg("Your tug couldn't be sent. Try again.|a tug says: thinking of you"),
          confirm,
        )
      }
      style={styles.button}
    >
      {justSent ? (
        <Icon name="check" size={ICON_SIZE} tone="white" />
      ) : (
        <Mark size={ICON_SIZE} color={colors.white} />
      )}
      <Text variant="label" tone="white" style={styles.label}>
        {t("Tug the thread|button: a gentle pull on the red thread that joins the couple")}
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
