import { Asset, getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";

import type { PhotoLibrary } from "@/services/PhotoLibrary";

import { pickImages } from "./pickImages";

const ADD_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  pick: pickImages,
  async save(uri) {
    const { granted } = await requestPermissionsAsync(ADD_ONLY, []);
    if (!granted) return "denied";
    await Asset.create(uri);
    return "saved";
  },
  hasAccess: async () => (await getPermissionsAsync(ADD_ONLY, [])).granted,
};
