import { createBaseline, detectChanges } from "@chocks/core/changes";
import { createSlice, original } from "@reduxjs/toolkit";

import { addCascadingDeletes, reportReceived } from "./flights";

export const MAX_CHANGE_COUNT = 50;

function extendTimeline(timeline, report) {
  const { baseline, changes } = detectChanges({ baseline: timeline.baseline, report });
  const newChanges = changes.map(({ type, body }, index) => ({
    id: String(timeline.nextId + index),
    type,
    body,
    at: report.snapshot.fetchedAt,
  }));
  return {
    baseline,
    changes: [...newChanges, ...timeline.changes].slice(0, MAX_CHANGE_COUNT),
    nextId: timeline.nextId + newChanges.length,
  };
}

/** The "What changed" timeline by flight id: `{ baseline, changes, nextId }`, newest change first. */
export const timelinesSlice = createSlice({
  name: "timelines",
  initialState: {},
  reducers: {},
  extraReducers(builder) {
    addCascadingDeletes(builder).addCase(reportReceived, (timelines, { payload }) => {
      const { flightId, report } = payload;
      const timeline = original(timelines)[flightId];
      timelines[flightId] = timeline
        ? extendTimeline(timeline, report)
        : { baseline: createBaseline(report), changes: [], nextId: 1 };
    });
  },
});
