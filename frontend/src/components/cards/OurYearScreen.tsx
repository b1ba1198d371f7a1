import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton, Screen, Spinner, Text } from "@/components/ui";
import { YEAR_TITLE } from "@/domain/cards/ourYear";
import { YEAR_STYLES } from "@/domain/cards/styles";
import { clamp } from "@/domain/clamp";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectYearsTogether } from "@/store/cards/selectors";
import { selectAllowance } from "@/store/plus/selectors";

import { CardMaker } from "./CardMaker";
import { useYearContent } from "./useYearContent";

export function OurYearScreen(): ReactNode {
  const t = useTranslate();
  const wholeYears = useAppSelector(selectYearsTogether);
  const { yearStats } = useAppSelector(selectAllowance);
  const asked = parseInt(useLocalSearchParams<{ year?: string }>().year ?? "", 10);
  const year = clamp(asked || wholeYears, 1, wholeYears + 1);
  const content = useYearContent(year);

  if (!content) {
    return (
      <Screen title={t("Our Year")} exit="back">
        <Spinner label={t("Gathering your year")} />
      </Screen>
    );
  }

  const stepper = wholeYears > 0 && (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t("Show the year before")}
        variant="plain"
        disabled={year === 1}
        onPress={() => router.setParams({ year: year - 1 })}
      />
      <Text variant="strong" aria-label={t(YEAR_TITLE, { year })}>
        {year}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("Show the year after")}
        variant="plain"
        disabled={year > wholeYears}
        onPress={() => router.setParams({ year: year + 1 })}
      />
    </View>
  );

  return (
    <CardMaker
      title={t("Our Year")}
      action={stepper}
      milestoneKey={`our_year_${year}`}
      cardStyles={YEAR_STYLES}
      feature="yearStats"
      plusStyle="story"
      content={content}
      words={content.words}
      ownPhotos={yearStats ? content.photos : []}
      notes={content.heartedNotes}
    />
  );
}

const styles = StyleSheet.create({ stepper: { flexDirection: "row", alignItems: "center" } });
