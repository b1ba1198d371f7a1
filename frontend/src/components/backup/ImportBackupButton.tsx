import type { ReactNode } from "react";

import { Button } from "../ui";
import { CommandProgress } from "./CommandProgress";
import { ImportSheets } from "./ImportSheets";
import { useImport } from "./useImport";

export function ImportBackupButton(): ReactNode {
  const flow = useImport();
  const { busy } = flow.checking;
  return (
    <>
      <Button label="Import a backup" variant="plain" busy={busy} onPress={flow.choose} />
      <CommandProgress label="Checking your backup" command={flow.checking} />
      <ImportSheets {...flow} />
    </>
  );
}
