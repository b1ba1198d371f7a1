import type { View } from "react-native";

import type { Size } from "@/domain/geometry";

export interface ViewCapture {
  /** Draws a mounted view as a PNG of exactly `pixels`, and gives its temporary address. */
  capture(view: View, pixels: Size): Promise<string>;
}
