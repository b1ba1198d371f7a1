import type { ReactNode } from "react";

import { formatDay } from "@/domain/calendar";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { selectLocale } from "@/store/phone/slice";
import { restoreOnNewPhone } from "@/store/sync/restore";
import { selectSyncOutcome } from "@/store/sync/slice";

import { Banner } from "../ui";

export function CloudCounterOffer(): ReactNode {
  const { cloud } = useServices();
  const outcome = useAppSelector(selectSyncOutcome);
  const locale = useAppSelector(selectLocale);
  const { busy, run } = useCommand();
  if (outcome.status !== "other_counter") return null;

  const { startDate, shared } = outcome.counter;
  const onPress = (): void =>
    run(restoreOnNewPhone(), "Couldn't restore your counter. Check your connection and try again.");
  return (
    <Banner
      kind="success"
      icon="cloud"
      title={`Your counter is in ${cloud.name}`}
      message={`It counts from ${formatDay(startDate, locale)}${shared ? ", shared with your partner" : ""}.`}
      action={{ label: "Restore your counter", busy, onPress }}
    />
  );
}
