import { type ReactNode, useRef } from "react";
import type { TextInput } from "react-native";

import { Group, LinkRow, TextField } from "@/components/ui";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { useTranslate } from "@/hooks/useTranslate";

import type { WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
  onFocus: () => void;
}

export function CaptionField({ draft, onFocus }: Props): ReactNode {
  const t = useTranslate();
  const input = useRef<TextInput>(null);
  const example = t("Still my favourite person|an example caption, at most 30 characters");
  if (!draft.unlocked) {
    return (
      <Group>
        <LinkRow
          locked
          icon="pencil"
          label={t("Caption")}
          detail={t("A few words of your own")}
          onPress={() => draft.offerPlus({ caption: example }, () => input.current?.focus())}
        />
      </Group>
    );
  }
  return (
    <TextField
      ref={input}
      label={t("Caption")}
      placeholder={example}
      returnKeyType="done"
      limit={TEXT_LIMITS.caption}
      value={draft.config.caption}
      error={draft.captionError}
      onChangeText={(caption) => draft.choose({ caption })}
      onFocus={onFocus}
    />
  );
}
