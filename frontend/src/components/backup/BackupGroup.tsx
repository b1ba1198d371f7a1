import { type ReactNode, useState } from "react";

import { formatAmount } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { exportBackup, type Gaps } from "@/store/backup/exportBackup";
import { selectLocale } from "@/store/phone/slice";

import { Banner, Group } from "../ui";
import { ImportSheets } from "./ImportSheets";
import { ProgressRow } from "./ProgressRow";
import { useImport } from "./useImport";
import { useLongCommand } from "./useLongCommand";

export function BackupGroup(): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  const [gaps, setGaps] = useState<Gaps>({ files: 0, someNotes: false });
  const exporting = useLongCommand();
  const flow = useImport();
  const warning = gapsInWords(gaps, locale);

  return (
    <>
      <Group
        title={t("Backup")}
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
      {warning !== null && (
        <Banner
          kind="warning"
          title={warning}
          message={t(
            "It holds all that this phone could read. Let your cloud sync, then export again.",
          )}
        />
      )}
      <ImportSheets {...flow} />
    </>
  );
}

function gapsInWords({ files, someNotes }: Gaps, locale: string): string | null {
  if (files === 0) return someNotes ? "Your backup lacks a few notes" : null;
  const pictures = formatAmount(files, "picture", locale);
  return someNotes
    ? `Your backup lacks ${pictures} and a few notes`
    : `Your backup lacks ${pictures}`;
}
