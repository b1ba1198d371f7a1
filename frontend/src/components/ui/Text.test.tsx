import { render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";

import { LocaleContext } from "./LocaleContext";
import { Text } from "./Text";

function styleOf(words, props) {
  render(<Text {...props}>{words}</Text>);
  return StyleSheet.flatten(screen.getByText(words).props.style);
}

test.each(["100일", "あと3日", "第100天"])("%s is neither tracked nor set tight", (words) => {
  expect(styleOf(words, { variant: "eyebrow" }).letterSpacing).toBe(0);
  expect(styleOf(words, { style: { fontSize: 20, lineHeight: 22 } }).lineHeight).toBe(26);
  expect(styleOf(words, { variant: "body" }).lineHeight).toBe(23);
});

test("a bold text names its weight for the system's font, except where that would cost our own", () => {
  const { fontWeight } = styleOf("1주년", { variant: "display" });
  expect(fontWeight).toBe(Platform.OS === "android" ? undefined : "bold");
  expect(styleOf("1주년", { variant: "body" }).fontWeight).toBeUndefined();
});

test("Latin text keeps its tracking, and is spoken in the app's language", () => {
  render(
    <LocaleContext value="de-DE">
      <Text variant="eyebrow">Nächstes</Text>
    </LocaleContext>,
  );
  expect(screen.getByText("Nächstes")).toHaveStyle({ letterSpacing: 1.4 });
  expect(screen.getByText("Nächstes")).toHaveProp("accessibilityLanguage", "de-DE");
});
