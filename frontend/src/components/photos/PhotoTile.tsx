import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { selectAdderName, selectPhotosInUse } from "@/store/photos/selectors";
import { selectActivePhoto } from "@/store/plus/selectors";
import { colors, radii, space } from "@/theme";

import { Icon, LockBadge, spokenOption, Text, Touchable } from "../ui";
import { CouplePhoto } from "./CouplePhoto";

interface Props {
  photo: Photo;
  /** Counted from 1. */
  place: number;
  onPress: () => void;
  onLongPress: () => void;
}

export const TILE_MARGIN = space.md / 2;

export function PhotoTile({ photo, place, ...presses }: Props): ReactNode {
  const isOnHome = useAppSelector((state) => selectActivePhoto(state)?.id === photo.id);
  const locked = !useAppSelector(selectPhotosInUse).some(({ id }) => id === photo.id);
  const adder = useAppSelector((state) => selectAdderName(state, photo));
  const spoken = `Photo ${place}, added by ${adder}${isOnHome ? ", on Home" : ""}`;

  const missing = (
    <View style={styles.missing}>
      <Icon name="cloud-off" tone="muted" />
      <Text variant="caption" tone="muted" center>
        Not on this phone
      </Text>
    </View>
  );

  return (
    <Touchable aria-label={spokenOption(spoken, locked)} style={styles.tile} {...presses}>
      <View style={styles.picture}>
        <CouplePhoto photo={photo} fallback={missing} />
        {locked && (
          <View style={styles.resting}>
            <LockBadge style={styles.lock} />
          </View>
        )}
        {isOnHome && (
          <View style={styles.badge}>
            <Icon name="heart" size={12} tone="white" filled />
            <Text variant="caption" tone="white" maxFontSizeMultiplier={1.4}>
              On Home
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" tone="secondary" numberOfLines={2}>{`Added by ${adder}`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: space.sm, marginHorizontal: TILE_MARGIN, marginBottom: space.lg },
  picture: {
    aspectRatio: 4 / 5,
    borderRadius: radii.group,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  missing: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.sm,
  },
  resting: { position: "absolute", inset: 0, backgroundColor: colors.overPhoto },
  lock: { top: space.sm, right: space.sm, padding: space.sm },
  badge: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overPhoto,
  },
});
