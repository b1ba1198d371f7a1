import { type ReactNode, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { useTranslate } from "@/hooks/useTranslate";
import { colors, MAX_TEXT_GROWTH, radii, sizes, space, typography, useAccent } from "@/theme";

import { goBack, Icon, IconButton } from "../../ui";

interface Props {
  value: string;
  onChange: (value: string) => void;
}

/** It takes the place of the screen's header, to leave the results room above a keyboard. */
export function SearchField({ value, onChange }: Props): ReactNode {
  const t = useTranslate();
  const accent = useAccent();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.row}>
      <IconButton icon="back" label={t("Back")} onPress={goBack} />
      <View style={[styles.box, focused && styles.focused]}>
        <Icon name="search" size={20} tone="secondary" />
        <TextInput
          role="searchbox"
          aria-label={t("Search your notes|in a search field, at most 22 letters")}
          placeholder={t("Search your notes|in a search field, at most 22 letters")}
          value={value}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_TEXT_GROWTH}
          placeholderTextColor={colors.muted}
          selectionColor={accent.shape}
          style={styles.input}
        />
        {value !== "" && (
          <IconButton
            icon="close"
            label={t("Clear the search")}
            variant="plain"
            tone="secondary"
            onPress={() => onChange("")}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.secondary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
