import { UNKNOWN } from "./text";
import { formatTime } from "./times";

function getFlightEnds(leg, snapshot) {
  const departure = {
    iata: leg.originIata,
    scheduled: snapshot.schedDep,
    estimated: snapshot.estDep,
    actual: snapshot.actDep,
    terminal: snapshot.depTerminal,
    gate: snapshot.depGate,
    isVoid: snapshot.status === "cancelled",
  };
  const arrival = {
    iata: leg.destIata,
    scheduled: snapshot.schedArr,
    estimated: snapshot.estArr,
    actual: snapshot.actArr,
    terminal: snapshot.arrTerminal,
    gate: snapshot.arrGate,
    isVoid: snapshot.status === "cancelled" || snapshot.status === "diverted",
  };
  return [departure, arrival];
}

function getLeadingTimeKey({ isVoid, actual, estimated }) {
  if (isVoid) return "scheduled";
  if (actual !== null) return "actual";
  return estimated === null ? "scheduled" : "estimated";
}

function hasSupersededEstimate({ isVoid, actual, estimated }) {
  return !isVoid && actual !== null && estimated !== null && actual !== estimated;
}

/**
 * Returns the Status card's table. `columns` has the best known time of the departure and of the
 * arrival, and `isVoid` when that event will not happen. `rows` are `{ label, values }`.
 */
export function describeFlightTimes(leg, snapshot, clockOptions) {
  const ends = getFlightEnds(leg, snapshot);
  const columns = ends.map((end) => {
    const timeKey = getLeadingTimeKey(end);
    const time = formatTime(end[timeKey], clockOptions);
    return { caption: `${end.iata} · ${timeKey}`, time, isVoid: end.isVoid };
  });
  if (snapshot.status === "cancelled") return { columns, rows: [] };

  const rows = [];
  if (ends.some((end) => getLeadingTimeKey(end) !== "scheduled")) {
    rows.push({
      label: "Scheduled",
      values: ends.map((end) => formatTime(end.scheduled, clockOptions)),
    });
  }
  if (ends.some(hasSupersededEstimate)) {
    rows.push({
      label: "Estimated",
      values: ends.map((end) => formatTime(end.estimated, clockOptions)),
    });
  }
  rows.push({ label: "Terminal", values: ends.map((end) => end.terminal ?? UNKNOWN) });
  rows.push({ label: "Gate", values: ends.map((end) => end.gate ?? UNKNOWN) });
  return { columns, rows };
}
