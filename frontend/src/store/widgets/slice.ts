// SLOT widgets
import { createSlice } from "@reduxjs/toolkit";

export const widgetsSlice = createSlice({ name: "widgets", initialState: {}, reducers: {} });
