import type { ReactNode } from "react";

import { Group, LinkRow, TextField } from "@/components/ui";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { useTranslate } from "@/hooks/useTranslate";

import type { WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
  onFocus: () => void;
}

const EXAMPLE = "Still my favourite person";

export function CaptionField({ draft, onFocus }: Props): ReactNode {
  const t = useTranslate();
  if (!draft.unlocked) {
    return (
      <Group>
        <LinkRow
          locked
          icon="pencil"
          label={t("Caption")}
          detail={t("A few words of your own")}
          onPress={() => draft.offerPlus({ caption: EXAMPLE })}
        />
      </Group>
    );
  }
  return (
    <TextField
      label={t("Caption")}
      placeholder={EXAMPLE}
      returnKeyType="done"
      limit={TEXT_LIMITS.caption}
      value={draft.config.caption}
      error={draft.captionError}
      onChangeText={(caption) => draft.choose({ caption })}
      onFocus={onFocus}
    />
  );
}
