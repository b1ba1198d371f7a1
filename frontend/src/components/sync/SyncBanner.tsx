import type { ReactNode } from "react";

import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { restoreFromCloud, uploadAgain } from "@/store/lifecycle/restore";
import { selectSyncOutcome } from "@/store/sync/slice";

import { TwoCountersBanner } from "./TwoCountersBanner";
import { useSyncWords } from "./useSyncWords";
import { useLongCommand } from "../backup/useLongCommand";
import { Banner } from "../ui";

const FAILURE = msg("That didn't go through. Check your connection and try again.");

/** Speaks up only when sync needs something from the user. */
export function SyncBanner(): ReactNode {
  const t = useTranslate();
  const cloud = useServices().cloud.name;
  const outcome = useAppSelector(selectSyncOutcome);
  const { icon, brief, detail } = useSyncWords();
  const { busy, run } = useLongCommand();
  const look = { kind: "warning", icon, message: detail } as const;

  switch (outcome.status) {
    case "other_counter":
      return <TwoCountersBanner inCloud={outcome.counter} />;
    case "full":
    case "partner_full":
    case "account_on_hold":
    case "outdated":
      return <Banner {...look} title={brief} />;
    case "replaced":
      return (
        <Banner
          {...look}
          title={t("This phone is disconnected")}
          action={{
            label: t("Reconnect this phone"),
            busy,
            onPress: () => run(restoreFromCloud, FAILURE),
          }}
        />
      );
    case "copy_gone":
      return (
        <Banner
          {...look}
          title={t("Your counter isn't in this {cloud}", { cloud })}
          action={{ label: t("Save it there"), busy, onPress: () => run(uploadAgain, FAILURE) }}
        />
      );
    default:
      return null;
  }
}
