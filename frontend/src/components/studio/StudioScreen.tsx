import { type ReactNode, useDeferredValue, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Afterwards, Screen, useBottomInset } from "@/components/ui";
import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { CaptionField } from "./CaptionField";
import { CountdownOptions } from "./CountdownOptions";
import { DateOptions } from "./DateOptions";
import { DraftActions } from "./DraftActions";
import { FilterOptions } from "./FilterOptions";
import { FontOptions } from "./FontOptions";
import { GuideGroup } from "./GuideGroup";
import { KeptWidgetBanner } from "./KeptWidgetBanner";
import { PhotoOptions } from "./PhotoOptions";
import { PreviewStage, type Surface } from "./PreviewStage";
import { StyleOptions } from "./StyleOptions";
import { SurfaceSegments } from "./SurfaceSegments";
import { useWidgetDraft } from "./useWidgetDraft";

/** On a shorter phone the preview is smaller, and its sizes scroll away with the options. */
const ROOMY_HEIGHT = 760;

export function StudioScreen(): ReactNode {
  const t = useTranslate();
  const draft = useWidgetDraft();
  const [surface, setSurface] = useState<Surface>("medium");
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const paddingBottom = useBottomInset() + space.xxl;
  const sizes = <SurfaceSegments value={surface} onChange={setSurface} />;
  // The main preview answers a tap first.
  const laterDraft = useDeferredValue(draft);

  function makeRoomForKeyboard(): void {
    if (surface === "large") setSurface("medium");
  }

  return (
    <Screen title={t("Studio")} action={<DraftActions draft={draft} />} scroll={false}>
      <View style={styles.fixed}>
        <PreviewStage config={draft.config} surface={surface} compact={!roomy} />
        {roomy && sizes}
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.options, { paddingBottom }]}
      >
        {!roomy && sizes}
        {!draft.unlocked && <KeptWidgetBanner />}
        <Afterwards>
          <StyleOptions draft={draft} />
          <FontOptions draft={draft} />
          <FilterOptions draft={draft} />
          <CaptionField draft={draft} onFocus={makeRoomForKeyboard} />
          <PhotoOptions draft={draft} />
          <DateOptions draft={draft} />
          <CountdownOptions draft={laterDraft} />
          <GuideGroup />
        </Afterwards>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixed: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.sm },
  options: { gap: space.xl, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
