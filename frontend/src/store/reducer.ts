import { combineSlices } from "@reduxjs/toolkit";

import { lockSlice } from "./lock/slice";
import { notesSlice } from "./notes/slice";
import { noticesSlice } from "./notices/slice";
import { phoneSlice } from "./phone/slice";
import { plusSlice } from "./plus/slice";
import { recordsSlice } from "./records/slice";
import { relaySlice } from "./relay/slice";
import { sharingSlice } from "./sharing/slice";
import { syncSlice } from "./sync/slice";
import { widgetsSlice } from "./widgets/slice";

export const reducer = combineSlices(
  lockSlice,
  notesSlice,
  noticesSlice,
  phoneSlice,
  plusSlice,
  recordsSlice,
  relaySlice,
  sharingSlice,
  syncSlice,
  widgetsSlice,
);
