import { buildReport } from "@chocks/core/testing/buildReport";
import { MS_PER_MINUTE } from "@chocks/core/time";

import { renderHookWithServices } from "../../testing/renderHookWithServices";
import { advanceTime } from "../../testing/renderWithServices";
import { useSavedFlights } from "./useSavedFlights";

async function sortDepartures(departureTimes) {
  const reports = departureTimes.map((schedDep, index) =>
    buildReport({ leg: { flightNumber: String(index + 1), schedDep, schedArr: schedDep } }),
  );
  const { result } = await renderHookWithServices(useSavedFlights, { reports });
  return result.current.map(({ leg }) => leg.schedDep);
}

test("flights are sorted by departure instant, not by local time", async () => {
  const losAngelesTime = "2027-01-08T09:00:00-08:00";
  const tokyoTime = "2027-01-08T19:50:00+09:00";
  expect(await sortDepartures([losAngelesTime, tokyoTime])).toEqual([tokyoTime, losAngelesTime]);
});

test("completed flights follow the others, most recent first", async () => {
  const [oldest, recent, upcoming] = ["05", "06", "08"].map((day) => `2027-01-${day}T09:00:00Z`);
  expect(await sortDepartures([oldest, recent, upcoming])).toEqual([upcoming, recent, oldest]);
});

test("a clock tick leaves the list referentially equal", async () => {
  const { result } = await renderHookWithServices(useSavedFlights, { reports: [buildReport()] });
  const previousEntries = result.current;
  await advanceTime(MS_PER_MINUTE);
  expect(result.current).toBe(previousEntries);
});
