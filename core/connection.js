import { getCumulativePercent } from "./delayCurve.js";
import { getDepartureTime, isDisrupted } from "./status.js";
import { getMinutesBetween } from "./time.js";

export const MAX_LAYOVER_MIN = 8 * 60;

const DOMESTIC_TRANSFER_MIN = 30;
const INTERNATIONAL_TRANSFER_MIN = 60;
// The US has no airside transit: every arriving passenger clears immigration and security again.
const US_ENTRY_TRANSFER_MIN = 90;

function isInternational({ originCountry, destCountry }) {
  return originCountry !== destCountry;
}

function getTransferMin(arrivingLeg, departingLeg) {
  if (isInternational(arrivingLeg)) {
    return arrivingLeg.destCountry === "US" ? US_ENTRY_TRANSFER_MIN : INTERNATIONAL_TRANSFER_MIN;
  }
  return isInternational(departingLeg) ? INTERNATIONAL_TRANSFER_MIN : DOMESTIC_TRANSFER_MIN;
}

function getScheduledLayoverMin(arriving, departing) {
  return getMinutesBetween(arriving.snapshot.schedArr, departing.snapshot.schedDep);
}

function getExpectedDeparture({ snapshot, ops }) {
  return snapshot.actDep ?? ops?.predictedDep ?? getDepartureTime(snapshot);
}

function getArrivalProbability({ snapshot, prediction }, maxDelayMin) {
  if (snapshot.status === "arrived" && snapshot.arrDelayMin !== null) {
    return snapshot.arrDelayMin <= maxDelayMin ? 100 : 0;
  }
  if (!prediction?.delayCurve) return null;
  const percent = Math.round(getCumulativePercent(prediction.delayCurve, maxDelayMin));
  // 0 and 100 are reserved for a known arrival.
  return Math.min(99, Math.max(1, percent));
}

/** Returns the layover between two reports and the probability, 0 to 100, of making it. */
export function assessConnection(arriving, departing) {
  const connection = {
    arrivingLegId: arriving.leg.legId,
    departingLegId: departing.leg.legId,
    airportIata: departing.leg.originIata,
    layoverMin: getScheduledLayoverMin(arriving, departing),
    transferMin: getTransferMin(arriving.leg, departing.leg),
    expectedLayoverMin: null,
    disruptedLegId: null,
    probability: null,
  };

  const disrupted = [arriving, departing].find(isDisrupted);
  if (disrupted) {
    return { ...connection, state: disrupted.snapshot.status, disruptedLegId: disrupted.leg.legId };
  }

  const availableMin = getMinutesBetween(
    arriving.snapshot.schedArr,
    getExpectedDeparture(departing),
  );
  const probability = getArrivalProbability(arriving, availableMin - connection.transferMin);
  if (probability === null) return { ...connection, state: "unknown" };

  const expectedDelayMin = arriving.prediction?.delayP50 ?? arriving.snapshot.arrDelayMin;
  const expectedLayoverMin = availableMin - expectedDelayMin;
  return { ...connection, state: "forecast", expectedLayoverMin, probability };
}

function isConnection(arriving, departing) {
  if (arriving.leg.destIata !== departing.leg.originIata) return false;
  const layoverMin = getScheduledLayoverMin(arriving, departing);
  return layoverMin !== null && layoverMin >= 0 && layoverMin <= MAX_LAYOVER_MIN;
}

/** Returns the assessment of every pair of `reports` that forms a connection. */
export function findConnections(reports) {
  return reports.flatMap((arriving) =>
    reports
      .filter((departing) => isConnection(arriving, departing))
      .map((departing) => assessConnection(arriving, departing)),
  );
}
