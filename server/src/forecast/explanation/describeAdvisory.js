import { formatDuration } from "@chocks/core/duration";

import { listAdvisoryHolds } from "../distribution/advisoryHolds.js";
import { createDescription, createUnknownDescription, getCityName } from "./wording.js";

const CLAUSE_WRITERS = {
  ground_stop: (city) => `A ground stop is holding flights to ${city}`,
  ground_delay: (city, average) => `Flights to ${city} are being held back${average}`,
  arrival_delay: (city, average) => `Arrivals at ${city} are delayed${average}`,
  departure_delay: (city, average) => `Departures from ${city} are delayed${average}`,
  closure: (city) => `The airport at ${city} is closed around the time of your flight`,
  deicing: (city) => `Aircraft leaving ${city} are being de-iced`,
};

function writeAdvisory({ advisory: { type, averageDelayMin, reason }, airport }) {
  const average = averageDelayMin ? ` by about ${formatDuration(Math.round(averageDelayMin))}` : "";
  const cause = reason === null ? "" : ` because of ${reason}`;
  return `${CLAUSE_WRITERS[type](getCityName(airport), average)}${cause}.`;
}

export function describeAdvisory({ facts }) {
  const [longestHold] = listAdvisoryHolds(facts);
  if (longestHold !== undefined) return createDescription(writeAdvisory(longestHold));
  const coveredCities = ["origin", "destination"]
    .filter((end) => facts[end].advisories !== null)
    .map((end) => getCityName(facts.flight[end]));
  if (coveredCities.length === 0) {
    return createUnknownDescription("No air traffic notices are available for this flight.");
  }
  return createDescription(`No restrictions on your flight at ${coveredCities.join(" or ")}.`);
}
