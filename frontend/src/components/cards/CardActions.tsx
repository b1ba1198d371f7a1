import { type ReactNode, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";

import { PhotoAccessBanner } from "@/components/photos/PhotoAccessBanner";
import { usePhotoDenial } from "@/components/photos/usePhotoDenial";
import { Button } from "@/components/ui";
import { CARD_SIZE } from "@/domain/cards/card";
import { useCommand } from "@/hooks/useCommand";
import { useServices } from "@/hooks/useServices";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { type CardChoices, saveCard, shareCard } from "@/store/cards/thunks";
import { space } from "@/theme";

import { type CardFace, CardView } from "./CardView";

interface Props {
  face: CardFace;
  choices: CardChoices;
}

/** Save and Share, which capture a copy of the card that is drawn pixel for pixel out of sight. */
export function CardActions({ face, choices }: Props): ReactNode {
  const t = useTranslate();
  const { viewCapture } = useServices();
  const [saving, sharing] = [useCommand(), useCommand()];
  const original = useRef<View>(null);
  const [denied, setDenied] = usePhotoDenial();
  const [settledIds, setSettledIds] = useState<Record<number, string | undefined>>({});
  const waiting = face.photos.some(({ id }, window) => id !== settledIds[window]);

  function capture(): Promise<string> {
    if (!original.current) throw new Error("The card has left the screen");
    return viewCapture.capture(original.current, CARD_SIZE);
  }

  function save(): void {
    const card = saveCard(choices, capture);
    saving.run(card, msg("Your card wasn't saved. Try again."), (outcome) =>
      setDenied(outcome === "denied"),
    );
  }

  function share(): void {
    const card = shareCard(choices, capture);
    sharing.run(card, msg("Your card wasn't shared. Try again."), () => setDenied(false));
  }

  return (
    <>
      {denied && (
        <PhotoAccessBanner
          message={t("Allow it in your phone's settings to save this card. Sharing still works.")}
        />
      )}
      <View style={styles.buttons}>
        <Button
          label={t("Save to Photos")}
          variant="quiet"
          busy={saving.busy}
          disabled={waiting}
          onPress={save}
          style={styles.button}
        />
        <Button
          label={t("Share|verb")}
          icon="share"
          busy={sharing.busy}
          disabled={waiting}
          onPress={share}
          style={styles.button}
        />
      </View>
      <View aria-hidden style={styles.outOfSight}>
        <CardView
          ref={original}
          face={face}
          width={CARD_SIZE.width / PixelRatio.get()}
          onPhotoSettled={(window, id) => setSettledIds((ids) => ({ ...ids, [window]: id }))}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  outOfSight: {
    position: "absolute",
    bottom: 0,
    left: -CARD_SIZE.width * 2,
    pointerEvents: "none",
  },
});
