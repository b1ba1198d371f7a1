import type { ReactNode } from "react";

import { formatDay } from "@/domain/calendar";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { lookForCounter, restoreFromCloud } from "@/store/lifecycle/restore";
import { selectLocale } from "@/store/phone/slice";
import { selectLeaveTasks } from "@/store/sharing/selectors";
import { UNREADABLE_COPY } from "@/store/sync/adoptCatalog";
import { selectIsErasePending } from "@/store/sync/erase";
import { selectSyncOutcome } from "@/store/sync/slice";

import { useSyncWords } from "./useSyncWords";
import { CommandProgress } from "../backup/CommandProgress";
import { useLongCommand } from "../backup/useLongCommand";
import { Banner } from "../ui";

/** What a phone with no counter has to say about its cloud. */
export function CloudCounterOffer(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const outcome = useAppSelector(selectSyncOutcome);
  const locale = useAppSelector(selectLocale);
  const isErasing = useAppSelector(selectIsErasePending);
  const isLeaving = useAppSelector(selectLeaveTasks).length > 0;
  const { brief } = useSyncWords();
  const { busy, run } = useCommand();
  const restoring = useLongCommand();
  const { status } = outcome;

  if (status === "other_counter") {
    if (!outcome.counter)
      return (
        <Banner
          kind="warning"
          icon="cloud"
          title={t("{cloud} holds a counter", { cloud })}
          message={t(UNREADABLE_COPY)}
        />
      );
    const date = formatDay(outcome.counter.startDate, locale);
    const failure = msg("Couldn't restore your counter. Check your connection and try again.");
    return (
      <>
        <Banner
          kind="success"
          icon="cloud"
          title={t("Your counter is in {cloud}", { cloud })}
          message={t("It counts from {date}.|the counter", { date })}
          action={{
            label: t("Restore your counter"),
            busy: restoring.busy,
            onPress: () => restoring.run(restoreFromCloud, failure),
          }}
        />
        <CommandProgress label={t("Restoring your counter")} command={restoring} />
      </>
    );
  }
  if (status === "synced" || status === "unknown") return null;

  const action = {
    label: t("Try again"),
    busy,
    onPress: () => run(lookForCounter(), msg("Couldn't look in {cloud}. Try again.", { cloud })),
  };
  if (isErasing) {
    const message = t(
      "This phone is cleared. Keep SinceWe until it can reach {cloud}, or your copy stays there.",
      { cloud },
    );
    return (
      <Banner
        kind="warning"
        icon="cloud-off"
        title={t("{cloud} isn't cleared yet", { cloud })}
        message={message}
        action={action}
      />
    );
  }
  if (isLeaving) {
    const message = t(
      "Your partner may not know yet that you left. Keep SinceWe until this has passed.",
    );
    return <Banner kind="warning" title={brief} message={message} />;
  }
  if (status === "off") return null;
  return (
    <Banner
      icon="cloud-off"
      title={t("Couldn't look in {cloud}", { cloud })}
      message={
        status === "outdated"
          ? t("A newer SinceWe saved your counter. Update the app to restore it.")
          : t("If you saved a counter there before, it's still safe.")
      }
      action={{ ...action, label: t("Look again") }}
    />
  );
}
