import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareSheet } from "@/services/ShareSheet";

import { copyText } from "./copyText";

export const shareSheet: ShareSheet = {
  shareText: async (message) => void (await Share.share({ message })),
  shareImage: (uri) => shareAsync(uri),
  copyText,
};
