import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import type { Note } from "@/domain/notes/note";
import { useServices } from "@/hooks/useServices";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import {
  selectBuriedNote,
  selectHasDamagedNotes,
  selectIsUnsending,
} from "@/store/notes/selectors";
import { notesChanged } from "@/store/notes/slice";
import { dismissNoteAlerts, selectAlertedNotes } from "@/store/notes/widget/alerts";
import { selectIsOnScreen, selectLocale } from "@/store/phone/slice";
import { selectDeliveryTrouble } from "@/store/sync/deliveryTrouble";
import { space } from "@/theme";

import { Banner, Button } from "../ui";
import { DeliveryBanner } from "./DeliveryBanner";

interface Props {
  onOpen: (note: Note) => void;
}

export function ThreadBanners({ onOpen }: Props): ReactNode {
  const t = useTranslate();
  const damaged = useAppSelector(selectHasDamagedNotes);
  const buried = useAppSelector(selectBuriedNote);
  const locale = useAppSelector(selectLocale);
  const trouble = useAppSelector(selectDeliveryTrouble);
  const unsending = useAppSelector(selectIsUnsending);
  const isOnScreen = useAppSelector(selectIsOnScreen);
  const alerted = useAppSelector(selectAlertedNotes);
  const dispatch = useAppDispatch();
  const { log } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (isOnScreen)
        dispatch(dismissNoteAlerts(alerted)).catch((error) =>
          log.error("Clearing alerts failed", error),
        );
    }, [isOnScreen, alerted, dispatch, log]),
  );

  function open(note: Note): void {
    onOpen(note);
    dispatch(notesChanged({ openedId: note.id }));
  }

  if (!damaged && !buried && !trouble && !unsending) return null;
  return (
    <View style={styles.banners}>
      {trouble && <DeliveryBanner trouble={trouble} />}
      {unsending && (
        <Banner
          kind="warning"
          title={t("Unsending your note…")}
          message={t("It may still be on their widget.|your note")}
        />
      )}
      {damaged && (
        <Banner
          kind="warning"
          title={t("A few notes couldn't be read")}
          message={t("The rest are safe. Importing a backup can bring them back.")}
        />
      )}
      {buried?.opensOn && (
        <Button
          compact
          variant="quiet"
          icon="mail"
          label={t("Open your note for {date}", {
            date: formatDay(buried.opensOn, locale, "dayAndMonth"),
          })}
          onPress={() => open(buried)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
