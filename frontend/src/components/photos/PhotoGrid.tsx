import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

import type { Photo } from "@/domain/records/model";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectAllowance } from "@/store/plus/selectors";
import { space } from "@/theme";

import { Text } from "../ui";
import { IntakeBanners } from "./IntakeBanners";
import { OverLimitBanner } from "./OverLimitBanner";
import { PhotoTile, TILE_MARGIN } from "./PhotoTile";
import type { PhotoIntake } from "./usePhotoIntake";

interface Props {
  photos: readonly Photo[];
  intake: PhotoIntake;
  onOpen: (photoId: string) => void;
  onHold: (photoId: string) => void;
}

export function PhotoGrid({ photos, intake, onOpen, onHold }: Props): ReactNode {
  const t = useTranslate();
  const limit = useAppSelector(selectAllowance).photos;
  const isOverLimit = photos.length > limit;
  const list = useRef<FlashListRef<Photo>>(null);
  const { denied, report } = intake;
  const hasBanner = denied || Boolean(report && report.unreadable.length + report.leftOut > 0);

  useEffect(() => {
    if (hasBanner) list.current?.scrollToTop();
  }, [hasBanner]);

  const header = (
    <View style={styles.header}>
      <IntakeBanners {...intake} />
      {isOverLimit && <OverLimitBanner count={photos.length} limit={limit} />}
      <Text variant="detail" tone="secondary">
        {limit > 1 && !isOverLimit
          ? t("{count, number} of {limit, number}. Tap to edit, or hold to delete.|photos", {
              count: photos.length,
              limit,
            })
          : t("Tap to edit, or hold to delete.")}
      </Text>
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={photos}
      numColumns={2}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      contentContainerStyle={styles.grid}
      renderItem={({ item, index }) => (
        <PhotoTile
          photo={item}
          place={index + 1}
          onPress={() => onOpen(item.id)}
          onLongPress={() => onHold(item.id)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.gutter - TILE_MARGIN },
  header: { gap: space.md, margin: TILE_MARGIN, marginBottom: space.lg },
});
