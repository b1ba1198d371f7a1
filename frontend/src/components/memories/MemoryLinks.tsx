import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatDay } from "@/domain/calendar";
import { memorableOccasions, memoryRoute, occasionKeyOf } from "@/domain/memories/memoryDays";
import type { OwnDate } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale, selectToday } from "@/store/phone/slice";

import { Group, LinkRow } from "../ui";

interface Props {
  own: OwnDate;
}

export function MemoryLinks({ own }: Props): ReactNode {
  const t = useTranslate();
  const today = useAppSelector(selectToday);
  const locale = useAppSelector(selectLocale);
  return (
    <Group>
      {memorableOccasions(own, today).map((occasion) => (
        <LinkRow
          key={occasion.day}
          icon="book"
          label={t("Memories of {date}", { date: formatDay(occasion.day, locale, "short") })}
          onPress={() => router.navigate(memoryRoute(occasionKeyOf(occasion)))}
        />
      ))}
    </Group>
  );
}
