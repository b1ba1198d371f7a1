import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { openPaywall } from "@/components/paywall/openPaywall";
import { Chip, Options, Screen, Swatch } from "@/components/ui";
import { ACCENT_NAMES, accentNamed, ACCENTS, DEFAULT_ACCENT } from "@/domain/accents";
import {
  type CardNote,
  type CardPhoto,
  type CardStyles,
  type CardWords,
  distinctPhotos,
} from "@/domain/cards/card";
import { withOwnLine } from "@/domain/cards/ownLine";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { selectKeptLook } from "@/store/cards/selectors";
import { selectAccentName, selectAllowance } from "@/store/plus/selectors";
import { space } from "@/theme";

import { CardActions } from "./CardActions";
import { CardPreview } from "./CardPreview";
import { PersonaliseSheet } from "./PersonaliseSheet";
import { useTouches } from "./useTouches";

interface Props<Content> {
  title: string;
  /** Sits beside the title. */
  action?: ReactNode;
  milestoneKey: string;
  cardStyles: CardStyles<Content>;
  /** What unlocks every style after the first. */
  feature: "cardStyles" | "yearStats";
  /** The style that it opens in with Plus, if not the first. */
  plusStyle?: string;
  content: Content;
  words: CardWords;
  /** The photos that belong to the card's day or year, the best first. */
  ownPhotos: readonly CardPhoto[];
  /** What the user may put on a style that has a place for a note. */
  notes?: readonly CardNote[];
}

/** The screen on which a card is styled, then saved or shared. */
export function CardMaker<Content>(props: Props<Content>): ReactNode {
  const t = useTranslate();
  const {
    title,
    action,
    milestoneKey,
    cardStyles,
    feature,
    plusStyle,
    content,
    words,
    ownPhotos,
    notes,
  } = props;
  const allowance = useAppSelector(selectAllowance);
  const kept = useAppSelector((state) => selectKeptLook(state, milestoneKey));
  const appAccent = useAppSelector(selectAccentName);
  const [wantedStyle = kept?.style ?? plusStyle, setWantedStyle] = useState<string>();
  const [wantedAccent = kept?.accent ?? appAccent, setWantedAccent] = useState<string>();

  const [free] = cardStyles;
  const style = cardStyles.find(({ id }) => allowance[feature] && id === wantedStyle) ?? free;
  const accentName = allowance.accents ? wantedAccent : DEFAULT_ACCENT;
  const accent = accentNamed(accentName);
  const choices = { milestoneKey, style: style.id, accent: accentName };

  const [personalising, setPersonalising] = useState(false);
  const { apply, ...personal } = useTouches(choices, ownPhotos);
  const { photo, line, noteId } = personal.touches;
  const note = notes?.find(({ id }) => id === noteId);
  const design = withOwnLine(style.design(accent, content, t, note), line);
  const windows = 1 + (design.morePhotos?.length ?? 0);
  const photos = distinctPhotos(photo ? [photo, ...ownPhotos] : []).slice(0, windows);
  const face = { design, words, accent, photos };

  return (
    <Screen
      title={title}
      exit="back"
      action={action}
      contentStyle={styles.content}
      footer={<CardActions face={face} choices={choices} />}
    >
      <CardPreview face={face} onPersonalise={() => setPersonalising(true)} />
      <View style={styles.options}>
        <Options label={t("Style")} scroll>
          {cardStyles.map(({ id, name }) => {
            const locked = !allowance[feature] && id !== free.id;
            const choose = (): void => setWantedStyle(id);
            return (
              <Chip
                key={id}
                label={t(name)}
                selected={id === style.id}
                locked={locked}
                onPress={locked ? () => openPaywall(feature, choose) : choose}
              />
            );
          })}
        </Options>
        <Options label={t("Accent|accent colour")} scroll>
          {ACCENT_NAMES.map((name) => {
            const locked = !allowance.accents && name !== DEFAULT_ACCENT;
            const choose = (): void => setWantedAccent(name);
            return (
              <Swatch
                key={name}
                label={t(ACCENTS[name].title)}
                color={ACCENTS[name].shape}
                selected={ACCENTS[name] === accent}
                locked={locked}
                onPress={locked ? () => openPaywall("accents", choose, { accent: name }) : choose}
              />
            );
          })}
        </Options>
      </View>
      <PersonaliseSheet
        {...personal}
        visible={personalising}
        notes={style.hasPlaceForNote ? notes : undefined}
        onApply={(touches) => apply(touches, () => setPersonalising(false))}
        onClose={() => setPersonalising(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  options: { gap: space.sm },
});
