import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo } from "react";
import { shallowEqual } from "react-redux";

import { Button } from "@/components/ui";
import { BIRTHDAY_STYLES, MILESTONE_STYLES } from "@/domain/cards/styles";
import { occasionWords } from "@/domain/cards/words";
import { occasionKeyOf } from "@/domain/memories/memoryDays";
import { isBirthday } from "@/domain/milestones/birthday";
import { type CardParams, occasionAt } from "@/domain/milestones/cardRoute";
import { anniversaryYear } from "@/domain/milestones/occasions";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPhotosOfOccasion } from "@/store/cards/selectors";
import { selectLocale, selectToday } from "@/store/phone/slice";
import { selectCounter, selectOwnDates } from "@/store/records/selectors";

import { CardMaker } from "./CardMaker";
import { MissingDateScreen } from "../dates/MissingDateScreen";

export function MilestoneCardScreen(): ReactNode {
  const t = useTranslate();
  const { key, years } = useLocalSearchParams<CardParams>();
  const counter = useAppSelector(selectCounter);
  const dates = useAppSelector(selectOwnDates);
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  const occasion = useMemo(
    () => counter && occasionAt({ key, years }, counter, dates),
    [key, years, counter, dates],
  );
  const memoryPhotos = useAppSelector(
    (state) => selectPhotosOfOccasion(state, occasion && occasionKeyOf(occasion)),
    shallowEqual,
  );

  if (!counter || !occasion) return <MissingDateScreen title={t("There's no card here")} />;

  const words = occasionWords(occasion, counter, today, locale);
  const year = occasion.day <= today ? anniversaryYear(occasion) : null;
  const ourYear = year !== null && (
    <Button
      label={t("See Our Year")}
      variant="plain"
      compact
      onPress={() => router.navigate(`/our-year?year=${year}`)}
    />
  );

  return (
    <CardMaker
      key={occasion.key}
      title={t("Your card")}
      action={ourYear}
      milestoneKey={occasionKeyOf(occasion)}
      cardStyles={isBirthday(occasion) ? BIRTHDAY_STYLES : MILESTONE_STYLES}
      feature="cardStyles"
      content={words}
      words={words}
      ownPhotos={memoryPhotos}
    />
  );
}
