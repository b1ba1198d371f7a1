import { memo, type ReactNode } from "react";

import { CounterPreview } from "@/components/widget/CounterPreview";
import { DEFAULT_WIDGET } from "@/domain/records/read";
import { STYLES } from "@/domain/widget/styles";
import { useTranslate } from "@/hooks/useTranslate";

import { OptionSection } from "./OptionSection";
import { OptionTile } from "./OptionTile";
import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export const StyleOptions = memo(function StyleOptions({ draft }: Props): ReactNode {
  const t = useTranslate();
  return (
    <OptionSection title={t("Style")}>
      {Object.entries(STYLES).map(([style, { name }]) => (
        <OptionTile key={style} label={t(name)} {...draft.option("style", style)}>
          <CounterPreview size="small" width={88} config={{ ...DEFAULT_WIDGET, style }} />
        </OptionTile>
      ))}
    </OptionSection>
  );
}, sameIn("style"));
