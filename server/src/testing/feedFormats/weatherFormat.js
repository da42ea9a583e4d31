// Encodes server records in the weather feed's format: the inverse of sources/weather.
import { METRES_PER_STATUTE_MILE } from "../../sources/weather/parseConditions.js";

function encodeUnixTime(epochMs) {
  return Math.floor(epochMs / 1000);
}

function encodeConditions(conditions) {
  const { windDirectionDeg, windKt, gustKt, visibilityM, ceilingFt, weatherCodes } = conditions;
  return {
    wdir: windKt === null ? null : (windDirectionDeg ?? "VRB"),
    wspd: windKt,
    wgst: gustKt,
    visib: visibilityM === null ? null : visibilityM / METRES_PER_STATUTE_MILE,
    wxString: weatherCodes.join(" ") || "NSW",
    clouds: [{ cover: ceilingFt === null ? "SKC" : "OVC", base: ceilingFt }],
  };
}

export function encodeObservation(observation, icaoId) {
  return {
    icaoId,
    obsTime: encodeUnixTime(observation.observedAt),
    temp: observation.temperatureC,
    dewp: observation.dewPointC,
    ...encodeConditions(observation),
  };
}

export function encodeTerminalForecast({ issuedAt, periods }, icaoId) {
  const fcsts = periods.map((period) => ({
    timeFrom: encodeUnixTime(period.startsAt),
    timeTo: encodeUnixTime(period.endsAt),
    fcstChange: period.isTemporary ? "TEMPO" : "FM",
    probability: period.probabilityPercent,
    ...encodeConditions(period),
  }));
  return { icaoId, issueTime: new Date(issuedAt).toISOString(), fcsts };
}

function formatRunwayEnd(headingDeg) {
  return String(Math.round(headingDeg / 10) % 36 || 36).padStart(2, "0");
}

export function encodeRunways(headings, icaoId) {
  const runways = headings.map((alignment) => ({
    id: `${formatRunwayEnd(alignment)}/${formatRunwayEnd(alignment + 180)}`,
    alignment,
  }));
  return { icaoId, runways };
}
