// The feed sometimes omits a value that it reported before and reports again afterwards.
import { findAircraftType } from "../aircraft/aircraftTypes.js";
import { hasLeftGate } from "./flightProgress.js";
import { hasLiveData } from "./flightRecord.js";

const DETAIL_FIELDS = [
  "airlineName",
  "operatorCode",
  "depGate",
  "arrGate",
  "depTerminal",
  "arrTerminal",
];
const AIRCRAFT_FIELDS = ["registration", "aircraftModel"];
const ACTUAL_FIELDS = ["actDep", "actTakeoff", "actLanding", "actArr", "diversionAirport"];
const STATUS_FIELDS = ["phase", "liveUpdatedAt", ...ACTUAL_FIELDS];
const ESTIMATE_FIELDS = ["estDep", "estArr"];

function pickKnownValues(fieldNames, preferred, fallback) {
  return Object.fromEntries(fieldNames.map((name) => [name, preferred[name] ?? fallback[name]]));
}

function mergeStatus(previous, current) {
  // After a retiming, the previous status describes a schedule that no longer exists.
  if (current.schedDep !== previous.schedDep) return {};
  // The previous `liveUpdatedAt` is kept too, so the retained status ages like any silent report.
  if (!hasLiveData(current) && hasLiveData(previous)) {
    return {
      ...pickKnownValues(STATUS_FIELDS, previous, current),
      ...pickKnownValues(ESTIMATE_FIELDS, current, previous),
    };
  }
  // Estimates are not retained: their absence from live data is how a delay is withdrawn.
  if (current.phase === previous.phase) return pickKnownValues(ACTUAL_FIELDS, current, previous);
  return hasLeftGate(current) ? pickKnownValues(["actDep"], current, previous) : {};
}

/** A family such as "Boeing 737" does not differ from its variants, nor does an unknown model. */
function hasDifferentType(previous, current) {
  const [previousName, currentName] = [previous, current].map(
    ({ aircraftModel }) =>
      findAircraftType({ typeCode: null, model: aircraftModel })?.typeName ?? "",
  );
  return !previousName.startsWith(currentName) && !currentName.startsWith(previousName);
}

/** In a swap, live data can name the new type before it names the new registration. */
function isAircraftSwapped(previous, current) {
  if (current.registration !== null) return current.registration !== previous.registration;
  return hasLiveData(current) && hasDifferentType(previous, current);
}

/** Returns `current` with the values that the feed dropped since `previous` filled in. */
export function mergeFlight(previous, current) {
  const aircraftFields = isAircraftSwapped(previous, current) ? [] : AIRCRAFT_FIELDS;
  return {
    ...current,
    ...pickKnownValues([...DETAIL_FIELDS, ...aircraftFields], current, previous),
    ...mergeStatus(previous, current),
  };
}
