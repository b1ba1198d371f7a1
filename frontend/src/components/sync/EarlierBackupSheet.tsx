import type { ReactNode } from "react";

import { useSetAsideDate } from "../sharing/useSetAsideDate";
import { ChoiceSheet } from "../ui";
import type { CloudRestore } from "./useCloudRestore";

export function EarlierBackupSheet({ restore }: { restore: CloudRestore }): ReactNode {
  const startDate = useSetAsideDate();
  return (
    <ChoiceSheet
      visible={restore.asking}
      title="Replace your earlier backup?"
      message={`This phone keeps one backup, and the counter you have now becomes it. Your earlier one${startDate ? `, which counts from ${startDate},` : ""} is deleted. This can't be undone.`}
      choices={[{ label: "Replace it", variant: "destructive", onPress: restore.confirm }]}
      onClose={restore.stopAsking}
    />
  );
}
