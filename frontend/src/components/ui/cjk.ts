import { Platform, type TextStyle } from "react-native";

/** Korean, Japanese and Chinese. Our fonts lack them, so the system draws them in one of its own. */
const CJK = /[\u1100-\u11FF\u2E80-\u9FFF\uAC00-\uD7FF\uFF00-\uFFEF]/;

/** These scripts fill their whole square, which a tighter line would clip. */
const LEAST_LINE_HEIGHT = 1.3;

/** Beside a bold font. Android reads the weight from our file, and would drop that font if given one. */
export const CJK_BOLD: TextStyle = Platform.OS === "android" ? {} : { fontWeight: "bold" };

export function hasCjk(text: string): boolean {
  return CJK.test(text);
}

/** What a text in this style needs on top of it, once it holds CJK. */
export function cjkStyle({ fontFamily = "", fontSize = 0, lineHeight = 0 }: TextStyle): TextStyle {
  return {
    letterSpacing: 0,
    lineHeight: Math.max(lineHeight, Math.ceil(fontSize * LEAST_LINE_HEIGHT)),
    ...(fontFamily.endsWith("-Bold") && CJK_BOLD),
  };
}
