import { formatTime } from "./times";

function getPrimaryTimeKey({ isVoid, actual, estimated }) {
  if (isVoid) return "scheduled";
  if (actual !== null) return "actual";
  return estimated === null ? "scheduled" : "estimated";
}

function describeFlightEnd(end, clockOptions) {
  const { iata, scheduled, estimated, actual, terminal, gate, isVoid } = end;
  const timeKey = getPrimaryTimeKey(end);

  const details = [];
  if (timeKey !== "scheduled") {
    details.push({ label: "Scheduled", value: scheduled && formatTime(scheduled, clockOptions) });
  }
  if (timeKey === "actual" && estimated !== null && estimated !== actual) {
    details.push({ label: "Estimated", value: formatTime(estimated, clockOptions) });
  }
  if (!isVoid) details.push({ label: "Terminal", value: terminal }, { label: "Gate", value: gate });

  const time = formatTime(end[timeKey], clockOptions);
  return { caption: `${iata} · ${timeKey}`, time, isVoid, details };
}

/**
 * Returns the Status card's `departure` and `arrival` columns. Each has its best known `time`,
 * `isVoid` if it will not happen, and `details` as `{ label, value }` with null for unknown.
 */
export function describeFlightTimes({ leg, snapshot }, clockOptions) {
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
  return {
    departure: describeFlightEnd(departure, clockOptions),
    arrival: describeFlightEnd(arrival, clockOptions),
  };
}
