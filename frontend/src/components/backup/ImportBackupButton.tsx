import type { ReactNode } from "react";

import { useTranslate } from "@/hooks/useTranslate";

import { Button } from "../ui";
import { CommandProgress } from "./CommandProgress";
import { ImportSheets } from "./ImportSheets";
import { useImport } from "./useImport";

export function ImportBackupButton(): ReactNode {
  const t = useTranslate();
  const flow = useImport();
  const { busy } = flow.checking;
  return (
    <>
      <Button label={t("Import a backup")} variant="plain" busy={busy} onPress={flow.choose} />
      <CommandProgress label={t("Checking your backup")} command={flow.checking} />
      <ImportSheets {...flow} />
    </>
  );
}
