import { parseRows } from "../parseRows.js";
import { convertMetarRow, metarRowSchema } from "./parseObservation.js";
import { airportRowSchema, readRunwayHeadings } from "./parseRunways.js";
import { convertTafRow, tafRowSchema } from "./parseTerminalForecast.js";

/** Returns `sources.weather` for a feed in the format of NOAA's Aviation Weather Center. */
export function createWeatherSource({ client, logger }) {
  async function fetchStationRows(productName, rowSchema, { icao }, { priority } = {}) {
    if (icao === null) return [];
    const body = await client.fetchJson(["api", "data", productName], {
      priority,
      query: { ids: icao, format: "json" },
    });
    return parseRows(body, rowSchema, logger).filter(({ icaoId }) => icaoId === icao);
  }

  async function fetchObservation({ airport }, callOptions) {
    const rows = await fetchStationRows("metar", metarRowSchema, airport, callOptions);
    const [latestRow] = rows.sort((first, second) => second.obsTime - first.obsTime);
    return latestRow ? convertMetarRow(latestRow) : null;
  }

  async function fetchTerminalForecast({ airport }, callOptions) {
    const rows = await fetchStationRows("taf", tafRowSchema, airport, callOptions);
    const [latestRow] = rows.sort((first, second) => second.issueTime - first.issueTime);
    return latestRow ? convertTafRow(latestRow, logger) : null;
  }

  async function fetchRunwayHeadings({ airport }, callOptions) {
    const [row] = await fetchStationRows("airport", airportRowSchema, airport, callOptions);
    return row ? readRunwayHeadings(row) : null;
  }

  return { fetchObservation, fetchTerminalForecast, fetchRunwayHeadings };
}
