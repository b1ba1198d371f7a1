import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Afterwards, Screen, useBottomInset } from "@/components/ui";
import { space } from "@/theme";

import { CaptionField } from "./CaptionField";
import { DateOptions } from "./DateOptions";
import { DraftActions } from "./DraftActions";
import { FilterOptions } from "./FilterOptions";
import { FontOptions } from "./FontOptions";
import { GuideGroup } from "./GuideGroup";
import { KeptWidgetBanner } from "./KeptWidgetBanner";
import { PhotoOptions } from "./PhotoOptions";
import { PreviewStage, type Surface } from "./PreviewStage";
import { StyleOptions } from "./StyleOptions";
import { useWidgetDraft } from "./useWidgetDraft";

/** On a shorter phone a fixed preview would leave the options no room, so it scrolls with them. */
const ROOMY_HEIGHT = 760;

export function StudioScreen(): ReactNode {
  const draft = useWidgetDraft();
  const [surface, setSurface] = useState<Surface>("medium");
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const paddingBottom = useBottomInset() + space.xxl;
  const stage = <PreviewStage config={draft.config} surface={surface} onSurface={setSurface} />;

  function makeRoomForKeyboard(): void {
    if (surface === "large") setSurface("medium");
  }

  return (
    <Screen title="Studio" action={<DraftActions draft={draft} />} scroll={false}>
      {roomy && <View style={styles.fixed}>{stage}</View>}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.options, { paddingBottom }]}
      >
        {!roomy && stage}
        {!draft.unlocked && <KeptWidgetBanner />}
        <Afterwards>
          <StyleOptions draft={draft} />
          <FontOptions draft={draft} />
          <FilterOptions draft={draft} />
          <CaptionField draft={draft} onFocus={makeRoomForKeyboard} />
          <PhotoOptions draft={draft} />
          <DateOptions draft={draft} />
          <GuideGroup />
        </Afterwards>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixed: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  options: { gap: space.xl, paddingHorizontal: space.gutter, paddingTop: space.sm },
});
