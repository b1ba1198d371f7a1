import { launchImageLibraryAsync } from "expo-image-picker";

import type { PickedImage } from "@/services/PhotoLibrary";

import { pickerGone } from "./pickerGone";

/** The system's picker hands over only what the user chooses, so it needs no permission. */
export async function pickImages(limit: number): Promise<PickedImage[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: "images",
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  await pickerGone();
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, fileName: fileName ?? null }));
}
