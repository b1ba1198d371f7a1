import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Segments } from "@/components/ui";
import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";

import { GUIDES, type Place } from "./guideSteps";
import { PreviewStrip } from "./PreviewStrip";
import { StepRow } from "./StepRow";

/** The couple's live widgets, and the steps that place one. */
export function WidgetGuide(): ReactNode {
  const t = useTranslate();
  const guides = GUIDES[useServices().device.platform];
  const [place, setPlace] = useState<Place>("home");
  const { steps } = guides.find(({ value }) => value === place) ?? guides[0];

  return (
    <>
      {guides.length > 1 && (
        <Segments label={t("Where it goes")} options={guides} value={place} onChange={setPlace} />
      )}
      <PreviewStrip place={place} />
      <View role="list">
        {steps.map(([action, detail], index) => (
          <StepRow
            key={action}
            number={index + 1}
            action={action}
            detail={detail}
            last={index === steps.length - 1}
          />
        ))}
      </View>
    </>
  );
}
