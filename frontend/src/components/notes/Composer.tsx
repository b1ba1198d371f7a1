import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, useWindowDimensions, View } from "react-native";

import { noteTextRule } from "@/domain/notes/rules";
import { TEXT_LIMITS } from "@/domain/records/limits";
import { useCommand } from "@/hooks/useCommand";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTranslate } from "@/hooks/useTranslate";
import { msg } from "@/locales";
import { sendDraftText } from "@/store/notes/sendDraft";
import { draftEdited, selectDraft } from "@/store/notes/slice";
import { colors, MAX_TEXT_GROWTH, radii, sizes, space, typography, useAccent } from "@/theme";
import { characterCount } from "@sincewe/protocol/text";

import { IconButton, Text } from "../ui";
import { ComposerHints } from "./ComposerHints";
import { OpenLaterButton } from "./OpenLaterButton";
import { PhotoNoteButtons } from "./PhotoNoteButtons";
import { useMediaGate } from "./useMediaGate";

/** Past this text size, the hints would push the field under a small phone's keyboard. */
const LARGE_TEXT = 1.3;

export function Composer(): ReactNode {
  const t = useTranslate();
  const dispatch = useAppDispatch();
  const text = useAppSelector((state) => selectDraft(state).text);
  const ifAllowed = useMediaGate();
  const accent = useAccent();
  const { run, busy } = useCommand();
  const [focused, setFocused] = useState(false);
  const cramped = useWindowDimensions().fontScale > LARGE_TEXT && focused;

  const used = characterCount(text.trim());
  const sendable = noteTextRule.isValidSync(text);
  const tooLong = used > 0 && !sendable;

  return (
    <>
      {!cramped && <ComposerHints />}
      <View style={[styles.box, focused && styles.focused, tooLong && styles.invalid]}>
        <TextInput
          aria-label={t("Write a note")}
          placeholder={t("Write a note…")}
          multiline
          value={text}
          onChangeText={(typed) => dispatch(draftEdited({ text: typed }))}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_TEXT_GROWTH}
          placeholderTextColor={colors.muted}
          selectionColor={accent.shape}
          style={styles.input}
        />
        {tooLong && (
          <Text role="alert" variant="caption" tone="danger" style={styles.error}>
            {t("Keep it to {limit, number} characters.", { limit: TEXT_LIMITS.note })}
          </Text>
        )}
        <View style={styles.tools}>
          <IconButton
            icon="brush"
            label={t("Draw a note")}
            variant="plain"
            tone="secondary"
            onPress={() => ifAllowed(() => router.navigate("/draw"))}
          />
          <PhotoNoteButtons />
          <OpenLaterButton />
          <Text
            variant="caption"
            tone={tooLong ? "danger" : "muted"}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.count}
          >
            {used > 0 ? `${used}/${TEXT_LIMITS.note}` : ""}
          </Text>
          <IconButton
            icon="send"
            label={t("Send|button: a note")}
            variant="filled"
            tone="white"
            disabled={busy || !sendable}
            onPress={() => run(sendDraftText(), msg("Your note couldn't be saved. Try again."))}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.danger },
  input: {
    minHeight: sizes.target,
    maxHeight: 92,
    marginTop: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: 6,
    paddingBottom: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { paddingHorizontal: space.lg, paddingTop: space.xs },
  tools: { flexDirection: "row", alignItems: "center", paddingRight: 6, paddingBottom: 6 },
  count: { flex: 1, paddingRight: space.xs, textAlign: "right" },
});
