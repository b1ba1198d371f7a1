import { type ReactNode, useEffect, useState } from "react";

import type { OwnDate, Photo } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import type { Picks } from "@/domain/sharing/carryOver";
import { creditFor } from "@/domain/sharing/credit";
import { useCommand } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import type { Backup } from "@/store/backup/chooseBackup";
import { previewImage } from "@/store/counters/photoFiles";

import { CoverImage } from "../photos/CoverImage";
import { ItemPicker } from "../sharing/ItemPicker";

interface Props {
  backup: Backup;
  picks: Picks;
  onChange: (picks: Picks) => void;
}

/** For a backup from the time with an earlier partner, whose things must not reach this one unasked. */
export function BackupPicker({ backup, ...choice }: Props): ReactNode {
  const t = useTranslate();
  const { records, memberId } = backup.manifest;
  return (
    <ItemPicker
      {...choice}
      title={t("Share with your partner")}
      photos={Object.entries(records.photos).map(([id, photo]) => ({ ...photo, id }) as Photo)}
      dates={Object.entries(records.dates).map(([id, date]) => ({ ...date, id }) as OwnDate)}
      creditOf={({ addedBy }) =>
        addedBy && t(creditFor(addedBy === memberId, records.members[addedBy]?.nickname))
      }
      renderPhoto={(photo) => <BackupPhoto backup={backup} photo={photo} />}
    />
  );
}

function BackupPhoto({ backup, photo }: { backup: Backup; photo: Photo }): ReactNode {
  const [uri, setUri] = useState<string | null>(null);
  const { run } = useCommand();
  useEffect(() => {
    run(
      previewImage(photo.id, () => backup.read(photoFile(photo.id))),
      msg("A photo couldn't be shown."),
      setUri,
    );
  }, [run, backup, photo.id]);
  return uri && <CoverImage uri={uri} photo={photo} />;
}
