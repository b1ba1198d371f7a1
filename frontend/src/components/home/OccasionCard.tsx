import { router } from "expo-router";
import type { ReactNode } from "react";

import { isBirthday } from "@/domain/milestones/birthday";
import { cardRoute } from "@/domain/milestones/cardRoute";
import { type Occasion, occasionTitle } from "@/domain/milestones/occasions";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";

import { Text } from "../ui";
import { TodayCard } from "./TodayCard";

interface Props {
  occasion: Occasion;
}

/** An occasion that shares its day with the one on the featured card. */
export function OccasionCard({ occasion }: Props): ReactNode {
  const t = useTranslate();
  const title = occasionTitle(occasion, useAppSelector(selectLocale));
  return (
    <TodayCard
      spoken={t("Also today: {title}", { title })}
      icon={isBirthday(occasion) ? "cake" : "sparkle"}
      caption={t("Also today")}
      onPress={() => router.navigate(cardRoute(occasion))}
    >
      <Text variant="strong">{title}</Text>
    </TodayCard>
  );
}
