// Each function returns a copy of the facts without one input, as a live source can leave them.
import { convertToTimetableEntry } from "@chocks/server/forecast/flightTraits";

const UNKNOWN_CARRIER_CODE = "??";
const UNKNOWN_AIRPORT = { iata: "???", countryCode: null };
const NO_WEATHER = { weather: null, observation: null };

/** Applies `transformLeg` to the flight and to the legs that lead to it. */
export function mapLegs(facts, transformLeg) {
  const flight = transformLeg(facts.flight);
  const rotation = facts.rotation?.map((leg) => (leg === facts.flight ? flight : leg)) ?? null;
  return { ...facts, flight, rotation, previousLegs: facts.previousLegs.map(transformLeg) };
}

function blankAirportFields(facts, end, fields) {
  return { ...facts, [end]: { ...facts[end], ...fields } };
}

export const BLANKERS_BY_INPUT = {
  rotation: (facts) => ({ ...facts, rotation: null, previousLegs: [] }),
  inboundProgress: (facts) => ({
    ...facts,
    previousLegs: facts.previousLegs.map(convertToTimetableEntry),
  }),
  runwayTimes: (facts) => mapLegs(facts, (leg) => ({ ...leg, actTakeoff: null, actLanding: null })),
  originWeather: (facts) => blankAirportFields(facts, "origin", NO_WEATHER),
  destinationWeather: (facts) => blankAirportFields(facts, "destination", NO_WEATHER),
  congestion: (facts) => ({
    ...facts,
    origin: { ...facts.origin, congestion: null },
    destination: { ...facts.destination, congestion: null },
  }),
  aircraft: (facts) => ({ ...facts, aircraft: null }),
  carrier: (facts) => mapLegs(facts, (leg) => ({ ...leg, operatorCode: UNKNOWN_CARRIER_CODE })),
  airports: (facts) =>
    mapLegs(facts, (leg) => ({
      ...leg,
      origin: { ...leg.origin, ...UNKNOWN_AIRPORT },
      destination: { ...leg.destination, ...UNKNOWN_AIRPORT },
    })),
};
