import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatAmount } from "@/domain/calendar";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";
import { selectPhotos } from "@/store/records/selectors";
import { colors, space } from "@/theme";

import { CouplePhoto } from "../photos/CouplePhoto";
import { Tile } from "../ui";

const TILTS = ["-7deg", "4deg", "-3deg"];

export function PhotosTile(): ReactNode {
  const t = useTranslate();
  const photos = useAppSelector(selectPhotos);
  const locale = useAppSelector(selectLocale);
  const title =
    photos.length > 0
      ? formatAmount(photos.length, "photo", locale)
      : t("Add your first|photo; in a narrow tile");
  return (
    <Tile eyebrow={t("Photos")} icon="photo" title={title} onPress={() => router.push("/photos")}>
      <View style={styles.prints}>
        {TILTS.map((rotate, place) => {
          const photo = photos[place];
          return (
            photo && (
              <View key={photo.id} style={[styles.print, { transform: [{ rotate }] }]}>
                <CouplePhoto photo={photo} />
              </View>
            )
          );
        })}
      </View>
    </Tile>
  );
}

const styles = StyleSheet.create({
  prints: { flexDirection: "row" },
  print: {
    width: 34,
    height: 42,
    marginRight: -space.md,
    borderRadius: space.xs,
    borderWidth: 2,
    borderColor: colors.text,
    overflow: "hidden",
  },
});
