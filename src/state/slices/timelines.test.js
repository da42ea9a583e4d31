import { buildReport } from "@chocks/core/testing/buildReport";

import { reportReceived } from "./flights";
import { MAX_CHANGE_COUNT, timelinesSlice } from "./timelines";

function getChangesForGates(gates) {
  let timelines = {};
  for (const depGate of gates) {
    const report = buildReport({ snapshot: { depGate } });
    timelines = timelinesSlice.reducer(timelines, reportReceived({ flightId: "id", report }));
  }
  return timelines.id.changes;
}

test("the first report adds no change", () => {
  expect(getChangesForGates(["B12"])).toEqual([]);
});

test("changes are listed newest first", () => {
  expect(getChangesForGates(["B12", "C4", "D7"])).toMatchObject([
    { id: "2", type: "gateChange", body: expect.stringContaining("gate D7") },
    { id: "1", type: "gateChange", body: expect.stringContaining("gate C4") },
  ]);
});

test("a gate that the feed drops and restores adds no change", () => {
  expect(getChangesForGates(["B12", null, "B12"])).toEqual([]);
});

test("only the latest changes are kept", () => {
  const changes = getChangesForGates(Array.from({ length: 60 }, (_, index) => `A${index}`));
  expect(changes).toHaveLength(MAX_CHANGE_COUNT);
  expect(changes[0].body).toContain("gate A59");
});
