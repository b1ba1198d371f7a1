import { router } from "expo-router";
import { memo, type ReactNode } from "react";

import { Chip, Group, LinkRow, SwitchRow } from "@/components/ui";
import { COLLAGES } from "@/domain/widget/options";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectPhotos } from "@/store/records/selectors";

import { OptionSection } from "./OptionSection";
import { sameIn, type WidgetDraft } from "./useWidgetDraft";

interface Props {
  draft: WidgetDraft;
}

export const PhotoOptions = memo(
  function PhotoOptions({ draft }: Props): ReactNode {
    const t = useTranslate();
    const count = useAppSelector(selectPhotos).length;
    const { collage, rotation } = draft.config;
    const needsMore = count < 2 && (collage !== "none" || rotation);
    return (
      <>
        <OptionSection title={t("Collage")}>
          {Object.entries(COLLAGES).map(([id, { name }]) => (
            <Chip key={id} label={t(name)} {...draft.option("collage", id)} />
          ))}
        </OptionSection>
        <Group
          footnote={
            needsMore ? t("A collage and a daily photo each need two photos or more.") : undefined
          }
        >
          <SwitchRow
            icon="refresh"
            label={t("Rotate photos|switch: the photos take turns")}
            detail={t("A different one each day")}
            locked={!draft.unlocked}
            value={rotation}
            onChange={(value) => draft.option("rotation", value).onPress()}
          />
          <LinkRow
            icon="photo"
            label={count === 0 ? t("Add a photo") : t("Choose photos")}
            value={count === 0 ? undefined : String(count)}
            onPress={() => router.push("/photos")}
          />
        </Group>
      </>
    );
  },
  sameIn("collage", "rotation"),
);
