import { addDaysToDate } from "@chocks/core/serviceDate";
import {
  convertLocalToEpochMs,
  getLocalDate,
  getLocalMinuteOfDay,
} from "@chocks/server/reference/localTime";
import { mode } from "d3-array";

const TIME_FIELDS = ["schedDep", "actDep", "actTakeoff", "actLanding", "schedArr", "actArr"];

/** Differs from whole days when only one of the two dates is in daylight saving time. */
function getShiftMs({ schedDep, origin: { timeZone } }, dayCount) {
  const date = addDaysToDate(getLocalDate(schedDep, timeZone), dayCount);
  return convertLocalToEpochMs(date, getLocalMinuteOfDay(schedDep, timeZone), timeZone) - schedDep;
}

function shiftFlight(flight, dayCount) {
  const shiftMs = getShiftMs(flight, dayCount);
  const shifted = { ...flight, serviceDate: addDaysToDate(flight.serviceDate, dayCount) };
  for (const field of TIME_FIELDS) {
    if (flight[field] !== null) shifted[field] += shiftMs;
  }
  return shifted;
}

/** Moves `history` by `dayCount` days. Flights keep their local departure times and durations. */
export function shiftHistory(history, dayCount) {
  const flights = history.flights.map((flight) => shiftFlight(flight, dayCount));
  const shiftsMs = flights.map(({ schedDep }, index) => schedDep - history.flights[index].schedDep);
  const observationShiftMs = mode(shiftsMs);
  return {
    ...history,
    flights: flights.toSorted((left, right) => left.schedDep - right.schedDep),
    oneAirportArrivals: new Set(
      flights.filter((_, index) => history.oneAirportArrivals.has(history.flights[index])),
    ),
    observations: history.observations.map((observation) => ({
      ...observation,
      observedAt: observation.observedAt + observationShiftMs,
    })),
  };
}
