import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { space } from "@/theme";

import { Text } from "../ui";
import type { Wanted } from "./openPaywall";
import { pitchFor } from "./pitches";
import { StyleFan } from "./StyleFan";

interface Props {
  feature: string | undefined;
  wanted: Wanted;
  /** A banner follows, and on a short phone takes the picture's place. */
  hasBanner: boolean;
}

/** On a shorter phone the full header would push the plans out of view. */
const ROOMY_HEIGHT = 700;

export function PitchHeader({ feature, wanted, hasBanner }: Props): ReactNode {
  const t = useTranslate();
  const isRoomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const { title, sentence } = pitchFor(feature);
  return (
    <>
      {(isRoomy || !hasBanner) && <StyleFan wanted={wanted} />}
      <View style={styles.pitch}>
        <Text role="heading" variant="display" center style={!isRoomy && styles.smallTitle}>
          {t(title)}
        </Text>
        <Text variant={isRoomy ? "body" : "detail"} tone="secondary" center style={styles.sentence}>
          {t(sentence)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: "center", gap: space.xs },
  smallTitle: { fontSize: 26, lineHeight: 30 },
  sentence: { maxWidth: 270 },
});
