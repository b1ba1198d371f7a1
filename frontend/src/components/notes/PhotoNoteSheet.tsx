import type { ReactNode } from "react";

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

import { PhotoAccessBanner } from "../photos/PhotoAccessBanner";
import { Banner, Button, Sheet, Text, TextField } from "../ui";
import { PhotoPreview } from "./PhotoPreview";
import type { PhotoNote } from "./usePhotoNote";

interface Props {
  note: PhotoNote;
  /** It shows once there is a photo, or a refusal to explain. */
  wanted: boolean;
  caption: string;
  onChangeCaption: (caption: string) => void;
  onClose: () => void;
}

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
          <PhotoPreview photo={photo} disabled={busy || note.busy} onReplace={choose} />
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
