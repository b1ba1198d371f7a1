import { createAction } from "@reduxjs/toolkit";

/** Says that this phone holds something new. It lies here so that any feature can, without importing sync. */
export const syncRequested = createAction("sync/requested");
