import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import type { Note } from "@/domain/notes/note";
import { useAppSelector } from "@/hooks/useStore";
import { selectBuriedNote, selectHasDamagedNotes } from "@/store/notes/selectors";
import { selectLocale } from "@/store/phone/slice";
import { space } from "@/theme";

import { Banner, Button } from "../ui";

interface Props {
  onOpen: (note: Note) => void;
}

export function ThreadBanners({ onOpen }: Props): ReactNode {
  const damaged = useAppSelector(selectHasDamagedNotes);
  const buried = useAppSelector(selectBuriedNote);
  const locale = useAppSelector(selectLocale);
  if (!damaged && !buried) return null;
  return (
    <View style={styles.banners}>
      {damaged && (
        <Banner
          kind="warning"
          title="A few notes couldn't be read"
          message="The rest are safe. Importing a backup can bring them back."
        />
      )}
      {buried?.opensOn && (
        <Button
          compact
          variant="quiet"
          icon="mail"
          label={`Open your note for ${formatDay(buried.opensOn, locale, "dayAndMonth")}`}
          onPress={() => onOpen(buried)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
});
