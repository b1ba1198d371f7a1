// SLOT notes
import { createSlice } from "@reduxjs/toolkit";

export const notesSlice = createSlice({ name: "notes", initialState: {}, reducers: {} });
