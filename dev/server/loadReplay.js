import { getDaysBetween, MS_PER_HOUR } from "@chocks/core/time";
import { getLocalDate } from "@chocks/server/reference/localTime";
import { readHistory } from "@chocks/training/history/readHistory";
import { createReplaySources } from "@chocks/training/replay/replaySources";
import { shiftHistory } from "@chocks/training/replay/shiftHistory";

const EXAMPLE_HOUR_OFFSETS = [-1, 0.5, 1, 2, 4, 8];

function listExampleFlights(sortedFlights, now) {
  const flights = EXAMPLE_HOUR_OFFSETS.map((hourOffset) =>
    sortedFlights.find((flight) => flight.schedDep >= now + hourOffset * MS_PER_HOUR),
  );
  return [...new Set(flights)]
    .filter((flight) => flight !== undefined)
    .map((flight) => ({ label: `Aircraft ${flight.registration ?? "unknown"}`, flight }));
}

/** Reads history and shifts it so that the date of its median flight is today. */
export async function loadReplay({ flightFile, weatherFile, aircraftFile, clock }) {
  const weatherFiles = weatherFile ? [weatherFile] : [];
  const original = await readHistory({ flightFiles: [flightFile], weatherFiles, aircraftFile });
  const medianFlight = original.flights[Math.floor(original.flights.length / 2)];
  const today = getLocalDate(clock.now(), medianFlight.origin.timeZone);
  const history = shiftHistory(original, getDaysBetween(medianFlight.serviceDate, today));
  return {
    sources: createReplaySources({ history, clock }),
    description: `Replaying ${medianFlight.serviceDate} as ${today}.`,
    examples: listExampleFlights(history.flights, clock.now()),
  };
}
