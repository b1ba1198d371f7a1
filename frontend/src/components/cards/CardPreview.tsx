import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSize } from "@/components/ui";
import { CARD_SIZE } from "@/domain/cards/card";
import { spokenCard } from "@/domain/cards/words";
import { colors, radii } from "@/theme";

import { type CardFace, CardView } from "./CardView";

interface Props {
  face: CardFace;
}

/** The card, as large as the room that the controls leave. */
export function CardPreview({ face }: Props): ReactNode {
  const [room, measure] = useSize();
  const width = room && Math.min(room.width, (room.height * CARD_SIZE.width) / CARD_SIZE.height);

  return (
    <View onLayout={measure} style={styles.room}>
      {width !== null && (
        <View
          accessible
          role="img"
          aria-label={spokenCard(face.words, face.design.figures)}
          style={styles.card}
        >
          <View aria-hidden>
            <CardView face={face} width={Math.floor(width)} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 240, alignItems: "center", justifyContent: "center" },
  card: {
    position: "absolute",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: "hidden",
  },
});
