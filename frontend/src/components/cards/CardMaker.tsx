import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { openPaywall } from "@/components/paywall/openPaywall";
import { Chip, Options, Screen, Swatch } from "@/components/ui";
import { ACCENT_NAMES, accentNamed, ACCENTS, DEFAULT_ACCENT } from "@/domain/accents";
import type { CardStyles, CardWords } from "@/domain/cards/card";
import { useAppSelector } from "@/hooks/useStore";
import { selectKeptCard } from "@/store/cards/selectors";
import { selectAccentName, selectActivePhoto, selectAllowance } from "@/store/plus/selectors";
import { space } from "@/theme";

import { CardActions } from "./CardActions";
import { CardPreview } from "./CardPreview";

interface Props<Content> {
  title: string;
  /** Sits beside the title. */
  action?: ReactNode;
  milestoneKey: string;
  cardStyles: CardStyles<Content>;
  /** What unlocks every style after the first. */
  feature: "cardStyles" | "yearStats";
  content: Content;
  words: CardWords;
}

/** The screen on which a card is styled, then saved or shared. */
export function CardMaker<Content>(props: Props<Content>): ReactNode {
  const { title, action, milestoneKey, cardStyles, feature, content, words } = props;
  const allowance = useAppSelector(selectAllowance);
  const photo = useAppSelector(selectActivePhoto);
  const kept = useAppSelector((state) => selectKeptCard(state, milestoneKey));
  const appAccent = useAppSelector(selectAccentName);
  // A locked choice is remembered too, so that it is there on coming back with Plus.
  const [wantedStyle = kept?.style, setWantedStyle] = useState<string>();
  const [wantedAccent = kept?.accent ?? appAccent, setWantedAccent] = useState<string>();

  const [free] = cardStyles;
  const style = cardStyles.find(({ id }) => allowance[feature] && id === wantedStyle) ?? free;
  const accentName = allowance.accents ? wantedAccent : DEFAULT_ACCENT;
  const accent = accentNamed(accentName);
  const face = { design: style.design(accent, content), words, accent, photo };

  return (
    <Screen
      title={title}
      exit="back"
      action={action}
      contentStyle={styles.content}
      footer={
        <CardActions face={face} choices={{ milestoneKey, style: style.id, accent: accentName }} />
      }
    >
      <CardPreview face={face} />
      <View style={styles.options}>
        <Options label="Style" scroll>
          {cardStyles.map(({ id, name }) => {
            const locked = !allowance[feature] && id !== free.id;
            const choose = (): void => {
              setWantedStyle(id);
              if (locked) openPaywall(feature);
            };
            return (
              <Chip
                key={id}
                label={name}
                selected={id === style.id}
                locked={locked}
                onPress={choose}
              />
            );
          })}
        </Options>
        <Options label="Accent" scroll>
          {ACCENT_NAMES.map((name) => {
            const locked = !allowance.accents && name !== DEFAULT_ACCENT;
            const choose = (): void => {
              setWantedAccent(name);
              if (locked) openPaywall("accents");
            };
            return (
              <Swatch
                key={name}
                label={ACCENTS[name].title}
                color={ACCENTS[name].shape}
                selected={ACCENTS[name] === accent}
                locked={locked}
                onPress={choose}
              />
            );
          })}
        </Options>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  options: { gap: space.sm },
});
