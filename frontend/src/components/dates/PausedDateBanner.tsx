import type { ReactNode } from "react";

import { Banner } from "@/components/ui";
import { nextOccurrence } from "@/domain/milestones/ownDates";
import type { OwnDate } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectToday } from "@/store/phone/slice";
import { selectActiveDates } from "@/store/plus/selectors";
import { editCounter } from "@/store/records/thunks";

interface Props {
  own: OwnDate;
}

/** Offers to make a date that is over the free limit the active one. */
export function PausedDateBanner({ own }: Props): ReactNode {
  const t = useTranslate();
  const { busy, run } = useCommand();
  const active = useAppSelector(selectActiveDates);
  const canRing = nextOccurrence(own, useAppSelector(selectToday)) !== null;
  if (!canRing || !active[0] || active.some(({ id }) => id === own.id)) return null;

  const activate = (): void =>
    run(editCounter({ activeDateId: own.id }), msg("That date wasn't made active. Try again."));

  return (
    <Banner
      icon="lock"
      title={t("This date is paused")}
      message={t("Without Plus, only “{title}” reminds you. You can swap them at any time.", {
        title: active[0].title,
      })}
      action={{ label: t("Make this one active|a date"), busy, onPress: activate }}
    />
  );
}
