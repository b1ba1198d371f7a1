import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { FREE_MEDIA_NOTES } from "@/domain/notes/rules";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import {
  selectMediaNotesLeft,
  selectOpeningDay,
  selectPartnerHearsNothing,
  selectPartnerTakesPushes,
} from "@/store/notes/selectors";
import { selectLocale } from "@/store/phone/slice";
import { colors, radii, space, withAlpha } from "@/theme";

import { TheirTime } from "../sharing/TheirTime";
import { Icon, Text } from "../ui";

/** The hints don't scroll, so any larger they would leave the thread no room. */
const GROWTH = 1.2;

const UNHEARD = {
  title: msg("Partner's notifications are off"),
  detail: msg("Your note still reaches their widget."),
};
const LATE = {
  title: msg("Your notes may be late"),
  detail: msg("Their phone looks for them only now and then.|the partner's phone, for your notes"),
};

/** What is worth knowing before sending. It is small, since it stays in view with the keyboard. */
export function ComposerHints(): ReactNode {
  const t = useTranslate();
  const unheard = useAppSelector(selectPartnerHearsNothing);
  const takesPush = useAppSelector(selectPartnerTakesPushes);
  const warning = unheard ? UNHEARD : !takesPush && LATE;
  const left = useAppSelector(selectMediaNotesLeft);
  const opensOn = useAppSelector(selectOpeningDay);
  const locale = useAppSelector(selectLocale);
  return (
    <>
      {warning && (
        <View role="status" style={styles.banner}>
          <Icon name="bell" size={18} tone="gold" />
          <View style={styles.words}>
            <Text variant="label" maxFontSizeMultiplier={GROWTH}>
              {t(warning.title)}
            </Text>
            <Text variant="caption" tone="secondary" maxFontSizeMultiplier={GROWTH}>
              {t(warning.detail)}
            </Text>
          </View>
        </View>
      )}
      <View style={styles.facts}>
        {opensOn && (
          <Text variant="caption" tone="accent" maxFontSizeMultiplier={GROWTH}>
            {t("Opens on {date}|a sealed note", { date: formatDay(opensOn, locale) })}
          </Text>
        )}
        <TheirTime compact />
        {left <= FREE_MEDIA_NOTES && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={GROWTH}>
            {t(
              "{left, number} of {total, plural, one {# free drawing/photo} other {# free drawings/photos}} left",
              { left, total: FREE_MEDIA_NOTES },
            )}
          </Text>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.group,
    backgroundColor: withAlpha(colors.gold, 0.08),
  },
  words: { flex: 1 },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingHorizontal: space.sm,
  },
});
