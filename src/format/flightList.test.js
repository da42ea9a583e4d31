import { MS_PER_MINUTE } from "@chocks/core/time";

import { buildEntry } from "../testing/buildEntry";
import { describeFlightRow, summarizeFlights } from "./flightList";

const FETCH_TIME = Date.parse("2027-01-07T20:00:00Z");
const CLOCK_OPTIONS = {
  serviceDate: "2027-01-07",
  timeMode: "local",
  timeZone: "America/Chicago",
  is24Hour: true,
};
const DELAYED_ENTRY = buildEntry({
  snapshot: { status: "delayed", depDelayMin: 40, estDep: "2027-01-07T17:20:00-06:00" },
});

function describeRow(entry, now = FETCH_TIME) {
  return describeFlightRow(entry, { now, clockOptions: CLOCK_OPTIONS });
}

test.each([
  ["Three flights. One is running late.", [DELAYED_ENTRY, buildEntry(), buildEntry()]],
  ["Two flights. Two are running late.", [DELAYED_ENTRY, DELAYED_ENTRY]],
  ["One flight. It is cancelled.", [buildEntry({ snapshot: { status: "cancelled" } })]],
  ["One flight. It is likely to be late.", [buildEntry({ prediction: { onTimeProb: 49 } })]],
  ["Nothing coming up.", [buildEntry({ isCompleted: true })]],
])("summarizeFlights says: %s", (expected, entries) => {
  expect(summarizeFlights(entries)).toBe(expected);
});

describe("describeFlightRow", () => {
  test("shows the estimated departure before the flight leaves", () => {
    expect(describeRow(DELAYED_ENTRY)).toMatchObject({
      eventVerb: "Leaves",
      eventTime: "17:20",
      gate: "Gate B12",
      lateness: "40 min late",
    });
  });

  test("shows the arrival once the flight has left", () => {
    const entry = buildEntry({ snapshot: { status: "airborne", arrGate: "A27" } });

    expect(describeRow(entry)).toMatchObject({
      eventVerb: "Arrives",
      eventTime: "18:25",
      gate: "Gate A27",
    });
  });

  test("does not present a scheduled arrival as the actual one", () => {
    const entry = buildEntry({ snapshot: { status: "arrived", actArr: null } });

    expect(describeRow(entry)).toMatchObject({ eventVerb: "Was due in", eventTime: "18:25" });
  });

  test("shows the schedule and no odds before the first report", () => {
    expect(describeRow({ ...buildEntry(), report: null })).toMatchObject({
      eventTime: "16:40",
      onTimeProb: null,
    });
  });

  test("keeps a probability of 0", () => {
    expect(describeRow(buildEntry({ prediction: { onTimeProb: 0 } })).onTimeProb).toBe(0);
  });

  test("hides the last prediction of a completed flight", () => {
    expect(describeRow(buildEntry({ isCompleted: true })).onTimeProb).toBeNull();
  });

  test("does not present a completed flight's last estimate as its delay", () => {
    expect(describeRow({ ...DELAYED_ENTRY, isCompleted: true }).lateness).toBeNull();
  });

  test("tells screen readers that the odds may be outdated", () => {
    const { accessibilityLabel } = describeRow(buildEntry(), FETCH_TIME + 70 * MS_PER_MINUTE);

    expect(accessibilityLabel).toMatch(/84% on time, Updated 70 min ago, May be outdated$/);
  });
});
