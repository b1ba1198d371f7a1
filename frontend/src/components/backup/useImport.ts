import { useEffect, useState } from "react";

import { useCommand } from "@/hooks/useCommand";
import { msg } from "@/locales";
import { type Backup, chooseBackup } from "@/store/backup/chooseBackup";
import type { OnProgress } from "@/store/progress";
import type { Thunk } from "@/store/types";

import { type LongCommand, useLongCommand } from "./useLongCommand";

export interface Import {
  /** The one last chosen. It stays while its sheet slides away. */
  backup: Backup | null;
  isAsking: boolean;
  checking: LongCommand;
  applying: LongCommand;
  choose: () => void;
  apply: (how: (backup: Backup, onProgress: OnProgress) => Thunk) => void;
  dismiss: () => void;
}

export function useImport(): Import {
  const [backup, setBackup] = useState<Backup | null>(null);
  const [isAsking, setAsking] = useState(false);
  const checking = useLongCommand();
  const applying = useLongCommand();
  const { run } = useCommand();

  const inUse = isAsking || applying.busy ? backup : null;
  useEffect(() => {
    if (inUse) return () => run(() => inUse.close(), msg("Couldn't close the backup file."));
  }, [inUse, run]);

  return {
    backup,
    isAsking,
    checking,
    applying,
    choose: () =>
      checking.run(chooseBackup, msg("Couldn't read that file. Try again."), (chosen) => {
        setBackup(chosen);
        setAsking(chosen !== null);
      }),
    apply(how) {
      if (!backup) return;
      applying.run(
        (onProgress) => how(backup, onProgress),
        msg("Couldn't import your backup. Try again."),
      );
    },
    dismiss: () => setAsking(false),
  };
}
