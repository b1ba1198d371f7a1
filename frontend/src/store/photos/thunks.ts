import type { Point } from "@/domain/geometry";
import { ordersAfterMove } from "@/domain/photos/order";

import { selectPhotos } from "../records/selectors";
import { saveChanges } from "../records/thunks";
import type { Thunk } from "../types";

export function movePhoto(id: string, places: number): Thunk {
  return (dispatch, getState, { runExclusive }) =>
    runExclusive("photos", () =>
      dispatch(saveChanges({ photos: ordersAfterMove(selectPhotos(getState()), id, places) })),
    );
}

export function focusPhoto(id: string, focus: Point): Thunk {
  return saveChanges({ photos: { [id]: { focus } } });
}

export function deletePhoto(id: string): Thunk {
  return saveChanges({ photos: { [id]: null } });
}
