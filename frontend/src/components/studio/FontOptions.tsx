import { memo, type ReactNode } from "react";

import { SceneView } from "@/components/widget/SceneView";
import { fontSample } from "@/domain/widget/counter/preview";
import { NUMBER_FONTS } from "@/domain/widget/options";
import { styleNamed } from "@/domain/widget/styles";
import { useTranslate } from "@/hooks/useTranslate";

import { OptionSection } from "./OptionSection";
import { OptionTile } from "./OptionTile";
import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export const FontOptions = memo(
  function FontOptions({ draft }: Props): ReactNode {
    const t = useTranslate();
    const styleFont = styleNamed(draft.config.style).font;
    return (
      <OptionSection title={t("Number font")}>
        {Object.entries(NUMBER_FONTS).map(([id, { name, font = styleFont }]) => (
          <OptionTile key={id} label={t(name)} {...draft.option("font", id)}>
            <SceneView face={fontSample(font)} pictures={{}} />
          </OptionTile>
        ))}
      </OptionSection>
    );
  },
  sameIn("font", "style"),
);
