import type { IconName } from "./iconPaths";
import type { Tone } from "./useTone";

export const MESSAGE_LOOKS = {
  info: { icon: "info", tone: "secondary" },
  success: { icon: "check", tone: "green" },
  warning: { icon: "warning", tone: "gold" },
  error: { icon: "warning", tone: "danger" },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type MessageKind = keyof typeof MESSAGE_LOOKS;
