import { router } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import type { Note } from "@/domain/notes/note";
import { threadRoute } from "@/domain/notes/routes";
import { monthsOf, type NoteMonth } from "@/domain/notes/search";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale, selectTimeZone } from "@/store/phone/slice";
import { colors, sizes, space } from "@/theme";

import { ITEM_PADDING, SearchList } from "./SearchList";
import { Icon, Text, Touchable } from "../../ui";

interface Props {
  notes: readonly Note[];
}

export function MonthList({ notes }: Props): ReactNode {
  const t = useTranslate();
  const timeZone = useAppSelector(selectTimeZone);
  const months = useMemo(() => monthsOf(notes, timeZone), [notes, timeZone]);
  return (
    <SearchList
      testID="months"
      heading={t("Jump to a month")}
      data={months}
      keyExtractor={({ firstDay }) => firstDay}
      renderItem={({ item }) => <MonthRow {...item} />}
    />
  );
}

function MonthRow({ firstDay, firstNote, count }: NoteMonth): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const name = formatDay(firstDay, locale, "monthAndYear");
  const amount = t("{count, plural, one {# note} other {# notes}}", { count });
  return (
    <Touchable
      aria-label={`${name}, ${amount}`}
      onPress={() => router.navigate(threadRoute(firstNote))}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" tone="secondary">
          {amount}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    marginHorizontal: ITEM_PADDING,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
