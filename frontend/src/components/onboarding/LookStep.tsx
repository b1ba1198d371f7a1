import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CounterForm } from "@/domain/counterForm";
import { useCommand } from "@/hooks/useCommand";
import { type PhotoDraft, preparePhoto } from "@/store/photos/intake";
import { space } from "@/theme";

import { CounterCard } from "../counter/CounterCard";
import { LabelField } from "../counter/LabelField";
import { useCounterForm } from "../counter/useCounterForm";
import { CoverImage } from "../photos/CoverImage";
import { FocusPicker } from "../photos/FocusPicker";
import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { PhotoWash } from "../photos/PhotoWash";
import { usePhotoPicker } from "../photos/usePhotoPicker";
import { Button, RiseIn, Sheet } from "../ui";
import { StepScreen } from "./StepScreen";

interface Props {
  counter: CounterForm;
  photo: PhotoDraft | null;
  onPhoto: (photo: PhotoDraft) => void;
  onBack: (counter: CounterForm) => void;
  onNext: (counter: CounterForm) => void;
}

/** What the rest of the step needs; the card takes what is left. */
const FORM_HEIGHT = 410;

export function LookStep({ counter, photo, onPhoto, onBack, onNext }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const form = useCounterForm(counter, onNext);
  const { denied, pick } = usePhotoPicker();
  const { busy, run } = useCommand();
  const [focusing, setFocusing] = useState(false);

  const choosePhoto = (): void =>
    pick(1, ([image]) => run(preparePhoto(image), "Couldn't add that photo. Try again.", onPhoto));

  return (
    <StepScreen
      step={2}
      title="Make it yours"
      onBack={() => onBack(form.values)}
      footer={<Button label="Continue" disabled={busy} onPress={form.handleSubmit} />}
    >
      {denied && <PhotoAccessBanner />}
      <RiseIn>
        <CounterCard
          counter={{ ...form.values, countFormat: "days", firstDayIsOne: false }}
          minHeight={height - FORM_HEIGHT}
          picture={photo ? <CoverImage uri={photo.uri} photo={photo} /> : <PhotoWash />}
        >
          <View style={styles.controls}>
            <Button
              label={photo ? "Change photo" : "Add a photo"}
              icon={photo ? undefined : "photo"}
              variant="overPhoto"
              compact
              busy={busy}
              onPress={choosePhoto}
            />
            {photo && (
              <Button
                label="Set focus"
                variant="overPhoto"
                compact
                onPress={() => setFocusing(true)}
              />
            )}
          </View>
        </CounterCard>
      </RiseIn>
      <LabelField form={form} />
      {photo && (
        <Sheet
          visible={focusing}
          title="Focus point"
          onClose={() => setFocusing(false)}
          footer={<Button label="Keep this focus" onPress={() => setFocusing(false)} />}
        >
          <FocusPicker
            uri={photo.uri}
            photo={photo}
            onChange={(focus) => onPhoto({ ...photo, focus })}
          />
        </Sheet>
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
