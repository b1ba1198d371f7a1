import type { ReactNode } from "react";

import { Button, ProgressBar } from "../ui";
import { ImportSheets } from "./ImportSheets";
import { useImport } from "./useImport";

export function ImportBackupButton(): ReactNode {
  const flow = useImport();
  const { busy, progress } = flow.checking;
  return (
    <>
      <Button label="Import a backup" variant="plain" busy={busy} onPress={flow.choose} />
      {progress !== null && <ProgressBar label="Checking your backup" progress={progress} />}
      <ImportSheets {...flow} />
    </>
  );
}
