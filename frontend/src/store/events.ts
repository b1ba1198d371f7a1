import { createAction } from "@reduxjs/toolkit";

import type { Entry } from "@/domain/records/ledger";

// Any feature can announce these, without importing the one that listens.

/** This phone holds something that its cloud or the partner doesn't. */
export const syncRequested = createAction("sync/requested");

/** The user's edit is stored. It carries each changed record, whole. */
export const recordsEdited = createAction<Entry[]>("records/edited");

/** Something has just gone well, such as a saved card. */
export const goodMomentCame = createAction("rating/goodMomentCame");
