import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button, useSize } from "@/components/ui";
import { CARD_SIZE } from "@/domain/cards/card";
import { spokenCard } from "@/domain/cards/words";
import { useTranslate } from "@/hooks/useTranslate";
import { colors, radii } from "@/theme";

import { type CardFace, CardView } from "./CardView";

interface Props {
  face: CardFace;
  onPersonalise: () => void;
}

/** The button lies over the empty foot of the card, and hangs this far below it. */
const OVERHANG = 20;

/** The card, as large as the room that the controls leave. */
export function CardPreview({ face, onPersonalise }: Props): ReactNode {
  const t = useTranslate();
  const [room, measure] = useSize();
  const width =
    room && Math.min(room.width, ((room.height - OVERHANG) * CARD_SIZE.width) / CARD_SIZE.height);

  return (
    <View onLayout={measure} style={styles.room}>
      {width !== null && (
        <View
          accessible
          role="img"
          aria-label={spokenCard(face.words, face.design)}
          style={styles.card}
        >
          <View aria-hidden>
            <CardView face={face} width={Math.floor(width)} />
          </View>
        </View>
      )}
      <Button
        compact
        variant="quiet"
        icon="pencil"
        label={t("Personalise|button on a card")}
        onPress={onPersonalise}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 260, alignItems: "center", justifyContent: "flex-end" },
  button: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.raised },
  card: {
    position: "absolute",
    bottom: OVERHANG,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: "hidden",
  },
});
