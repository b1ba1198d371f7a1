import type { ReactNode } from "react";

import { Button, IconButton } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";

import type { WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export function DraftActions({ draft }: Props): ReactNode {
  const t = useTranslate();
  const { changed, unlocked, saving, captionError } = draft;
  return (
    <>
      {changed && <IconButton icon="undo" label={t("Discard changes")} onPress={draft.discard} />}
      {changed && !unlocked ? (
        <Button
          compact
          icon="lock"
          label={t("Unlock|button that buys Plus, at most 12 letters")}
          onPress={() => draft.offerPlus()}
        />
      ) : (
        <Button
          compact
          label={t("Save")}
          variant={changed || saving ? "filled" : "quiet"}
          busy={saving}
          disabled={!saving && (!changed || captionError !== undefined)}
          onPress={draft.save}
        />
      )}
    </>
  );
}
