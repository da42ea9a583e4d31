import { createBaseline } from "@chocks/core/changes";

function buildFlightRecords({ id, report, changes = [], alertsOn = true }) {
  const { leg, snapshot } = report;
  // Validation on read removes the leg's extra fields from `flight`.
  const flight = {
    ...leg,
    id,
    alertsOn,
    createdAt: snapshot.fetchedAt,
    lastFetchedAt: snapshot.fetchedAt,
  };
  return [
    [`flights/${id}`, { flight, leg, lastResponseAt: null }],
    [`reports/${id}`, report],
    [`timelines/${id}`, { baseline: createBaseline(report), changes, nextId: changes.length + 1 }],
  ];
}

/** Returns the localStorage `{ name, value }` items of an app with `flights` and `preferences`. */
export function buildStorageItems({ flights, preferences = {} }) {
  const records = [
    ...flights.flatMap(buildFlightRecords),
    ...Object.entries(preferences).map(([key, value]) => [`preferences/${key}`, value]),
  ];
  return records.map(([key, value]) => ({
    name: `chocks/${key}`,
    value: JSON.stringify({ version: 1, value }),
  }));
}
