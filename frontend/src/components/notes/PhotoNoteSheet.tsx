import type { ReactNode } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { photoCaptionRule } from "@/domain/notes/rules";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectOpeningDay } from "@/store/notes/selectors";
import { sendPickedPhoto } from "@/store/notes/sendDraft";
import { openPhoneSettings } from "@/store/phone/openPhoneSettings";
import { selectLocale } from "@/store/phone/slice";
import { colors, radii, space } from "@/theme";

import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { Banner, Button, IconButton, Sheet, Text, TextField } from "../ui";
import type { PhotoNote } from "./usePhotoNote";

interface Props {
  note: PhotoNote;
  /** It shows once there is a photo, or a refusal to explain. */
  wanted: boolean;
  caption: string;
  onChangeCaption: (caption: string) => void;
  onClose: () => void;
}

/** Of the window's height, which leaves the caption in view on the smallest phone. */
const PREVIEW_SHARE = 0.36;

export function PhotoNoteSheet({
  note,
  wanted,
  caption,
  onChangeCaption,
  onClose,
}: Props): ReactNode {
  const t = useTranslate();
  const { photo, refusedBy, choose } = note;
  const dispatch = useAppDispatch();
  const opensOn = useAppSelector(selectOpeningDay);
  const locale = useAppSelector(selectLocale);
  const height = useWindowDimensions().height * PREVIEW_SHARE;
  const { run, busy } = useCommand();
  const fits = photoCaptionRule.isValidSync(caption);

  // The caption is in the footer, where the keyboard can't push it out of view.
  const footer = photo && (
    <>
      <TextField
        label={t("Caption|of a photo")}
        placeholder={t("Add a few words, if you like")}
        value={caption}
        onChangeText={onChangeCaption}
        limit={TEXT_LIMITS.photoCaption}
        error={
          fits
            ? undefined
            : t("Keep it to {limit, number} characters.", { limit: TEXT_LIMITS.photoCaption })
        }
        returnKeyType="done"
      />
      <Button
        label={
          opensOn
            ? t("Send for later|button: it goes now, and opens on a later day")
            : t("Send photo")
        }
        icon="send"
        busy={busy || note.busy || !wanted}
        disabled={!fits}
        onPress={() =>
          run(
            sendPickedPhoto(photo, caption),
            msg("That photo couldn't be sent. Try again."),
            onClose,
          )
        }
      />
    </>
  );
  const retake = { variant: "overPhoto", tone: "white", disabled: busy || note.busy } as const;

  return (
    <Sheet
      visible={wanted && (refusedBy !== null || photo !== null)}
      title={t("A photo note")}
      unsaved={caption.trim() !== ""}
      onClose={onClose}
      footer={footer}
    >
      {refusedBy === "photoLibrary" && <PhotoAccessBanner />}
      {refusedBy === "camera" && (
        <Banner
          kind="warning"
          icon="camera"
          title={t("Camera access is off")}
          message={t("Allow it in your phone's settings, or pick a photo that you already have.")}
          action={{ label: t("Open settings"), onPress: () => dispatch(openPhoneSettings()) }}
        />
      )}
      {photo && (
        <>
          <View>
            <Image
              aria-label={t("The photo you picked")}
              source={{ uri: photo.uri }}
              resizeMode="contain"
              style={[styles.preview, { height }]}
            />
            <View style={styles.retake}>
              <IconButton
                {...retake}
                icon="camera"
                label={t("Take another photo")}
                onPress={() => choose("camera")}
              />
              <IconButton
                {...retake}
                icon="photo"
                label={t("Pick another photo")}
                onPress={() => choose("photoLibrary")}
              />
            </View>
          </View>
          {opensOn && (
            <Text tone="accent" center>
              {t("It opens on {date}.|a sealed note", { date: formatDay(opensOn, locale) })}
            </Text>
          )}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { width: "100%", borderRadius: radii.card, backgroundColor: colors.ground },
  retake: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    gap: space.sm,
  },
});
