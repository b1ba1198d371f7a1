import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { CouplePhoto } from "@/components/photos/CouplePhoto";
import { PhotoAccessBanner } from "@/components/photos/PhotoAccessBanner";
import { usePhotoPicker } from "@/components/photos/usePhotoPicker";
import { Button, Field } from "@/components/ui";
import type { CardPhoto } from "@/domain/cards/card";
import { useCommand } from "@/hooks/useCommand";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { preparePhoto } from "@/store/photos/intake";

import { ChoiceStrip } from "./ChoiceStrip";

interface Props {
  photos: readonly CardPhoto[];
  value: CardPhoto | null;
  onChange: (photo: CardPhoto) => void;
}

export function CardPhotoField({ photos, value, onChange }: Props): ReactNode {
  const t = useTranslate();
  const { denied, pick } = usePhotoPicker();
  const { busy, run } = useCommand();
  const shown = value?.uri ? [value, ...photos] : photos;

  function pickFromLibrary(): void {
    pick(1, ([image]) =>
      run(
        preparePhoto(image),
        msg("Couldn't use that photo. Try another."),
        ({ uri, width, height, focus }) => onChange({ id: uri, uri, width, height, focus }),
      ),
    );
  }

  return (
    <Field
      label={t("Photo")}
      hint={value?.uri ? t("This one stays only until you leave the card.|of a photo") : undefined}
    >
      {shown.length > 0 && (
        <ChoiceStrip
          label={t("Photo")}
          items={shown}
          chosenId={value?.id}
          spoken={(_, index) => t("Photo {position, number}", { position: index + 1 })}
          onChoose={onChange}
        >
          {(photo) => (
            <View style={styles.photo}>
              <CouplePhoto photo={photo} />
            </View>
          )}
        </ChoiceStrip>
      )}
      {denied && (
        <PhotoAccessBanner
          message={t("Allow it in your phone's settings to pick another photo.")}
        />
      )}
      <Button
        compact
        variant="quiet"
        icon="photo"
        label={t("Pick from your library")}
        busy={busy}
        onPress={pickFromLibrary}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 88 } });
