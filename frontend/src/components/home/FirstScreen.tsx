import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectCelebrations, selectIsQuiet } from "@/store/dates/selectors";
import { selectPartner } from "@/store/sharing/selectors";
import { selectUnreadNote } from "@/store/unread/selectors";
import { space } from "@/theme";

import { RiseIn, useBottomInset } from "../ui";
import { FeaturedCard } from "./FeaturedCard";
import { NextOccasionCard } from "./NextOccasionCard";
import { NoteCard } from "./NoteCard";
import { OccasionCard } from "./OccasionCard";
import { OnThisDayCard } from "./OnThisDayCard";

interface Props {
  /** Home's banners and header. */
  children: ReactNode;
}

/** Any more are under Today in Dates. */
const MOST_CELEBRATIONS = 3;

/** This much of the tiles shows as a sign that Home scrolls, unless a celebration needs the room. */
const TILES_PEEK = 48;

/** What Home shows without scrolling. The photo takes whatever room today's news leaves. */
export function FirstScreen({ children }: Props): ReactNode {
  const t = useTranslate();
  const [featured, ...others] = useAppSelector(selectCelebrations).slice(0, MOST_CELEBRATIONS);
  const unread = useAppSelector(selectUnreadNote);
  const name = useAppSelector((state) => selectPartner(state)?.nickname);
  const quiet = useAppSelector(selectIsQuiet);
  const room = useWindowDimensions().height - useSafeAreaInsets().top - useBottomInset();

  return (
    <View style={[styles.screen, { minHeight: featured ? room : room - TILES_PEEK }]}>
      {children}
      <RiseIn style={styles.featured}>
        <FeaturedCard occasion={featured} />
      </RiseIn>
      {unread && (
        <RiseIn key={unread.id} order={1}>
          <NoteCard
            note={unread}
            caption={name ? t("New note from {name}", { name }) : t("New note from your partner")}
            icon="note"
          />
        </RiseIn>
      )}
      <RiseIn order={1} style={styles.occasions}>
        {others.map((occasion) => (
          <OccasionCard key={occasion.key} occasion={occasion} />
        ))}
        <NextOccasionCard />
        {!quiet && <OnThisDayCard />}
      </RiseIn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { gap: space.md, paddingVertical: space.md, marginBottom: -space.md },
  featured: { flexGrow: 1 },
  occasions: { gap: space.md },
});
