import { getAppIconName, setAlternateAppIcon } from "expo-alternate-app-icons";

import type { AppIcons } from "@/services/AppIcons";

export const appIcons: AppIcons = {
  async choose(name) {
    // An iPhone announces every change, even to the icon that it already has.
    if (name !== getAppIconName()) await setAlternateAppIcon(name);
  },
};
