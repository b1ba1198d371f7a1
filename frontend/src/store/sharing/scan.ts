import { codeInLink } from "@/domain/sharing/code";
import { Obstacle } from "@/domain/sharing/Obstacle";

import type { Thunk } from "../types";

export function askForCamera(): Thunk {
  return async (_, __, { qr }) => {
    if ((await qr.requestCamera()) === "denied") throw new Obstacle("camera_denied");
  };
}

/** Null if the user picked nothing. */
export function codeFromImage(): Thunk<Promise<string | null>> {
  return async (_, __, { photoLibrary, qr }) => {
    const picked = await photoLibrary.pick(1);
    if (picked === "denied") throw new Obstacle("photos_denied");
    if (!picked[0]) return null;

    const text = await qr.readImage(picked[0].uri);
    const code = text && codeInLink(text);
    if (!code) throw new Obstacle(text ? "other_qr_code" : "no_qr_code");
    return code;
  };
}
