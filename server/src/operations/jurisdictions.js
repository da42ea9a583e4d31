// Maps countries and airlines to "US", "EU", "UK" or "CA", for crew rules and passenger rights.

// "EU" includes the outermost regions, and Iceland, Norway and Switzerland, which apply its rules.
const COUNTRY_CODES = {
  US: "US AS GU MP PR VI",
  EU: `AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK
       AX GF GP MF MQ RE YT CH IS NO`,
  UK: "GB",
  CA: "CA",
};

const CARRIER_CODES = {
  US: "9E AA AS B6 C5 DL F9 G4 G7 HA MQ MX NK OH OO PT QX SY UA WN XP YV YX ZW",
  EU: `4Y A3 AF AY AZ BF BT D8 DE DS DY EC EI EN EW FB FI FR HV I2 IB KL KM LG LH LO LX N0 NT
       OS OU QS RO SK SN SS TO TP TX UX V7 VY W4 W6 WF WK X3`,
  UK: "BA BY LM LS RK U2 VS W9 Z0",
  CA: "AC F8 PD QK RV TS WR WS",
};

function indexByCode(codesByJurisdiction) {
  const entries = Object.entries(codesByJurisdiction).flatMap(([jurisdiction, codes]) =>
    codes.split(/\s+/).map((code) => [code, jurisdiction]),
  );
  return new Map(entries);
}

const jurisdictionsByCountry = indexByCode(COUNTRY_CODES);
const jurisdictionsByCarrier = indexByCode(CARRIER_CODES);

export function findCountryJurisdiction(countryCode) {
  return jurisdictionsByCountry.get(countryCode) ?? null;
}

export function findCarrierJurisdiction(carrierCode) {
  return jurisdictionsByCarrier.get(carrierCode) ?? null;
}
