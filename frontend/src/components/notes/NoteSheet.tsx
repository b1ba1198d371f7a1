import { router } from "expo-router";
import { type ComponentProps, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { heartedBy, involves, type Note, wordsOf } from "@/domain/notes/note";
import { reportRoute } from "@/domain/notes/routes";
import { useCommand } from "@/hooks/useCommand";
import { useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { copyWords } from "@/store/notes/keep";
import { selectPair } from "@/store/notes/selectors";
import { setHeart, unsendNote } from "@/store/notes/send";
import { selectMemberId } from "@/store/records/selectors";
import { colors, radii, space } from "@/theme";

import { ChoiceSheet } from "../ui";
import { Handwriting } from "./Handwriting";
import { useAuthorName } from "./useAuthorName";
import { useNote } from "./useNote";

interface Props {
  note: Note;
  visible: boolean;
  onClose: () => void;
}

type Choice = ComponentProps<typeof ChoiceSheet>["choices"][number];

/** A note's words, with what can be done to it. */
export function NoteSheet({ note: opened, visible, onClose }: Props): ReactNode {
  const t = useTranslate();
  const standing = useNote(opened);
  const note = standing ?? opened;
  const self = useAppSelector(selectMemberId);
  const pair = useAppSelector(selectPair);
  const author = useAuthorName(note);
  const { run } = useCommand();
  const [confirming, setConfirming] = useState(false);

  const words = wordsOf(note);
  const own = note.author === self;
  const hearted = heartedBy(note).includes(self);
  const heart: Choice = {
    label: hearted ? t("Take back your heart") : t("Put a heart on it|on a note"),
    icon: "heart",
    onPress: () => run(setHeart(note, !hearted), msg("Your heart couldn't be saved. Try again.")),
  };
  const copy: Choice = {
    label: note.caption ? t("Copy the caption") : t("Copy the text"),
    icon: "copy",
    onPress: () => run(copyWords(words ?? ""), msg("That couldn't be copied. Try again.")),
  };
  const unsend = {
    label: t("Unsend|verb: take a sent note back"),
    icon: "undo",
    variant: "destructive",
  } as const;
  const report: Choice = {
    label: t("Report|verb: tell support about an abusive note"),
    icon: "shield",
    onPress: () => router.push(reportRoute(note)),
  };
  const isShared = pair !== null && involves(note, pair.partner);
  const choices = [
    ...(isShared ? [heart] : []),
    ...(words ? [copy] : []),
    ...(isShared && own ? [{ ...unsend, onPress: () => setConfirming(true) }] : []),
    ...(own ? [] : [report]),
  ];

  return (
    <>
      <ChoiceSheet
        visible={visible && standing !== null}
        title={own ? t("Your note") : author}
        choices={choices}
        cancelLabel={t("Done")}
        onClose={onClose}
      >
        {words ? (
          <View style={styles.stage}>
            <Handwriting>{words}</Handwriting>
          </View>
        ) : null}
      </ChoiceSheet>
      <ChoiceSheet
        visible={confirming}
        title={t("Unsend this note?")}
        message={t(
          "It goes from both phones and from the widget, though it may have been seen already.|a note",
        )}
        choices={[
          {
            ...unsend,
            onPress: () => run(unsendNote(note), msg("That couldn't be unsent. Try again.")),
          },
        ]}
        cancelLabel={t("Keep it|the note")}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stage: {
    alignItems: "center",
    padding: space.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.ground,
  },
});
