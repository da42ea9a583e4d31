import { parseRows } from "../parseRows.js";
import { airportEventsRowSchema, convertAirportEventsRow } from "./parseAirportEvents.js";

/** Returns `sources.advisories` for a feed in the format of the FAA's airport events. */
export function createAdvisorySource({ client, clock, logger }) {
  async function fetchAdvisories() {
    const body = await client.fetchJson(["api", "airport-events"]);
    return parseRows(body, airportEventsRowSchema, logger).flatMap((row) =>
      convertAirportEventsRow(row, clock.now()),
    );
  }

  return { fetchAdvisories };
}
