import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { ALTERNATE_APP_ICONS } from "@/constants/appIcons";
import { clamp } from "@/domain/clamp";
import { colors, radii, space } from "@/theme";

import { AppIconTile } from "../settings/AppIconTile";
import { RiseIn } from "../ui";
import type { Wanted } from "./openPaywall";
import { CounterPreview } from "../widget/CounterPreview";

interface Props {
  wanted: Wanted;
}

const SHOWN_STYLES = ["polaroid", "heart", "stamp"];
const SIDE_SCALE = 0.78;

/** The couple's own photo in three Plus styles, with what they asked for in front. */
export function StyleFan({ wanted: { appIcon, accent, ...choices } }: Props): ReactNode {
  const width = Math.round(clamp(useWindowDimensions().height * 0.165, 104, 170));
  const icon = ALTERNATE_APP_ICONS.find(({ name }) => name === appIcon);
  const config = Object.keys(choices).length > 0 ? choices : { style: SHOWN_STYLES[0] };
  const [left, right] = SHOWN_STYLES.filter((style) => style !== config.style);

  return (
    <RiseIn style={styles.fan}>
      <View aria-hidden style={styles.left}>
        <CounterPreview
          size="small"
          width={width * SIDE_SCALE}
          config={{ style: left }}
          accent={accent}
        />
      </View>
      <View testID="wanted-option" style={[styles.front, icon && { borderRadius: width / 4 }]}>
        {icon ? (
          <AppIconTile icon={icon} side={width} />
        ) : (
          <CounterPreview size="small" width={width} config={config} accent={accent} />
        )}
      </View>
      <View aria-hidden style={styles.right}>
        <CounterPreview
          size="small"
          width={width * SIDE_SCALE}
          config={{ style: right }}
          accent={accent}
        />
      </View>
    </RiseIn>
  );
}

const OVERLAP = space.xxl + space.sm;

const styles = StyleSheet.create({
  fan: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  front: { zIndex: 1, borderRadius: radii.card, boxShadow: `0 8px 28px ${colors.backdrop}` },
  left: { marginRight: -OVERLAP, transform: [{ translateY: space.sm }, { rotate: "-8deg" }] },
  right: { marginLeft: -OVERLAP, transform: [{ translateY: space.sm }, { rotate: "8deg" }] },
});
