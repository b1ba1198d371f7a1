import { type ReactNode, useState } from "react";

import { ownPicksIn } from "@/domain/backup/restore";
import type { Picks } from "@/domain/sharing/carryOver";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import type { Backup } from "@/store/backup/chooseBackup";
import { addFromBackup, replaceFromBackup } from "@/store/backup/importBackup";
import { selectIdentity, selectMemberId } from "@/store/records/selectors";
import { selectChannel, selectPartnerId } from "@/store/sharing/selectors";
import type { State } from "@/store/types";

import { BackupPicker } from "./BackupPicker";
import { ChoiceSheet, Sheet, Text } from "../ui";
import { CommandProgress } from "./CommandProgress";
import { ContentsGroup } from "./ContentsGroup";
import type { Import } from "./useImport";

const ADD = { label: msg("Add what's missing"), variant: "filled", how: addFromBackup } as const;
const REPLACE = { variant: "destructive", how: replaceFromBackup } as const;

const QUESTIONS = {
  empty: {
    message: undefined,
    answers: [{ ...REPLACE, label: msg("Import backup"), variant: "filled" }],
  },
  alone: {
    message: msg(
      "It takes the place of the counter you have now, which is kept under Earlier counters.|a backup",
    ),
    answers: [{ ...REPLACE, label: msg("Replace everything") }],
  },
  inviting: {
    message: msg(
      "Your invite is still open. Replacing your counter cancels it, and keeps that counter under Earlier counters.",
    ),
    answers: [ADD, { ...REPLACE, label: msg("Cancel invite and replace") }],
  },
  sharing: {
    message: msg(
      "Photos and dates you add reach your partner too. If you replace, your partner keeps their copy, and yours is kept under Earlier counters.",
    ),
    answers: [ADD, { ...REPLACE, label: msg("Leave sharing and replace") }],
  },
} as const;

function selectSituation(state: State): keyof typeof QUESTIONS {
  const channel = selectChannel(state);
  if (channel) return channel.partner ? "sharing" : "inviting";
  return selectIdentity(state) ? "alone" : "empty";
}

export function ImportSheets({ backup, isAsking, applying, apply, dismiss }: Import): ReactNode {
  const t = useTranslate();
  const { message, answers } = QUESTIONS[useAppSelector(selectSituation)];
  const selfId = useAppSelector(selectMemberId);
  const partnerId = useAppSelector(selectPartnerId);
  const [chosen, setChosen] = useState<{ backup: Backup; picks: Picks }>();
  const ownPicks =
    backup && answers[0] === ADD ? ownPicksIn(backup.manifest, { selfId, partnerId }) : null;
  const picks = (chosen?.backup === backup ? chosen.picks : ownPicks) ?? undefined;

  return (
    <>
      <ChoiceSheet
        visible={isAsking}
        title={t("Import this backup?")}
        choices={answers.map(({ how, label, variant }) => ({
          label: t(label),
          variant,
          onPress: () => apply((file, onProgress) => how(file, onProgress, picks)),
        }))}
        onClose={dismiss}
      >
        {backup && <ContentsGroup manifest={backup.manifest} />}
        {backup && picks && (
          <BackupPicker
            backup={backup}
            picks={picks}
            onChange={(changed) => setChosen({ backup, picks: changed })}
          />
        )}
        {message && <Text tone="secondary">{t(message)}</Text>}
      </ChoiceSheet>
      <Sheet visible={applying.busy} title={t("Importing…")} onClose={applying.stop}>
        <Text tone="secondary">{t("Keep SinceWe open until this is done.")}</Text>
        <CommandProgress label={t("Importing your backup")} command={applying} />
      </Sheet>
    </>
  );
}
