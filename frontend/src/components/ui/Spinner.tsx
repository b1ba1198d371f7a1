import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { useAccent } from "@/theme";

interface Props {
  /** What is being waited for; spoken only. */
  label: string;
  size?: "small" | "large";
}

export function Spinner({ label, size }: Props): ReactNode {
  return <ActivityIndicator aria-label={label} size={size} color={useAccent().shape} />;
}
