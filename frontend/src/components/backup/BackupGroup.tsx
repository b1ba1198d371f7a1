import { type ReactNode, useState } from "react";

import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { exportBackup, type Gaps } from "@/store/backup/exportBackup";

import { Group } from "../ui";
import { GapsBanner } from "./GapsBanner";
import { ImportSheets } from "./ImportSheets";
import { ProgressRow } from "./ProgressRow";
import { useImport } from "./useImport";
import { useLongCommand } from "./useLongCommand";

export function BackupGroup(): ReactNode {
  const t = useTranslate();
  const [gaps, setGaps] = useState<Gaps>();
  const exporting = useLongCommand();
  const flow = useImport();

  return (
    <>
      <Group
        title={t("Backup|heading, noun")}
        footnote={t(
          "One file holds your counter, photos, dates and notes. Anyone who has it can read it.",
        )}
      >
        <ProgressRow
          icon="upload"
          label={t("Export a backup")}
          command={exporting}
          onPress={() =>
            exporting.run(exportBackup, msg("Couldn't export your backup. Try again."), setGaps)
          }
        />
        <ProgressRow
          icon="download"
          label={t("Import a backup")}
          command={flow.checking}
          onPress={flow.choose}
        />
      </Group>
      {gaps && <GapsBanner {...gaps} />}
      <ImportSheets {...flow} />
    </>
  );
}
