import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, Knot } from "@/components/ui";
import { isBirthday } from "@/domain/milestones/birthday";
import type { Occasion } from "@/domain/milestones/occasions";
import { colors, radii } from "@/theme";

interface Props {
  occasion: Occasion;
  big: boolean;
  glowing: boolean;
  greyed: boolean;
}

/** An occasion's place on the thread: a heart for a big one, a cake for a birthday, or else a knot. */
export function OccasionKnot({ occasion, big, glowing, greyed }: Props): ReactNode {
  if (big) return <Icon name="heart" size={26} tone="gold" filled />;
  if (!isBirthday(occasion)) {
    return <Knot glowing={glowing} color={greyed ? colors.track : undefined} />;
  }
  return (
    <View style={styles.disc}>
      <Icon name="cake" size={18} tone={greyed ? "muted" : "accent"} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { padding: 5, borderRadius: radii.pill, backgroundColor: colors.raised },
});
