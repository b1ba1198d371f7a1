import { photoFile } from "@/domain/records/photoFile";
import { exists } from "@/domain/records/read";

import type { Wiring } from "../types";
import { tidyShelves } from "./replace";
import { launched, recordsSaved } from "./slice";
import { currentShelf } from "./thunks";

export function wireRecords({ listen, dispatch }: Wiring): void {
  listen({ actionCreator: launched, effect: () => dispatch(tidyShelves()) });

  listen({
    actionCreator: recordsSaved,
    effect: async ({ payload }) => {
      const { files } = dispatch(currentShelf());
      for (const [id, row] of Object.entries(payload.changed.photos ?? {})) {
        if (row.deleted && !exists(row)) await files.remove(photoFile(id));
      }
    },
  });
}
