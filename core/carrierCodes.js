// ICAO designators that people type for large airlines. The flight feed resolves any other.
// prettier-ignore
export const IATA_CODE_BY_ICAO_CODE = {
  AAL: "AA", AAR: "OZ", AAY: "G4", ACA: "AC", AFR: "AF", AIC: "AI", AMX: "AM", ANA: "NH",
  ANZ: "NZ", ASA: "AS", AUA: "OS", AVA: "AV", BAW: "BA", CAL: "CI", CCA: "CA", CES: "MU",
  CMP: "CM", CPA: "CX", CSN: "CZ", DAL: "DL", DLH: "LH", EIN: "EI", ETD: "EY", ETH: "ET",
  EVA: "BR", EZY: "U2", FFT: "F9", FIN: "AY", HAL: "HA", IBE: "IB", ICE: "FI", IGO: "6E",
  JAL: "JL", JBU: "B6", KAL: "KE", KLM: "KL", LAN: "LA", LOT: "LO", MXY: "MX", NKS: "NK",
  QFA: "QF", QTR: "QR", RYR: "FR", SAS: "SK", SCX: "SY", SIA: "SQ", SWA: "WN", SWR: "LX",
  TAP: "TP", THA: "TG", THY: "TK", UAE: "EK", UAL: "UA", VIR: "VS", VLG: "VY", WJA: "WS",
  WZZ: "W6",
};
