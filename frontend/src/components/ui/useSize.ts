import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { Size } from "@/domain/geometry";

/** A view's size, null until it has one, and the `onLayout` that measures it. */
export function useSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function measure({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return [size, measure];
}
