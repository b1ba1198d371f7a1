import { latestStampIn } from "@/domain/records/ledger";
import type { Photo } from "@/domain/records/model";
import { photoFile } from "@/domain/records/photoFile";
import { readAll } from "@/domain/records/read";
import { carryOver, type Move } from "@/domain/sharing/carryOver";

import { replaceCounter } from "../records/replace";
import { selectLedger, selectMemberId, selectShelfId } from "../records/selectors";
import { stampSeen } from "../records/slice";
import { currentShelf, nextStamp } from "../records/thunks";
import type { Thunk } from "../types";

interface Arrival extends Omit<Move, "from"> {
  counterId: string;
  /** Runs once the new shelf is about to take over. */
  onFilled?: (shelfId: string) => Promise<void>;
}

/** Swaps in another counter with what this person brings to it, and sets their old one aside. */
export function moveIn({ counterId, onFilled, ...move }: Arrival): Thunk {
  return (dispatch, getState) =>
    dispatch(
      replaceCounter({
        ids: { counterId, memberId: move.into.memberId },
        setOldAside: true,
        async fill(shelf) {
          const state = getState();
          const from = { ledger: selectLedger(state), memberId: selectMemberId(state) };
          dispatch(stampSeen(latestStampIn(move.into.ledger)));
          const ledger = carryOver({ ...move, from }, dispatch(nextStamp()));

          const oldFiles = selectShelfId(state) ? dispatch(currentShelf()).files : null;
          for (const { id } of readAll<Photo>(ledger.photos)) {
            const image = await oldFiles?.read(photoFile(id));
            if (image) await shelf.files.write(photoFile(id), image);
          }
          await onFilled?.(shelf.id);
          return ledger;
        },
      }),
    );
}
