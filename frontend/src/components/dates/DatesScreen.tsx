import { type ReactNode, useCallback, useState } from "react";

import { openPaywall } from "@/components/paywall/openPaywall";
import { Afterwards, Button, Screen } from "@/components/ui";
import type { OwnDate } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectCanAddDate } from "@/store/dates/selectors";

import { DateSheet } from "./DateSheet";
import { Timeline } from "./Timeline";

export function DatesScreen(): ReactNode {
  const t = useTranslate();
  const canAdd = useAppSelector(selectCanAddDate);
  const [editing, setEditing] = useState<OwnDate | "new" | null>(null);
  const [savedId, setSavedId] = useState<string | null>(null);

  const edit = useCallback((date: OwnDate | "new") => {
    setSavedId(null);
    setEditing(date);
  }, []);
  const add = (): void => (canAdd ? edit("new") : openPaywall("ownDates", () => edit("new")));

  return (
    <Screen
      title={t("Dates|heading: the couple's special days, at most 10 letters")}
      scroll={false}
      action={
        <Button label={t("Add|a date; at most 8 letters")} icon="plus" compact onPress={add} />
      }
    >
      <Afterwards>
        <Timeline revealKey={savedId} onEdit={edit} />
      </Afterwards>
      {editing && (
        <DateSheet
          own={editing === "new" ? null : editing}
          onSaved={setSavedId}
          onGone={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}
