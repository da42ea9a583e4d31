// A statistic is a usual value, such as a route's block time. It is a sum of terms, each a table
// indexed by one of the keys below. A term's number is its prior count: the number of flights at
// which its mean gets half weight. A prior count of 0 marks a term without which the sum is
// unknown.
import { getOperatorCode } from "../../flights/flightRecord.js";
import { getLocalMinuteOfDay } from "../../reference/localTime.js";
import { getServiceMonth, getServiceYear } from "../flightTraits.js";

const TIME_BAND_MIN = 180;

const CARRIER_AND_AIRPORT_TERMS = {
  carrier: 500,
  destination: 500,
  carrierMonth: 2000,
  destinationMonth: 1000,
  carrierDestination: 500,
};

/** Fitted on the monthly table. A relative value is its ratio to the month's national one, minus 1. */
export const MONTHLY_STATISTICS = {
  nationalLateShare: { month: 0 },
  relativeLateShare: CARRIER_AND_AIRPORT_TERMS,
  relativeAirspaceLateShare: CARRIER_AND_AIRPORT_TERMS,
  // Its counts are of late flights only.
  relativeDelayLength: {
    carrier: 150,
    destination: 150,
    carrierMonth: 600,
    destinationMonth: 300,
    carrierDestination: 150,
  },
  carrierFlightCount: { carrierDestination: 0 },
};

/** Fitted on flight history. */
export const FLIGHT_STATISTICS = {
  blockMin: {
    route: 0,
    carrierOrigin: 30,
    carrierDestination: 30,
    originTime: 60,
    destinationTime: 60,
  },
  taxiOutMin: { origin: 0, carrierOrigin: 30, originTime: 30 },
  taxiInMin: { destination: 0, carrierDestination: 30 },
  turnExcessMin: { carrier: 0, origin: 30, carrierOrigin: 30, carrierRoute: 30 },
  gateDelayMin: {
    carrier: 50,
    origin: 150,
    carrierTime: 150,
    carrierOrigin: 150,
    carrierRoute: 150,
  },
  logOverdueWait: {
    carrier: 30,
    carrierTime: 60,
    origin: 60,
    carrierOrigin: 60,
    originTime: 100,
    destination: 150,
  },
  excessLateShare: {
    carrierTime: 200,
    originTime: 300,
    destinationTime: 300,
    carrierRoute: 200,
    carrierOriginTime: 200,
  },
};

function getTimeBand(time, { timeZone }) {
  return time === null ? null : Math.floor(getLocalMinuteOfDay(time, timeZone) / TIME_BAND_MIN);
}

/** Returns every property of `flight` that a statistic depends on. */
export function getServiceProfile(flight) {
  return {
    year: getServiceYear(flight),
    month: getServiceMonth(flight),
    carrierCode: getOperatorCode(flight),
    originIata: flight.origin.iata,
    destinationIata: flight.destination.iata,
    departureBand: getTimeBand(flight.schedDep, flight.origin),
    arrivalBand: getTimeBand(flight.schedArr, flight.destination),
  };
}

export function getProfileId(profile) {
  return Object.values(profile).join();
}

export function getMonthlyKeys({ year, month, carrierCode, airportIata }) {
  return {
    year,
    month: String(month),
    carrier: carrierCode,
    destination: airportIata,
    carrierMonth: `${carrierCode} ${month}`,
    destinationMonth: `${airportIata} ${month}`,
    carrierDestination: `${carrierCode} ${airportIata}`,
  };
}

export function getFlightKeys(profile) {
  const { year, carrierCode, originIata, destinationIata, departureBand, arrivalBand } = profile;
  return {
    year,
    carrier: carrierCode,
    origin: originIata,
    destination: destinationIata,
    route: `${originIata} ${destinationIata}`,
    carrierOrigin: `${carrierCode} ${originIata}`,
    carrierDestination: `${carrierCode} ${destinationIata}`,
    carrierRoute: `${carrierCode} ${originIata} ${destinationIata}`,
    carrierTime: `${carrierCode} ${departureBand}`,
    originTime: `${originIata} ${departureBand}`,
    destinationTime: `${destinationIata} ${arrivalBand}`,
    carrierOriginTime: `${carrierCode} ${originIata} ${departureBand}`,
  };
}
