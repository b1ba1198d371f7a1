import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";

import type { Haptics } from "@/services/Haptics";

import { log } from "./log";

const FEELS = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  tug: () => impactAsync(ImpactFeedbackStyle.Heavy),
};

export const haptics: Haptics = {
  play: (feel) => void FEELS[feel]().catch((error) => log.error("A haptic failed", error)),
};
