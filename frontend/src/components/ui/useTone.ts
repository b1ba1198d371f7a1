import { colors, useAccent } from "@/theme";

export type Tone =
  "text" | "secondary" | "muted" | "white" | "accent" | "gold" | "green" | "danger";

export function useTone(tone: Tone): string {
  const accent = useAccent();
  return tone === "accent" ? accent.text : colors[tone];
}
