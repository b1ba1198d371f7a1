export interface Haptics {
  play(feel: "tap" | "success" | "tug"): void;
}
