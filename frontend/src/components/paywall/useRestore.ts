import { useCommand } from "@/hooks/useCommand";
import { restorePurchases } from "@/store/plus/thunks";

import type { Action } from "../ui";

export function useRestore(): Action {
  const { busy, run } = useCommand();
  return {
    label: "Restore purchases",
    busy,
    onPress: () => run(restorePurchases(), "The store didn't restore your purchases. Try again."),
  };
}
