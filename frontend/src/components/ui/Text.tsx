import { type ReactNode, useContext } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { MAX_TEXT_GROWTH, type TextVariant, typography } from "@/theme";

import { cjkStyle, hasCjk } from "./cjk";
import { LocaleContext } from "./LocaleContext";
import { type Tone, useTone } from "./useTone";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
}

/** Large type grows less with the phone's text size, as the system's own does. */
const GROWTH: Partial<Record<TextVariant, number>> = {
  number: 1.1,
  code: 1.1,
  display: 1.3,
  title: 1.4,
  heading: 1.7,
};

export function Text({
  variant = "body",
  tone = "text",
  center,
  style,
  ...rest
}: TextProps): ReactNode {
  const color = useTone(tone);
  const locale = useContext(LocaleContext);
  const look = [styles[variant], { color }, center && styles.center, style];
  const isCjk = [rest.children].flat().some((part) => typeof part === "string" && hasCjk(part));
  return (
    <NativeText
      accessibilityLanguage={locale}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={GROWTH[variant] ?? MAX_TEXT_GROWTH}
      style={isCjk ? [look, cjkStyle(StyleSheet.flatten(look))] : look}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ ...typography, center: { textAlign: "center" } });
