import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Text, ThreadLine, Touchable, useIsCramped } from "@/components/ui";
import { memoryRoute } from "@/domain/memories/memoryDays";
import { cardRoute } from "@/domain/milestones/cardRoute";
import { isBigOccasion, isOwn } from "@/domain/milestones/occasions";
import type { TimelineEntry } from "@/domain/milestones/timeline";
import { entryWords } from "@/domain/milestones/words";
import type { OwnDate } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectIsQuiet } from "@/store/dates/selectors";
import { selectLocale } from "@/store/phone/slice";
import { fonts, sizes, space } from "@/theme";

import { MilestoneBell } from "./MilestoneBell";
import { OccasionKnot } from "./OccasionKnot";

interface Props {
  entry: TimelineEntry;
  isNext: boolean;
  onEdit: (own: OwnDate) => void;
}

export const TimelineRow = memo(function TimelineRow({ entry, isNext, onEdit }: Props): ReactNode {
  const t = useTranslate();
  const { occasion, phase, status } = entry;
  const { title, detail, count, unit, spoken } = entryWords(entry, useAppSelector(selectLocale));
  const stacked = useIsCramped();
  const greyed = status !== "on";
  const lit = !greyed && (isNext || phase === "today");
  const big = !useAppSelector(selectIsQuiet) && !greyed && isBigOccasion(occasion);
  const countTone = greyed || phase === "over" ? "muted" : "text";

  function open(): void {
    if (status === "paused" && isOwn(occasion)) onEdit(occasion.own);
    else router.navigate(cardRoute(occasion));
  }

  return (
    <View style={styles.row}>
      <ThreadLine>
        <OccasionKnot occasion={occasion} big={big} glowing={lit} greyed={greyed} />
      </ThreadLine>
      <Touchable aria-label={spoken} onPress={open} style={[styles.body, !stacked && styles.row]}>
        <View style={!stacked && styles.words}>
          {big ? (
            <Text variant="heading" tone="gold" style={styles.bigTitle}>
              {title}
            </Text>
          ) : (
            <Text variant="strong" tone={greyed ? "muted" : "text"}>
              {title}
            </Text>
          )}
          <Text variant="detail" tone={greyed ? "muted" : "secondary"}>
            {detail}
          </Text>
        </View>
        <View style={!stacked && styles.count}>
          <Text variant="display" tone={lit ? "accent" : countTone} style={styles.number}>
            {count}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            style={!stacked && styles.unit}
          >
            {unit}
          </Text>
        </View>
      </Touchable>
      <View style={styles.end}>
        {isOwn(occasion) ? (
          <IconButton
            icon="pencil"
            label={t("Edit {title}|the title is the couple's name for a date", { title })}
            variant="plain"
            tone="secondary"
            onPress={() => onEdit(occasion.own)}
          />
        ) : phase !== "ahead" ? (
          <IconButton
            icon="book"
            label={t(
              "Memories of {title}|the title is a name such as “100 days”, and can't be inflected",
              { title },
            )}
            variant="plain"
            tone="secondary"
            onPress={() => router.navigate(memoryRoute(occasion.key))}
          />
        ) : (
          <MilestoneBell milestoneKey={occasion.key} title={title} on={!greyed} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  words: { flex: 1 },
  bigTitle: { fontFamily: fonts.number, fontSize: 24, lineHeight: 30 },
  count: { maxWidth: "45%", alignItems: "flex-end" },
  unit: { textAlign: "right" },
  number: { fontSize: 22, lineHeight: 28 },
  end: { width: sizes.target, alignItems: "center", marginRight: -space.sm },
});
