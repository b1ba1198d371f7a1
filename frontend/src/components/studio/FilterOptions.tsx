import { memo, type ReactNode } from "react";
import Svg from "react-native-svg";

import { Chip } from "@/components/ui";
import { ScenePicture } from "@/components/widget/ScenePicture";
import { photoFile } from "@/domain/records/photoFile";
import { livePicture } from "@/domain/widget/counter/preview";
import { FILTERS } from "@/domain/widget/options";
import { useFileUri } from "@/hooks/useFileUri";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectActivePhoto } from "@/store/plus/selectors";

import { OptionSection } from "./OptionSection";
import { OptionTile } from "./OptionTile";
import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

const SAMPLE = { width: 55, height: 55 };

export const FilterOptions = memo(function FilterOptions({ draft }: Props): ReactNode {
  const t = useTranslate();
  const photo = useAppSelector(selectActivePhoto);
  const uri = useFileUri(photo && photoFile(photo.id));
  return (
    <OptionSection
      title={t("Filter|noun: a photo filter")}
      hint={photo ? undefined : t("Add a photo to see its filters.")}
    >
      {Object.entries(FILTERS).map(([filter, { name }]) => {
        const option = { label: t(name), ...draft.option("filter", filter) };
        if (!photo || !uri) return <Chip key={filter} {...option} />;
        const picture = livePicture(uri, { photo, filter }, { pixels: SAMPLE, blurred: false });
        return (
          <OptionTile key={filter} {...option}>
            <Svg {...SAMPLE}>
              <ScenePicture picture={picture} size={SAMPLE} />
            </Svg>
          </OptionTile>
        );
      })}
    </OptionSection>
  );
}, sameIn("filter"));
