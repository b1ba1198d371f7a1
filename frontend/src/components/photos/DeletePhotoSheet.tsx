import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/records/model";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { deletePhoto } from "@/store/photos/thunks";
import { selectPartnerId } from "@/store/sharing/selectors";
import { radii, space } from "@/theme";

import { ChoiceSheet, Text } from "../ui";
import { CouplePhoto } from "./CouplePhoto";

interface Props {
  photo: Photo;
  visible: boolean;
  onClose: () => void;
}

export function DeletePhotoSheet({ photo, ...sheet }: Props): ReactNode {
  const t = useTranslate();
  const isShared = useAppSelector(selectPartnerId) !== null;
  const { run } = useCommand();
  const onPress = (): void =>
    run(deletePhoto(photo.id), msg("Couldn't delete that photo. Try again."));
  return (
    <ChoiceSheet
      title={t("Delete this photo?")}
      choices={[{ label: t("Delete photo"), variant: "destructive", onPress }]}
      cancelLabel={t("Keep it")}
      {...sheet}
    >
      <View style={styles.row}>
        <View style={styles.picture}>
          <CouplePhoto photo={photo} />
        </View>
        <Text tone="secondary" style={styles.words}>
          {isShared
            ? t(
                "It leaves SinceWe on both your phones. The original stays in the library it came from.|a photo",
              )
            : t("It leaves SinceWe. The original stays in the library it came from.|a photo")}
        </Text>
      </View>
    </ChoiceSheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.lg },
  picture: { width: 72, height: 90, borderRadius: radii.input, overflow: "hidden" },
  words: { flex: 1 },
});
