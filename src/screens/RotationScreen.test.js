import { buildReport } from "@chocks/core/testing/buildReport";
import { screen } from "@testing-library/react-native";

import { pressControl, renderFlightDetail } from "../testing/renderAppShell";

const ROTATION = [
  {
    code: "XY 761",
    from: "BOS",
    to: "ORD",
    dep: "2027-01-06T21:45:00-05:00",
    arr: "2027-01-06T23:35:00-06:00",
    status: "arrived",
  },
  {
    code: "XY 123",
    from: "ORD",
    to: "DEN",
    dep: "2027-01-07T16:40:00-06:00",
    status: "scheduled",
    isTrackedLeg: true,
  },
];

beforeEach(async () => {
  await renderFlightDetail(buildReport({ ops: { rotation: ROTATION } }));
  await pressControl("See your aircraft's day");
});

// The device that jest-expo mocks uses a 24-hour clock.
test("a leg shows its route, status and times", () => {
  const [firstLeg] = screen.getAllByRole("listitem");

  expect(firstLeg).toHaveTextContent(/BOS → ORD.*Arrived.*21:45 −1 – 23:35 −1/);
});

test("only the traveller's leg is highlighted", () => {
  const [firstLeg, trackedLeg] = screen.getAllByRole("listitem");

  expect(trackedLeg).toHaveTextContent(/Your flight/);
  expect(firstLeg).not.toHaveTextContent(/Your flight/);
});
