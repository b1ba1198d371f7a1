import { codeInLink } from "@/domain/sharing/code";
import { SharingError } from "@/domain/sharing/SharingError";

import type { Thunk } from "../types";

export function askForCamera(): Thunk {
  return async (_, __, { qr }) => {
    if ((await qr.requestCamera()) === "denied") throw new SharingError("camera_denied");
  };
}

export function codeInImage(uri: string): Thunk<Promise<string>> {
  return async (_, __, { qr }) => {
    const text = await qr.readImage(uri);
    const code = text && codeInLink(text);
    if (!code) throw new SharingError(text ? "other_qr_code" : "no_qr_code");
    return code;
  };
}
