import isEqual from "fast-deep-equal";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectCredit, selectPhotosInUse } from "@/store/photos/selectors";
import { selectActivePhoto, selectHasPlus } from "@/store/plus/selectors";
import { colors, radii, space } from "@/theme";

import { Icon, LockBadge, Text, Touchable, useSpokenOption } from "../ui";
import { CouplePhoto } from "./CouplePhoto";

interface Props {
  photo: Photo;
  /** Counted from 1. */
  place: number;
  onPress: () => void;
  onLongPress: () => void;
}

export const TILE_MARGIN = space.md / 2;

const ON_HOME = msg("On Home|the photo that shows on the Home tab");
const NOT_IN_USE = msg("Not in use|badge on a photo");

export function PhotoTile({ photo, place, ...presses }: Props): ReactNode {
  const t = useTranslate();
  const isOnHome = useAppSelector((state) => selectActivePhoto(state)?.id === photo.id);
  const isInUse = useAppSelector(selectPhotosInUse).some(({ id }) => id === photo.id);
  const hasPlus = useAppSelector(selectHasPlus);
  const locked = !isInUse && !hasPlus;
  const badge = isOnHome ? ON_HOME : isInUse || locked ? null : NOT_IN_USE;
  const credit = t(useAppSelector((state) => selectCredit(state, photo), isEqual));
  const phrases = [t("Photo {place, number}", { place }), credit, badge && t(badge)];
  const spoken = useSpokenOption(phrases.filter(Boolean).join(", "), locked);

  const missing = (
    <View style={styles.missing}>
      <Icon name="cloud-off" tone="muted" />
      <Text variant="caption" tone="muted" center>
        {t("Not on this phone")}
      </Text>
    </View>
  );

  return (
    <Touchable aria-label={spoken} style={styles.tile} {...presses}>
      <View style={styles.picture}>
        <CouplePhoto photo={photo} fallback={missing} />
        {!isInUse && (
          <View style={styles.dimmed}>{locked && <LockBadge style={styles.lock} />}</View>
        )}
        {badge && (
          <View style={styles.badge}>
            {isOnHome && <Icon name="heart" size={12} tone="white" filled />}
            <Text
              variant="caption"
              tone="white"
              maxFontSizeMultiplier={1.4}
              style={styles.badgeText}
            >
              {t(badge)}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" tone="secondary">
        {credit}
      </Text>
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
  dimmed: { position: "absolute", inset: 0, backgroundColor: colors.overPhoto },
  lock: { top: space.sm, right: space.sm, padding: space.sm },
  badge: {
    position: "absolute",
    top: space.sm,
    left: space.sm,
    maxWidth: "88%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.overPhoto,
  },
  badgeText: { flexShrink: 1 },
});
