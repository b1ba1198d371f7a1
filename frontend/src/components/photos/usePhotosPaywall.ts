import { useCommand } from "@/hooks/useCommand";
import { msg } from "@/locales";
import { editWidgetConfig } from "@/store/records/thunks";

import { openPaywall } from "../paywall/openPaywall";

/** The paywall promises a new photo each day, so unlocking it also sets the photos rotating. */
export function usePhotosPaywall(): (onUnlocked: () => void) => void {
  const { run } = useCommand();
  return (onUnlocked) =>
    openPaywall("photos", () => {
      run(
        editWidgetConfig({ rotation: true }),
        msg("Your photos don't rotate yet. Turn that on in Studio."),
      );
      onUnlocked();
    });
}
