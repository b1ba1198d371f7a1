import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import type { OwnDate, Photo } from "@/domain/records/model";
import type { Picks } from "@/domain/sharing/carryOver";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";
import { colors, radii, space, useAccent } from "@/theme";

import { Group, Icon, Row, Touchable } from "../ui";

interface Props {
  title: string;
  photos: readonly Photo[];
  dates: readonly OwnDate[];
  picks: Picks;
  onChange: (picks: Picks) => void;
  /** A sentence that says who added an item. */
  creditOf: (item: Photo | OwnDate) => string | undefined;
  renderPhoto: (photo: Photo) => ReactNode;
}

/** Photos and dates to tick one by one, before any of them can reach a partner. */
export function ItemPicker({
  title,
  photos,
  dates,
  picks,
  onChange,
  creditOf,
  renderPhoto,
}: Props): ReactNode {
  const t = useTranslate();
  const locale = useAppSelector(selectLocale);
  if (photos.length + dates.length === 0) return null;

  function toggle(kind: keyof Picks, id: string): void {
    const others = picks[kind].filter((each) => each !== id);
    onChange({ ...picks, [kind]: picks[kind].includes(id) ? others : [...others, id] });
  }

  return (
    <Group title={title}>
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              role="checkbox"
              aria-label={[t("Photo {place, number}", { place: index + 1 }), creditOf(photo)]
                .filter(Boolean)
                .join(". ")}
              aria-checked={picks.photos.includes(photo.id)}
              style={styles.photo}
              onPress={() => toggle("photos", photo.id)}
            >
              {renderPhoto(photo)}
              {!picks.photos.includes(photo.id) && <View style={styles.dimmed} />}
              <Tick isOn={picks.photos.includes(photo.id)} />
            </Touchable>
          ))}
        </View>
      )}
      {dates.map((date) => (
        <Touchable
          key={date.id}
          role="checkbox"
          aria-checked={picks.dates.includes(date.id)}
          onPress={() => toggle("dates", date.id)}
        >
          <Row
            label={date.title}
            detail={[formatDay(date.date, locale, "dayAndMonth"), creditOf(date)]
              .filter(Boolean)
              .join(" · ")}
          >
            <Tick isOn={picks.dates.includes(date.id)} />
          </Row>
        </Touchable>
      ))}
    </Group>
  );
}

function Tick({ isOn }: { isOn: boolean }): ReactNode {
  const { shape } = useAccent();
  return (
    <View style={[styles.tick, isOn && { backgroundColor: shape, borderColor: shape }]}>
      {isOn && <Icon name="check" size={16} tone="white" />}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, padding: space.md },
  photo: {
    width: 68,
    height: 68,
    alignItems: "flex-end",
    padding: space.xs,
    borderRadius: radii.input,
    overflow: "hidden",
  },
  dimmed: { position: "absolute", inset: 0, backgroundColor: colors.overPhoto },
  tick: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.secondary,
  },
});
