import { selectConditions } from "../weather/selectConditions.js";
import { getExpectedArrival, getExpectedDeparture, hasLeftGate } from "./flightProgress.js";
import { applyPosition } from "./inboundPosition.js";
import { buildRotation, findPreviousLegs } from "./rotation.js";
import { selectDestinationAdvisories, selectOriginAdvisories } from "./selectAdvisories.js";

function assembleLegs({ now, flight, rotationFlights, position }) {
  if (rotationFlights === null) return { rotation: null, previousLegs: [] };
  const rotation = buildRotation(flight, rotationFlights);
  const previousLegs = findPreviousLegs(flight, rotation);
  if (position === null || previousLegs.length === 0) return { rotation, previousLegs };

  const inbound = applyPosition(position, { now, flight, previousLegs });
  return {
    rotation: rotation.with(rotation.indexOf(previousLegs[0]), inbound),
    previousLegs: previousLegs.with(0, inbound),
  };
}

function assembleAirportFacts(airportInputs, { eventTime, advisories, now }) {
  const { observation, terminalForecast, runwayHeadings, congestion } = airportInputs;
  const weather = selectConditions({ observation, terminalForecast, time: eventTime, now });
  return { weather, observation, runwayHeadings, congestion, advisories };
}

/** Returns the facts about `inputs.flight` at `inputs.now`. See docs/architecture.md. */
export function assembleFacts(inputs) {
  const { now, flight, aircraft, advisories } = inputs;
  const { rotation, previousLegs } = assembleLegs(inputs);
  const pendingInbound = hasLeftGate(flight) ? null : (previousLegs[0] ?? null);
  return {
    now,
    flight,
    aircraft,
    rotation,
    previousLegs,
    origin: assembleAirportFacts(inputs.origin, {
      eventTime: getExpectedDeparture(flight, now),
      advisories: selectOriginAdvisories({ advisories, flight, inbound: pendingInbound, now }),
      now,
    }),
    destination: assembleAirportFacts(inputs.destination, {
      eventTime: getExpectedArrival(flight, now),
      advisories: selectDestinationAdvisories({ advisories, flight, now }),
      now,
    }),
  };
}
