import { useAppSelector } from "@/hooks/useStore";
import { selectMediaNotesLeft } from "@/store/notes/selectors";

import { openPaywall } from "../paywall/openPaywall";

/** Goes on with a drawing or a photo, by way of the paywall once the free ones are used up. */
export function useMediaGate(): (goOn: () => void) => void {
  const allowed = useAppSelector((state) => selectMediaNotesLeft(state) > 0);
  return (goOn) => (allowed ? goOn() : openPaywall("mediaNotes", goOn));
}
