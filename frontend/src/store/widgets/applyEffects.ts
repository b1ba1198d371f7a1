import { addListener, isAnyOf } from "@reduxjs/toolkit";

import { scaledDown, type Size } from "@/domain/geometry";
import type { Effects } from "@/domain/widget/images/picture";

import type { Thunk } from "../types";
import {
  rendererUnmounted,
  filterJobEnded,
  filterJobStarted,
  selectRendererIsMounted,
} from "./slice";

interface SourceImage {
  uri: string;
  pixels: Size;
}

/** The shorter side in pixels: enough for the large widget, and for a blur. */
const WORKING_SIDE = { sharp: 1050, blurred: 192 };
/** The largest view that every phone can draw. */
const LONGEST_SIDE = 4096;

/** The image with its effects, which only a mounted view can draw. Null when there is no such view. */
export function applyEffects(
  source: SourceImage,
  effects: Effects,
): Thunk<Promise<SourceImage | null>> {
  return async (dispatch, getState, { images, random }) => {
    if (!effects.matrix && !effects.blur) return source;
    if (!selectRendererIsMounted(getState())) return null;

    const { width, height } = source.pixels;
    const side = WORKING_SIDE[effects.blur ? "blurred" : "sharp"];
    const pixels = scaledDown(
      source.pixels,
      Math.min(side / Math.min(width, height), LONGEST_SIDE / Math.max(width, height)),
    );
    const jpeg = await images.renderBase64(source.uri, { size: pixels, quality: 0.95 });
    if (!selectRendererIsMounted(getState())) return null;

    // Android reports no load for an address that it has drawn before, so each one holds an id.
    const id = random.uuid();
    const inline = `data:image/jpeg;id=${id};base64,${jpeg}`;
    const uri = await new Promise<string | null>((resolve) => {
      dispatch(
        addListener({
          matcher: isAnyOf(filterJobEnded, rendererUnmounted),
          effect: (action, listener) => {
            listener.unsubscribe();
            resolve(filterJobEnded.match(action) ? action.payload : null);
          },
        }),
      );
      dispatch(filterJobStarted({ id, uri: inline, pixels, effects }));
    });
    return uri === null ? null : { uri, pixels };
  };
}
