import { IATA_CODE_BY_ICAO_CODE } from "@chocks/core/carrierCodes";

// Regional airlines that operate under a partner's flight numbers.
// prettier-ignore
const REGIONAL_IATA_CODE_BY_ICAO_CODE = {
  ASH: "YV", AWI: "ZW", EDV: "9E", ENY: "MQ", GJS: "G7", JIA: "OH",
  JZA: "QK", PDT: "PT", QXE: "QX", RPA: "YX", SKW: "OO", UCA: "C5",
};

export const OPERATOR_CODE_BY_CALLSIGN_PREFIX = {
  ...IATA_CODE_BY_ICAO_CODE,
  ...REGIONAL_IATA_CODE_BY_ICAO_CODE,
};

/**
 * Returns the operating airline's IATA code, or null. Only the callsign reveals it: the feed marks
 * a regional partner's flight `IsOperator` too.
 */
export function findOperatorCode(callSign) {
  const prefix = /^[A-Z]{3}(?=\d)/.exec(callSign ?? "")?.[0];
  return OPERATOR_CODE_BY_CALLSIGN_PREFIX[prefix] ?? null;
}
