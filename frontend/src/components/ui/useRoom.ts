import { useWindowDimensions } from "react-native";

/** With less room than this, a row's words need its whole width. */
const CRAMPED_ROOM = 240;

/** The screen's width as its words feel it: larger text leaves less. */
export function useRoom(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

export function useIsCramped(): boolean {
  return useRoom() < CRAMPED_ROOM;
}
