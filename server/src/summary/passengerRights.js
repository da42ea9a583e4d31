// Entitlement depends on the cause and on the whole ticket, and the server knows neither. The
// thresholds here only decide whether a remedy is worth a mention. Sources: docs/summary.md.
import { hasDeparted } from "@chocks/core/status";

import { findCarrierJurisdiction, findCountryJurisdiction } from "../operations/jurisdictions.js";
import { findAirport } from "../reference/airports.js";
import { getDistanceKm } from "../reference/distance.js";

const COMPENSATION_DELAY_MIN = 3 * 60;
const COMPENSATION_NOTICE_MIN = 14 * 24 * 60;
const US_DOMESTIC_REFUND_DELAY_MIN = 3 * 60;
const US_INTERNATIONAL_REFUND_DELAY_MIN = 6 * 60;
const EUROPEAN_REFUND_DELAY_MIN = 5 * 60;
const CANADIAN_CARE_DELAY_MIN = 2 * 60;
const SHORT_HAUL_MAX_KM = 1500;
const MEDIUM_HAUL_MAX_KM = 3500;

const listFormat = new Intl.ListFormat("en-US");

function getEuropeanCareDelayMin({ leg, origin, destination }) {
  const airports = [findAirport(leg.originIata), findAirport(leg.destIata)];
  const distanceKm = airports.includes(null) ? Infinity : getDistanceKm(...airports);
  if (distanceKm <= SHORT_HAUL_MAX_KM) return 2 * 60;
  const isWithinEu = origin === "EU" && destination === "EU";
  return distanceKm <= MEDIUM_HAUL_MAX_KM || isWithinEu ? 3 * 60 : 4 * 60;
}

function isCompensable({ isCancelled, noticeMin, expectedArrDelayMin }) {
  return isCancelled
    ? noticeMin < COMPENSATION_NOTICE_MIN
    : expectedArrDelayMin >= COMPENSATION_DELAY_MIN;
}

function isUsRefundable({ isCancelled, postedArrDelayMin, origin, destination }) {
  const thresholdMin =
    origin === destination ? US_DOMESTIC_REFUND_DELAY_MIN : US_INTERNATIONAL_REFUND_DELAY_MIN;
  return isCancelled || postedArrDelayMin >= thresholdMin;
}

const EUROPEAN_REMEDIES = {
  care: (claim) => claim.waitMin >= getEuropeanCareDelayMin(claim),
  refund: ({ isCancelled, waitMin }) => isCancelled || waitMin >= EUROPEAN_REFUND_DELAY_MIN,
  compensation: isCompensable,
};

// Where several regimes grant a remedy, the first is named.
const REGIMES = [
  {
    name: "EU",
    coversFlight: ({ origin, destination, carrier }) =>
      origin === "EU" || (destination === "EU" && carrier === "EU"),
    remedies: EUROPEAN_REMEDIES,
  },
  {
    name: "UK",
    coversFlight: ({ origin, destination, carrier }) =>
      origin === "UK" ||
      (destination === "UK" && (carrier === "UK" || carrier === "EU")) ||
      (destination === "EU" && carrier === "UK"),
    remedies: EUROPEAN_REMEDIES,
  },
  {
    name: "Canadian",
    coversFlight: ({ origin, destination }) => origin === "CA" || destination === "CA",
    remedies: {
      care: ({ waitMin }) => waitMin >= CANADIAN_CARE_DELAY_MIN,
      refund: ({ isCancelled }) => isCancelled,
      compensation: isCompensable,
    },
  },
  {
    name: "US",
    coversFlight: ({ origin, destination }) => origin === "US" || destination === "US",
    remedies: { refund: isUsRefundable },
  },
];

function buildClaim({ leg, snapshot, prediction, minutesToDeparture }) {
  const isCancelled = snapshot.status === "cancelled";
  // Care and refunds apply only while the passenger is still waiting to leave.
  const isWaiting = !isCancelled && !hasDeparted(snapshot.status);
  const arrDelayMin = snapshot.arrDelayMin ?? snapshot.depDelayMin ?? 0;
  return {
    leg,
    origin: findCountryJurisdiction(leg.originCountry),
    destination: findCountryJurisdiction(leg.destCountry),
    carrier: findCarrierJurisdiction(leg.carrierCode),
    isCancelled,
    noticeMin: minutesToDeparture,
    waitMin: isWaiting ? (snapshot.depDelayMin ?? 0) : 0,
    postedArrDelayMin: isWaiting ? Math.max(arrDelayMin, snapshot.depDelayMin ?? 0) : 0,
    expectedArrDelayMin: prediction?.delayP50 ?? arrDelayMin,
  };
}

function getRemedyPhrases({ status }) {
  const isOutcomeKnown = ["cancelled", "landed", "arrived"].includes(status);
  const condition = isOutcomeKnown ? "" : " if you arrive 3 hours late or more";
  return {
    care: "to food and drink while you wait",
    refund: "to a refund if you choose not to travel",
    compensation: `to compensation${condition}, depending on the cause`,
  };
}

/** Returns one sentence on the remedies that the route and the delay make likely, or null. */
export function describeRights(situation) {
  const claim = buildClaim(situation);
  const regimes = REGIMES.filter((regime) => regime.coversFlight(claim));
  const grants = Object.entries(getRemedyPhrases(situation.snapshot))
    .map(([remedy, phrase]) => ({
      phrase,
      regime: regimes.find(({ remedies }) => remedies[remedy]?.(claim)),
    }))
    .filter(({ regime }) => regime !== undefined);
  if (grants.length === 0) return null;

  const regimeNames = listFormat.format(new Set(grants.map(({ regime }) => regime.name)));
  const remedyList = listFormat.format(grants.map(({ phrase }) => phrase));
  return `Under ${regimeNames} rules you may be entitled ${remedyList}.`;
}
