import type { ReactNode } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { addFromBackup, replaceFromBackup } from "@/store/backup/importBackup";
import { selectIdentity } from "@/store/records/selectors";
import { selectChannel } from "@/store/sharing/selectors";
import type { State } from "@/store/types";

import { ChoiceSheet, Sheet, Text } from "../ui";
import { CommandProgress } from "./CommandProgress";
import { ContentsGroup } from "./ContentsGroup";
import type { Import } from "./useImport";

const ADD = { label: "Add what's missing", variant: "filled", how: addFromBackup } as const;
const REPLACE = { variant: "destructive", how: replaceFromBackup } as const;

const QUESTIONS = {
  empty: {
    message: undefined,
    answers: [{ ...REPLACE, label: "Import backup", variant: "filled" }],
  },
  alone: {
    message: "It takes the place of your counter, photos, dates and notes. That can't be undone.",
    answers: [{ ...REPLACE, label: "Replace everything" }],
  },
  inviting: {
    message: "Your invite is still open. Replacing your counter cancels it, and can't be undone.",
    answers: [ADD, { ...REPLACE, label: "Cancel invite and replace" }],
  },
  sharing: {
    message:
      "Photos and dates you add reach your partner too. Replacing can't be undone, and your partner keeps their copy.",
    answers: [ADD, { ...REPLACE, label: "Leave sharing and replace" }],
  },
} as const;

function selectSituation(state: State): keyof typeof QUESTIONS {
  const channel = selectChannel(state);
  if (channel) return channel.partner ? "sharing" : "inviting";
  return selectIdentity(state) ? "alone" : "empty";
}

export function ImportSheets({ backup, isAsking, applying, apply, dismiss }: Import): ReactNode {
  const { message, answers } = QUESTIONS[useAppSelector(selectSituation)];
  return (
    <>
      <ChoiceSheet
        visible={isAsking}
        title="Import this backup?"
        choices={answers.map(({ how, ...choice }) => ({ ...choice, onPress: () => apply(how) }))}
        onClose={dismiss}
      >
        {backup && <ContentsGroup manifest={backup.manifest} />}
        {message ? <Text tone="secondary">{message}</Text> : null}
      </ChoiceSheet>
      <Sheet visible={applying.busy} title="Importing…" onClose={applying.stop}>
        <Text tone="secondary">Keep SinceWe open until this is done.</Text>
        <CommandProgress label="Importing your backup" command={applying} />
      </Sheet>
    </>
  );
}
