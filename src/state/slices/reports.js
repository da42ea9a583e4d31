import { createSlice } from "@reduxjs/toolkit";

import { addCascadingDeletes, reportReceived } from "./flights";

/** The latest valid report by flight id. */
export const reportsSlice = createSlice({
  name: "reports",
  initialState: {},
  reducers: {},
  extraReducers(builder) {
    addCascadingDeletes(builder).addCase(reportReceived, (reports, { payload }) => {
      reports[payload.flightId] = payload.report;
    });
  },
});
