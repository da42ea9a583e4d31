// Each rule's functions take `{ reportMinute, legCount, pilotCount }`, with `reportMinute` as the
// local minute of the day. Limits with relief pilots assume a bunk (a class 1 rest facility).
import { getOperatorCode } from "../flights/flightRecord.js";
import { findCarrierJurisdiction, findCountryJurisdiction } from "./jurisdictions.js";

export const STANDARD_PILOT_COUNT = 2;

// 14 CFR 117 Table B: duty hours for 1 to 7 or more legs, by hour of report.
// prettier-ignore
const FAA_STANDARD_CREW_ROWS = [
  { startHour: 0,  dutyHours: [9,  9,  9,  9,  9,    9,  9] },
  { startHour: 4,  dutyHours: [10, 10, 10, 10, 9,    9,  9] },
  { startHour: 5,  dutyHours: [12, 12, 12, 12, 11.5, 11, 10.5] },
  { startHour: 6,  dutyHours: [13, 13, 12, 12, 11.5, 11, 10.5] },
  { startHour: 7,  dutyHours: [14, 14, 13, 13, 12.5, 12, 11.5] },
  { startHour: 12, dutyHours: [13, 13, 13, 13, 12.5, 12, 11.5] },
  { startHour: 13, dutyHours: [12, 12, 12, 12, 11.5, 11, 10.5] },
  { startHour: 17, dutyHours: [12, 12, 11, 11, 10,   9,  9] },
  { startHour: 22, dutyHours: [11, 11, 10, 10, 9,    9,  9] },
  { startHour: 23, dutyHours: [10, 10, 10, 9,  9,    9,  9] },
];

// 14 CFR 117 Table C: duty hours by pilot count, by hour of report.
const FAA_RELIEF_CREW_ROWS = [
  { startHour: 0, dutyHours: { 3: 15, 4: 17 } },
  { startHour: 6, dutyHours: { 3: 16, 4: 18.5 } },
  { startHour: 7, dutyHours: { 3: 17, 4: 19 } },
  { startHour: 13, dutyHours: { 3: 16, 4: 18.5 } },
  { startHour: 17, dutyHours: { 3: 15, 4: 17 } },
];

// 14 CFR 117 Table A and 117.11: flight hours by pilot count, by hour of report.
const FAA_FLIGHT_TIME_ROWS = [
  { startHour: 0, flightHours: { 2: 8, 3: 13, 4: 17 } },
  { startHour: 5, flightHours: { 2: 9, 3: 13, 4: 17 } },
  { startHour: 20, flightHours: { 2: 8, 3: 13, 4: 17 } },
];

// ORO.FTL.205 Table 2: duty hours for one or two legs, by hour of report.
const EASA_STANDARD_CREW_ROWS = [
  { startHour: 0, dutyHours: 11 },
  { startHour: 5, dutyHours: 12 },
  { startHour: 5.25, dutyHours: 12.25 },
  { startHour: 5.5, dutyHours: 12.5 },
  { startHour: 5.75, dutyHours: 12.75 },
  { startHour: 6, dutyHours: 13 },
  { startHour: 13.5, dutyHours: 12.75 },
  { startHour: 14, dutyHours: 12.5 },
  { startHour: 14.5, dutyHours: 12.25 },
  { startHour: 15, dutyHours: 12 },
  { startHour: 15.5, dutyHours: 11.75 },
  { startHour: 16, dutyHours: 11.5 },
  { startHour: 16.5, dutyHours: 11.25 },
  { startHour: 17, dutyHours: 11 },
];
const EASA_INCLUDED_LEG_COUNT = 2;
const EASA_EXTRA_LEG_DEDUCTION_HOURS = 0.5;
const EASA_MIN_DUTY_HOURS = 9;
// CS FTL.1.205(c): duty hours by pilot count.
const EASA_RELIEF_CREW_DUTY_HOURS = { 3: 16, 4: 17 };

function findRow(rows, reportMinute) {
  return rows.findLast(({ startHour }) => startHour * 60 <= reportMinute);
}

export const FAA_RULE = {
  name: "FAA Part 117",
  getDutyLimitMin({ reportMinute, legCount, pilotCount }) {
    if (pilotCount > STANDARD_PILOT_COUNT) {
      return findRow(FAA_RELIEF_CREW_ROWS, reportMinute).dutyHours[pilotCount] * 60;
    }
    const { dutyHours } = findRow(FAA_STANDARD_CREW_ROWS, reportMinute);
    return dutyHours[Math.min(legCount, dutyHours.length) - 1] * 60;
  },
  getFlightTimeLimitMin({ reportMinute, pilotCount }) {
    return findRow(FAA_FLIGHT_TIME_ROWS, reportMinute).flightHours[pilotCount] * 60;
  },
};

export const EASA_RULE = {
  name: "EASA flight time limits",
  getDutyLimitMin({ reportMinute, legCount, pilotCount }) {
    if (pilotCount > STANDARD_PILOT_COUNT) return EASA_RELIEF_CREW_DUTY_HOURS[pilotCount] * 60;
    const { dutyHours } = findRow(EASA_STANDARD_CREW_ROWS, reportMinute);
    const extraLegCount = Math.max(legCount - EASA_INCLUDED_LEG_COUNT, 0);
    const deductionHours = extraLegCount * EASA_EXTRA_LEG_DEDUCTION_HOURS;
    return Math.max(dutyHours - deductionHours, EASA_MIN_DUTY_HOURS) * 60;
  },
  // EASA sets no daily limit on flight time.
  getFlightTimeLimitMin: () => Infinity,
};

// The United Kingdom retained EASA's tables.
const RULES_BY_JURISDICTION = { US: FAA_RULE, EU: EASA_RULE, UK: EASA_RULE };

function findAirportRule(airport) {
  return RULES_BY_JURISDICTION[findCountryJurisdiction(airport.countryCode)] ?? null;
}

/** Returns the rule of the operating airline's regulator, or null if it is another or unknown. */
export function findDutyRule(flight) {
  const originRule = findAirportRule(flight.origin);
  const destinationRule = findAirportRule(flight.destination);
  // A local airline operates a flight within one region, whatever codeshare number it carries.
  if (originRule === destinationRule) return originRule;
  const carrierRule = RULES_BY_JURISDICTION[findCarrierJurisdiction(getOperatorCode(flight))];
  return [originRule, destinationRule].includes(carrierRule) ? carrierRule : null;
}
