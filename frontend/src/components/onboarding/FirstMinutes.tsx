import { type ReactNode, useEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectDueStep, selectIsPairingNew } from "@/store/onboarding/selectors";

import { Covered, useHasOpenSheet } from "../ui";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { InviteStep } from "./InviteStep";
import { NotificationsStep } from "./NotificationsStep";
import { PairedScreen } from "./PairedScreen";
import { WidgetStep } from "./WidgetStep";

interface Props {
  children: ReactNode;
}

/**
 * Covers the app with what follows getting a counter or a partner. It reads only state, so no way
 * in can miss a step, and the screen that a link opened is still there afterwards.
 */
export function FirstMinutes({ children }: Props): ReactNode {
  const t = useTranslate();
  const step = useAppSelector(selectDueStep);
  const isPairingNew = useAppSelector(selectIsPairingNew);
  // The celebration comes last, since it leads on to a note.
  const due = step ?? (isPairingNew ? "paired" : null);
  const page = useHasOpenSheet() ? null : due;

  useEffect(() => {
    if (page) Keyboard.dismiss();
  }, [page]);

  const cover = page && (
    <View role="dialog" aria-modal aria-label={t("Getting started")} style={styles.fill}>
      {page === "notifications" && <NotificationsStep />}
      {page === "widget" && <WidgetStep />}
      {page === "invite" && <InviteStep />}
      {page === "paired" && <PairedScreen />}
    </View>
  );
  return (
    <>
      <Covered by={cover}>{children}</Covered>
      <DoubleTapGuard page={page} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
