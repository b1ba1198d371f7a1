import { type ReactNode, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CounterForm } from "@/domain/counterForm";
import { useCommand } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { startOwnCounter } from "@/store/onboarding/thunks";
import { type PhotoDraft, preparePhoto } from "@/store/photos/intake";
import { space } from "@/theme";

import { CounterCard } from "../counter/CounterCard";
import { LabelField } from "../counter/LabelField";
import { useCounterForm } from "../counter/useCounterForm";
import { CoverImage } from "../photos/CoverImage";
import { CropSheet } from "../photos/CropSheet";
import { FocusPicker } from "../photos/FocusPicker";
import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { PhotoWash } from "../photos/PhotoWash";
import { usePhotoPicker } from "../photos/usePhotoPicker";
import { CloudCounterOffer } from "../sync/CloudCounterOffer";
import { Button, RiseIn, Screen } from "../ui";
import { StepCount } from "./StepCount";
import { useAndroidBack } from "./useAndroidBack";

interface Props {
  counter: CounterForm;
  photo: PhotoDraft | null;
  onPhoto: (photo: PhotoDraft) => void;
  onBack: (counter: CounterForm) => void;
}

/** What the rest of the step needs; the card takes what is left. */
const FORM_HEIGHT = 410;

export function LookStep({ counter, photo, onPhoto, onBack }: Props): ReactNode {
  const t = useTranslate();
  const { height } = useWindowDimensions();
  const starting = useCommand();
  const form = useCounterForm(counter, (answers) =>
    starting.run(startOwnCounter(answers, photo), msg("Couldn't start your counter. Try again.")),
  );
  const { denied, pick } = usePhotoPicker();
  const { busy, run } = useCommand();
  const [cropping, setCropping] = useState(false);
  const goBack = (): void => onBack(form.values);
  useAndroidBack(goBack);

  function showCrop(draft: PhotoDraft): void {
    onPhoto(draft);
    setCropping(true);
  }

  const choosePhoto = (): void =>
    pick(1, ([image]) =>
      run(preparePhoto(image), msg("Couldn't add that photo. Try again."), showCrop),
    );

  return (
    <Screen
      title={t("Make it yours|the counter")}
      exit="back"
      onExit={goBack}
      action={<StepCount step="look" />}
      footer={
        <Button
          label={t("Continue")}
          busy={starting.busy}
          disabled={busy}
          onPress={form.handleSubmit}
        />
      }
    >
      <CloudCounterOffer />
      {denied && <PhotoAccessBanner />}
      <RiseIn>
        <CounterCard
          counter={{ ...form.values, countFormat: "days", firstDayIsOne: false }}
          minHeight={height - FORM_HEIGHT}
          picture={photo ? <CoverImage uri={photo.uri} photo={photo} /> : <PhotoWash />}
        >
          <View style={styles.controls}>
            <Button
              label={photo ? t("Change photo") : t("Add a photo")}
              icon={photo ? undefined : "photo"}
              variant="overPhoto"
              compact
              busy={busy}
              onPress={choosePhoto}
            />
            {photo && (
              <Button
                label={t("Adjust crop")}
                variant="overPhoto"
                compact
                onPress={() => setCropping(true)}
              />
            )}
          </View>
        </CounterCard>
      </RiseIn>
      <LabelField form={form} />
      {photo && (
        <CropSheet visible={cropping} onClose={() => setCropping(false)}>
          <FocusPicker
            key={photo.uri}
            uri={photo.uri}
            photo={photo}
            onChange={(focus) => onPhoto({ ...photo, focus })}
          />
        </CropSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
