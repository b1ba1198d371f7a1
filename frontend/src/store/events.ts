import { createAction } from "@reduxjs/toolkit";

// Any feature can announce these, without importing the one that listens.

/** This phone holds something that its cloud or the partner doesn't. */
export const syncRequested = createAction("sync/requested");

/** Something has just gone well, such as a saved card. */
export const goodMomentCame = createAction("rating/goodMomentCame");
