import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FONTS } from "@/domain/widget/fonts";

import { Text } from "../ui";

/** A note's words, in the hand that the widget writes them in. */
export function Handwriting({ style, ...rest }: ComponentProps<typeof Text>): ReactNode {
  return <Text style={[styles.hand, style]} {...rest} />;
}

const styles = StyleSheet.create({
  // The last letter leans out of its box, and a phone cuts off what does.
  hand: { fontFamily: FONTS.hand, fontSize: 24, lineHeight: 30, paddingRight: 3 },
});
