import { type ReactNode, type Ref, useContext, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { colors, inputBox, MAX_TEXT_GROWTH, space, typography, useAccent } from "@/theme";
import { characterCount } from "@sincewe/protocol/text";

import { Field, type FieldProps } from "./Field";
import { LocaleContext } from "./LocaleContext";
import { Text } from "./Text";

interface Props extends FieldProps, TextInputProps {
  value: string;
  /** Shows a count. Longer text is kept, for the form to refuse, and never cut. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, limit, style, ...input }: Props): ReactNode {
  const accent = useAccent();
  const locale = useContext(LocaleContext);
  const [focused, setFocused] = useState(false);
  const used = characterCount(input.value);
  const count = limit !== undefined && (
    <Text variant="caption" tone={used > limit ? "danger" : "muted"}>{`${used}/${limit}`}</Text>
  );
  return (
    <Field label={label} hint={hint} error={error} aside={count}>
      <TextInput
        aria-label={label}
        accessibilityLanguage={locale}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_TEXT_GROWTH}
        placeholderTextColor={colors.muted}
        selectionColor={accent.shape}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputBox,
    paddingVertical: space.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  focused: { borderColor: colors.secondary, outlineStyle: "solid", outlineWidth: 0 },
  invalid: { borderColor: colors.danger },
});
