import { findFlightAircraftType, SIZE_CLASSES } from "../../aircraft/aircraftTypes.js";
import { hasTakenOff } from "../../flights/flightProgress.js";
import { readCongestionInputs } from "./congestionInputs.js";
import { readProgressInputs } from "./progressInputs.js";
import { readMissingInboundInputs, readRotationInputs } from "./rotationInputs.js";
import { readScheduleInputs } from "./scheduleInputs.js";
import { readWeatherInputs } from "./weatherInputs.js";

function readAircraftInputs(facts) {
  const aircraftType = findFlightAircraftType(facts);
  return aircraftType && { sizeLevel: SIZE_CLASSES.indexOf(aircraftType.sizeClass) };
}

/** Reduces the facts to the model's inputs, in groups. An unknown or irrelevant group is null. */
export function readInputs(facts, statistics) {
  const { flight, now } = facts;
  const usualValues = statistics.getUsualValues(flight);
  return {
    schedule: readScheduleInputs(flight, usualValues),
    progress: readProgressInputs(facts, usualValues),
    rotation: readRotationInputs(facts, usualValues, statistics),
    missingInbound: readMissingInboundInputs(facts),
    congestion: readCongestionInputs(facts, usualValues),
    originWeather: hasTakenOff(flight) ? null : readWeatherInputs(facts.origin, now),
    destinationWeather: readWeatherInputs(facts.destination, now),
    aircraft: readAircraftInputs(facts),
  };
}
