import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { formatDay } from "@/domain/calendar";
import { labelName } from "@/domain/label";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectLocale } from "@/store/phone/slice";
import { selectActivePhoto } from "@/store/plus/selectors";
import { selectCounter } from "@/store/records/selectors";
import { radii } from "@/theme";

import { EditCounterSheet } from "../counter/EditCounterSheet";
import { sinceLine } from "../counter/sinceLine";
import { CouplePhoto } from "../photos/CouplePhoto";
import { Card, Icon, Text } from "../ui";

export function CoupleCard(): ReactNode {
  const t = useTranslate();
  const counter = useAppSelector(selectCounter);
  const photo = useAppSelector(selectActivePhoto);
  const locale = useAppSelector(selectLocale);
  const [editing, setEditing] = useState(false);
  if (!counter) return null;

  const label = labelName(counter.label, locale);
  const since = sinceLine(counter.label, formatDay(counter.startDate, locale), locale);
  return (
    <>
      <Card
        aria-label={t("{label}. {since}. Change|spoken for a card that edits the counter", {
          label,
          since,
        })}
        onPress={() => setEditing(true)}
        style={styles.card}
      >
        <View aria-hidden style={styles.photo}>
          <CouplePhoto photo={photo} />
        </View>
        <View style={styles.words}>
          <Text variant="heading">{label}</Text>
          <Text variant="detail" tone="secondary">
            {since}
          </Text>
        </View>
        <Icon name="pencil" size={20} tone="muted" />
      </Card>
      {editing && <EditCounterSheet counter={counter} onClosed={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  photo: { width: 56, height: 56, borderRadius: radii.group, overflow: "hidden" },
  words: { flex: 1 },
});
