import type { ReactNode } from "react";

import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { changeCloudAccount, turnOnCloud } from "@/store/lifecycle/restore";
import { selectSkippedItems, selectSyncOutcome } from "@/store/sync/slice";
import { syncNow } from "@/store/sync/syncNow";

import { SyncProgressRow } from "./SyncProgressRow";
import { Group, LinkRow, Row } from "../ui";
import { SyncBanner } from "./SyncBanner";
import { useSyncWords } from "./useSyncWords";

export function CloudGroup(): ReactNode {
  const t = useTranslate();
  const { cloud } = useServices();
  const { status } = useAppSelector(selectSyncOutcome);
  const skipped = useAppSelector(selectSkippedItems);
  const { icon, brief, detail } = useSyncWords();
  const { busy, run } = useCommand();
  const accountRow = cloud.chooseAccount && (
    <LinkRow
      icon="pair"
      label={t("Use another account")}
      onPress={() => run(changeCloudAccount(), msg("Couldn't change the account. Try again."))}
    />
  );
  if (status === "replaced" || status === "copy_gone" || status === "other_counter") {
    return (
      <>
        <SyncBanner />
        {accountRow && <Group>{accountRow}</Group>}
      </>
    );
  }

  return (
    <Group title={cloud.name}>
      <Row icon={icon} label={brief} detail={detail} />
      <SyncProgressRow />
      {skipped > 0 && (
        <Row
          icon="warning"
          label={t("{count, plural, one {# item skipped} other {# items skipped}}", {
            count: skipped,
          })}
          detail={t("Everything else is in sync. Updating SinceWe on both phones may help.")}
        />
      )}
      {status === "off" ? (
        <LinkRow
          icon="cloud"
          label={t("Turn on {cloud}", { cloud: cloud.name })}
          busy={busy}
          onPress={() =>
            run(turnOnCloud(), msg("Couldn't turn on {cloud}. Try again.", { cloud: cloud.name }))
          }
        />
      ) : (
        <LinkRow
          icon="refresh"
          label={t("Sync now")}
          busy={busy}
          onPress={() => run(syncNow(), msg("Couldn't sync. Try again."))}
        />
      )}
      {status !== "off" && accountRow}
    </Group>
  );
}
