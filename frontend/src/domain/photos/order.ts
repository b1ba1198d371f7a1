import { clamp } from "../clamp";
import type { Photo } from "../records/model";

type Placed = Pick<Photo, "id" | "order">;

/** The orders that change in a move. It counts anew, since two phones can give the same order. */
export function ordersAfterMove(
  photos: readonly Placed[],
  id: string,
  places: number,
): Record<string, Pick<Photo, "order">> {
  const from = photos.findIndex((photo) => photo.id === id);
  if (from < 0) return {};
  const line = [...photos];
  const moved = line.splice(from, 1);
  line.splice(clamp(from + places, 0, line.length), 0, ...moved);
  return Object.fromEntries(
    line.flatMap((photo, order) => (photo.order === order ? [] : [[photo.id, { order }]])),
  );
}
