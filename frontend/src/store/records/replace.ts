import { stampChanges } from "@/domain/records/changes";
import { entriesOf, type Ledger } from "@/domain/records/ledger";
import { type Counter, ONLY } from "@/domain/records/model";

import { EMPTY_ROOT, type Identity, readRoot, type Root, writeRoot } from "../storage/root";
import { clearShelvesExcept, openShelf, type Shelf } from "../storage/shelf";
import { writeEntries } from "../storage/storedRecords";
import type { Thunk } from "../types";
import { openRoot } from "./open";
import { selectIdentity, selectRoot } from "./selectors";
import { editCounter, nextStamp, RECORDS_LANE } from "./thunks";

const SHELVES_LANE = "shelves";

interface Replacement {
  /** An id that is left out stays as it is, or is made new on a phone with no counter. */
  ids?: Partial<Omit<Identity, "shelfId">>;
  /** Puts files and other values on the new shelf, and gives its records. */
  fill: (shelf: Shelf) => Promise<Ledger>;
  /** Keeps the counter that is replaced as a backup on the phone. */
  setOldAside?: boolean;
}

export function startCounter(fields: Pick<Counter, "startDate"> & Partial<Counter>): Thunk {
  return (dispatch, getState, { clock }) => {
    const counter = { ...fields, createdAt: clock.now() };
    // A shelf whose counter record was damaged still holds photos, dates and notes.
    if (selectIdentity(getState())) return dispatch(editCounter(counter));
    const ledger = stampChanges({}, { counter: { [ONLY]: counter } }, dispatch(nextStamp()));
    return dispatch(replaceCounter({ fill: async () => ledger }));
  };
}

/** Swaps in another counter whole, or changes nothing. */
export function replaceCounter({ ids, fill, setOldAside }: Replacement): Thunk {
  return (dispatch, _, services) =>
    dispatch(
      changeRoot(async ({ identity: old, setAside }) => {
        const { random } = services;
        const shelf = openShelf(services, random.uuid());
        await writeEntries(shelf, entriesOf(await fill(shelf)));
        const fresh = { counterId: random.uuid(), memberId: random.uuid(), copyId: random.uuid() };
        return {
          identity: { ...(old ?? fresh), ...ids, shelfId: shelf.id },
          setAside: setOldAside && old ? old : setAside,
        };
      }),
    );
}

/** Trades the counter in use for the one that was set aside. */
export function switchToSetAside(): Thunk {
  return changeRoot(async ({ identity, setAside }) => {
    if (!identity || !setAside) throw new Error("No counter is set aside");
    return { identity: { ...setAside, copyId: identity.copyId }, setAside: identity };
  });
}

export function eraseCounters(): Thunk {
  return changeRoot(async () => EMPTY_ROOT);
}

/** Clears what an interrupted replacement left behind. */
export function tidyShelves(): Thunk {
  return (dispatch, _, { inTurn }) => inTurn(SHELVES_LANE, () => dispatch(clearUnusedShelves()));
}

function changeRoot(next: (root: Root) => Promise<Root>): Thunk {
  return (dispatch, getState, { inTurn, keyValues, log }) =>
    inTurn(SHELVES_LANE, async () => {
      try {
        const root = await next(selectRoot(getState()));
        await inTurn(RECORDS_LANE, async () => {
          await writeRoot(keyValues, root);
          await dispatch(openRoot(root));
        });
      } finally {
        // The next launch tries again, so a failure here is not the replacement's.
        await dispatch(clearUnusedShelves()).catch((error) => log.error("Tidying failed", error));
      }
    });
}

function clearUnusedShelves(): Thunk {
  return async (_, __, services) => {
    // The stored root decides: a write that reported failure may still have landed.
    const { identity, setAside } = await readRoot(services.keyValues);
    await clearShelvesExcept(
      services,
      [identity, setAside].flatMap((kept) => kept?.shelfId ?? []),
    );
  };
}
