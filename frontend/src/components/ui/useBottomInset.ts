import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "@/theme";

export const UnderTabBarContext = createContext(false);

/** How much of the screen's foot the home bar and the tab bar cover. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return bottom + (useContext(UnderTabBarContext) ? sizes.tabBar : 0);
}
