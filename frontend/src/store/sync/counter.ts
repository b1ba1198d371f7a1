import { selectLedger } from "../records/selectors";
import type { Thunk } from "../types";
import type { CloudFolder } from "./CloudFolder";
import { eachDespiteFailure } from "./eachDespiteFailure";
import { downloadPhotos, uploadPhotos } from "./photos";
import { publishRecords, type Scope, takeRecords } from "./records";

/** Brings a space and this phone to the same records and photos. */
export function exchangeCounter(
  folder: CloudFolder,
  scope: Scope,
  onRecordsPublished?: Thunk,
): Thunk {
  return async (dispatch, getState) => {
    // Nothing is published over records that could not be taken.
    await dispatch(takeRecords(folder, scope));
    await eachDespiteFailure(
      () => dispatch(downloadPhotos(folder)),
      () => dispatch(uploadPhotos(folder)),
      async () => {
        await publishRecords(folder, selectLedger(getState()), scope);
        if (onRecordsPublished) await dispatch(onRecordsPublished);
      },
    );
  };
}
