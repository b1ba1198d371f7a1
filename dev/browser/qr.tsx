import { type ReactElement, useEffect, useSyncExternalStore } from "react";
import { StyleSheet, Text, View } from "react-native";

import type { ViewfinderProps } from "@/services/QrReader";
import { colors, fonts } from "@/theme";

import type { Hardware } from "../phone/assembleServices";
import type { System } from "../phone/state";

const LONGEST_SIDE = 1600;

export function pretendQr(system: System): Hardware["qr"] {
  function Viewfinder({ onRead }: ViewfinderProps): ReactElement {
    const seen = useSyncExternalStore(system.subscribe, () => system.get().cameraSees);

    useEffect(() => {
      if (seen === null) return;
      system.set({ cameraSees: null });
      onRead(seen);
    }, [seen, onRead]);

    return (
      <View style={styles.picture}>
        <Text style={styles.words}>Pretend camera</Text>
      </View>
    );
  }

  return { Viewfinder, readImage };
}

async function readImage(uri: string): Promise<string | null> {
  const image = Object.assign(new Image(), { src: uri });
  const [{ default: jsQR }] = await Promise.all([import("jsqr"), image.decode()]);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const canvas = new OffscreenCanvas(width, height).getContext("2d")!;
  // A code with a clear ground would otherwise be black on black.
  canvas.fillStyle = "white";
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(image, 0, 0, width, height);
  return jsQR(canvas.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

const styles = StyleSheet.create({
  picture: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: "black" },
  words: { color: colors.muted, fontFamily: fonts.medium },
});
