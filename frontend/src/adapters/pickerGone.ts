import { Platform } from "react-native";

/** A little longer than a system sheet takes to slide away. */
const SLIDE_AWAY_MS = 600;

/**
 * An iPhone's pickers answer while they are still on screen, and nothing says when they have gone.
 * A sheet that is opened in between never appears.
 */
export async function pickerGone(): Promise<void> {
  if (Platform.OS === "ios") await new Promise((resolve) => setTimeout(resolve, SLIDE_AWAY_MS));
}
