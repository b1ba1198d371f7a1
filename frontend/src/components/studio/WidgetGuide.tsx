import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Segments } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";

import { GUIDES, type Place, PLACE_NAMES } from "./guideSteps";
import { PreviewStrip } from "./PreviewStrip";
import { StepRow } from "./StepRow";

/** The couple's live widgets, and the steps that place one. */
export function WidgetGuide(): ReactNode {
  const t = useTranslate();
  const guides = GUIDES[useServices().device.platform];
  const [place, setPlace] = useState<Place>("home");
  const { steps } = guides.find(({ value }) => value === place) ?? guides[0];
  const places = guides.map(({ value }) => ({ value, label: t(PLACE_NAMES[value]) }));

  return (
    <>
      {guides.length > 1 && (
        <Segments
          label={t("Where it goes|where the widget is placed")}
          options={places}
          value={place}
          onChange={setPlace}
        />
      )}
      <PreviewStrip place={place} />
      <View role="list">
        {steps.map(([action, detail], index) => (
          <StepRow
            key={action.id}
            number={index + 1}
            action={t(action)}
            detail={t(detail)}
            last={index === steps.length - 1}
          />
        ))}
      </View>
    </>
  );
}
