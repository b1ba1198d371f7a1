import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { formatNumber } from "@/domain/calendar";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { deleteAllData } from "@/store/lifecycle/leave";
import { selectLocale } from "@/store/phone/slice";
import { selectEarlierCounters } from "@/store/records/selectors";

import { ChoiceSheet, Group, LinkRow } from "../ui";
import { useEraseConsequences } from "./useEraseConsequences";

export function EraseGroup(): ReactNode {
  const t = useTranslate();
  const consequences = useEraseConsequences();
  const locale = useAppSelector(selectLocale);
  const earlier = useAppSelector(selectEarlierCounters).length;
  const [asking, setAsking] = useState(false);
  const { busy, run } = useCommand();

  return (
    <>
      <Group>
        {earlier > 0 && (
          <LinkRow
            icon="undo"
            label={t("Earlier counters")}
            value={formatNumber(earlier, locale)}
            onPress={() => router.push("/earlier")}
          />
        )}
        <LinkRow
          icon="trash"
          label={t("Delete all data")}
          destructive
          busy={busy}
          onPress={() => setAsking(true)}
        />
      </Group>
      <ChoiceSheet
        visible={asking}
        title={t("Delete all data?")}
        message={consequences}
        choices={[
          {
            label: t("Delete everything"),
            variant: "destructive",
            onPress: () => run(deleteAllData(), msg("Couldn't delete your data. Try again.")),
          },
        ]}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
