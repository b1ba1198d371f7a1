import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { Occasion } from "@/domain/milestones/occasions";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { selectActivePhoto } from "@/store/plus/selectors";
import { selectCounter } from "@/store/records/selectors";
import { editCounter } from "@/store/records/thunks";
import { colors, sizes, space, withAlpha } from "@/theme";

import { CounterCard } from "../counter/CounterCard";
import { EditCounterSheet } from "../counter/EditCounterSheet";
import { Confetti } from "../dates/Confetti";
import { TugButton } from "../notes/TugButton";
import { CouplePhoto } from "../photos/CouplePhoto";
import { TheirTime } from "../sharing/TheirTime";
import { Button, IconButton, Segments } from "../ui";
import { Celebration } from "./Celebration";

interface Props {
  /** What it celebrates today. */
  occasion: Occasion | undefined;
}

export function FeaturedCard({ occasion }: Props): ReactNode {
  const t = useTranslate();
  const counter = useAppSelector(selectCounter);
  const photo = useAppSelector(selectActivePhoto);
  const { run } = useCommand();
  const [editing, setEditing] = useState(false);
  if (!counter) return null;

  const toggle = (
    <Segments
      label={t("Count in|spoken name of the choice between days and Y/M/D")}
      options={[
        { value: "days", label: t("Days|a way to count; at most 6 letters") },
        {
          value: "ymd",
          label: t("Y/M/D|years, months and days; at most 6 letters"),
          spoken: t("Y/M/D: years, months and days"),
        },
      ]}
      value={counter.countFormat}
      onChange={(countFormat) =>
        run(editCounter({ countFormat }), msg("Couldn't change the format. Try again."))
      }
      style={styles.toggle}
    />
  );

  return (
    <>
      <CounterCard
        marked
        counter={counter}
        picture={
          <>
            <CouplePhoto photo={photo} />
            {occasion && (
              <View style={styles.belowControls}>
                <Confetti key={occasion.key} />
              </View>
            )}
          </>
        }
        aside={toggle}
        footer={occasion && <Celebration occasion={occasion} label={counter.label} />}
      >
        <View style={styles.corner}>
          <TugButton />
          <TheirTime />
          {!photo && (
            <Button
              label={t("Add a photo")}
              icon="photo"
              variant="overPhoto"
              compact
              onPress={() => router.push("/photos")}
            />
          )}
        </View>
        <IconButton
          icon="pencil"
          label={t("Edit your counter")}
          variant="overPhoto"
          onPress={() => setEditing(true)}
        />
      </CounterCard>
      {editing && <EditCounterSheet counter={counter} onClosed={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    gap: space.sm,
  },
  belowControls: { position: "absolute", top: sizes.target + space.md, right: 0, left: 0 },
  toggle: { minWidth: 128, backgroundColor: withAlpha(colors.input, 0.85) },
});
