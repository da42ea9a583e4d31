import { getAircraftAgeYears } from "@chocks/core/operations";

import { findFlightAircraftType, SIZE_CLASSES } from "../../aircraft/aircraftTypes.js";
import { hasTakenOff } from "../../flights/flightProgress.js";
import { getFlightKeys } from "../statistics/definitions.js";
import { readCongestionInputs } from "./congestionInputs.js";
import { readProgressInputs } from "./progressInputs.js";
import { readRotationInputs } from "./rotationInputs.js";
import { readScheduleInputs } from "./scheduleInputs.js";
import { readWeatherInputs } from "./weatherInputs.js";

function readAircraftInputs(facts, year) {
  const aircraftType = findFlightAircraftType(facts);
  if (aircraftType === null) return null;
  return {
    sizeLevel: SIZE_CLASSES.indexOf(aircraftType.sizeClass),
    ageYears: getAircraftAgeYears(facts.aircraft?.builtYear ?? null, year),
  };
}

/** Reduces the facts to the model's inputs, in groups. An unknown or irrelevant group is null. */
export function readInputs(facts, statistics) {
  const { flight, now } = facts;
  const keys = getFlightKeys(flight);
  return {
    schedule: readScheduleInputs(flight, keys, statistics),
    progress: readProgressInputs(facts, keys, statistics),
    rotation: readRotationInputs(facts, keys, statistics),
    congestion: readCongestionInputs(facts, keys, statistics),
    originWeather: hasTakenOff(flight) ? null : readWeatherInputs(facts.origin, now),
    destinationWeather: readWeatherInputs(facts.destination, now),
    aircraft: readAircraftInputs(facts, keys.year),
  };
}
