import { LRUCache } from "lru-cache";

/** Ordered from smallest to largest. */
export const SIZE_CLASSES = [
  "turboprop",
  "regional_jet",
  "narrow_body",
  "large_narrow_body",
  "wide_body",
  "large_wide_body",
];

// Columns: ICAO type code, name, size class, seat power, bin size, pattern for a normalized model.
// The first matching pattern wins, so a variant precedes its family. A family has no type code.
// prettier-ignore
const TYPE_ROWS = [
  ["AT45", "ATR 42",              "turboprop",         "unlikely", "small",    /ATR ?42/],
  ["AT76", "ATR 72",              "turboprop",         "unlikely", "small",    /ATR ?72/],
  ["DH8D", "Dash 8-400",          "turboprop",         "unlikely", "small",    /(DASH|DHC) ?8 4|Q400/],
  [null,   "Dash 8",              "turboprop",         "unlikely", "small",    /(DASH|DHC) ?8/],
  ["E120", "Embraer EMB 120",     "turboprop",         "unlikely", "minimal",  /EMB(RAER)? ?120/],
  ["SF34", "Saab 340",            "turboprop",         "unlikely", "minimal",  /SAAB 340/],
  ["E135", "Embraer ERJ 135",     "regional_jet",      "unlikely", "minimal",  /(EMB(RAER)?|RJ) ?1(35|40)/],
  ["E45X", "Embraer ERJ 145XR",   "regional_jet",      "unlikely", "minimal",  /145 ?XR/],
  ["E145", "Embraer ERJ 145",     "regional_jet",      "unlikely", "minimal",  /(EMB(RAER)?|RJ) ?145/],
  ["CRJ2", "Bombardier CRJ200",   "regional_jet",      "unlikely", "minimal",  /CRJ ?200|2B19/],
  ["CRJ7", "Bombardier CRJ700",   "regional_jet",      "possible", "small",    /(CRJ|JET) ?70|2C10/],
  ["CRJ9", "Bombardier CRJ900",   "regional_jet",      "possible", "small",    /(CRJ|JET) ?900|2D24/],
  ["CRJX", "Bombardier CRJ1000",  "regional_jet",      "possible", "small",    /CRJ ?1000/],
  [null,   "Bombardier CRJ",      "regional_jet",      "possible", "small",    /CRJ|CANADAIR|2C11/],
  ["E290", "Embraer E190-E2",     "regional_jet",      "possible", "large",    /190 (E2|300)/],
  ["E295", "Embraer E195-E2",     "regional_jet",      "possible", "large",    /195 E2|190 400/],
  ["E75S", "Embraer E175",        "regional_jet",      "possible", "sideways", /175 SHORT WING/],
  ["E75L", "Embraer E175",        "regional_jet",      "possible", "sideways", /\b(E|EMB|EMBRAER|ERJ) ?(175|170 200)/],
  ["E170", "Embraer E170",        "regional_jet",      "possible", "sideways", /\b(E|EMB|EMBRAER|ERJ) ?170/],
  ["E195", "Embraer E195",        "regional_jet",      "possible", "standard", /\b(E|EMB|EMBRAER|ERJ) ?(195|190 200)/],
  ["E190", "Embraer E190",        "regional_jet",      "possible", "standard", /\b(E|EMB|EMBRAER|ERJ) ?190/],
  ["BCS1", "Airbus A220-100",     "narrow_body",       "possible", "large",    /A220 1|1A10|CS100/],
  ["BCS3", "Airbus A220-300",     "narrow_body",       "possible", "large",    /A220 3|1A11|CS300/],
  [null,   "Airbus A220",         "narrow_body",       "possible", "large",    /A220/],
  ["A318", "Airbus A318",         "narrow_body",       "possible", "standard", /A318/],
  ["A319", "Airbus A319",         "narrow_body",       "possible", "standard", /A319/],
  ["A20N", "Airbus A320neo",      "narrow_body",       "possible", "standard", /A320 ?(NEO|\d{3}N)/],
  ["A320", "Airbus A320",         "narrow_body",       "possible", "standard", /A320/],
  ["A21N", "Airbus A321neo",      "large_narrow_body", "possible", "standard", /A321 ?(NEO|\d{3}N|X?LR)/],
  ["A321", "Airbus A321",         "large_narrow_body", "possible", "standard", /A321/],
  ["B712", "Boeing 717",          "narrow_body",       "possible", "standard", /\bB?717/],
  ["B37M", "Boeing 737 MAX 7",    "narrow_body",       "possible", "standard", /737 ?(MAX ?7|7\b)/],
  ["B38M", "Boeing 737 MAX 8",    "narrow_body",       "possible", "standard", /737 ?(MAX ?8|8\b|8200)/],
  ["B39M", "Boeing 737 MAX 9",    "large_narrow_body", "possible", "standard", /737 ?(MAX ?9|9\b)/],
  ["B3XM", "Boeing 737 MAX 10",   "large_narrow_body", "possible", "standard", /737 ?(MAX ?)?10\b/],
  ["B733", "Boeing 737-300",      "narrow_body",       "unlikely", "standard", /737 3/],
  ["B737", "Boeing 737-700",      "narrow_body",       "possible", "standard", /737 7/],
  ["B738", "Boeing 737-800",      "narrow_body",       "possible", "standard", /737 8/],
  ["B739", "Boeing 737-900",      "large_narrow_body", "possible", "standard", /737 9/],
  [null,   "Boeing 737",          "narrow_body",       "possible", "standard", /\bB?737/],
  ["MD82", "MD-82",               "narrow_body",       "unlikely", "standard", /(MD|DC 9) ?82/],
  ["MD83", "MD-83",               "narrow_body",       "unlikely", "standard", /(MD|DC 9) ?83/],
  ["MD88", "MD-88",               "narrow_body",       "unlikely", "standard", /MD ?88/],
  ["MD90", "MD-90",               "narrow_body",       "unlikely", "standard", /MD ?90/],
  ["B752", "Boeing 757-200",      "large_narrow_body", "possible", "standard", /757 2/],
  ["B753", "Boeing 757-300",      "large_narrow_body", "possible", "standard", /757 3/],
  [null,   "Boeing 757",          "large_narrow_body", "possible", "standard", /\bB?757/],
  ["B763", "Boeing 767-300",      "wide_body",         "likely",   "large",    /767 3/],
  ["B764", "Boeing 767-400",      "wide_body",         "likely",   "large",    /767 4/],
  [null,   "Boeing 767",          "wide_body",         "likely",   "large",    /\bB?767/],
  ["B77L", "Boeing 777-200LR",    "wide_body",         "likely",   "large",    /777 2\w\w ?LR/],
  ["B772", "Boeing 777-200",      "wide_body",         "likely",   "large",    /777 2/],
  ["B77W", "Boeing 777-300ER",    "wide_body",         "likely",   "large",    /777 3\w\w ?ER/],
  ["B773", "Boeing 777-300",      "wide_body",         "likely",   "large",    /777 3/],
  [null,   "Boeing 777",          "wide_body",         "likely",   "large",    /\bB?777/],
  ["B788", "Boeing 787-8",        "wide_body",         "likely",   "large",    /787 8/],
  ["B789", "Boeing 787-9",        "wide_body",         "likely",   "large",    /787 9/],
  ["B78X", "Boeing 787-10",       "wide_body",         "likely",   "large",    /787 10/],
  [null,   "Boeing 787",          "wide_body",         "likely",   "large",    /\bB?787/],
  ["A332", "Airbus A330-200",     "wide_body",         "likely",   "large",    /A330 2/],
  ["A333", "Airbus A330-300",     "wide_body",         "likely",   "large",    /A330 3/],
  ["A339", "Airbus A330-900",     "wide_body",         "likely",   "large",    /A330 9/],
  [null,   "Airbus A330",         "wide_body",         "likely",   "large",    /A330/],
  [null,   "Airbus A340",         "wide_body",         "likely",   "large",    /A340/],
  ["A359", "Airbus A350-900",     "wide_body",         "likely",   "large",    /A350 9/],
  ["A35K", "Airbus A350-1000",    "wide_body",         "likely",   "large",    /A350 10/],
  [null,   "Airbus A350",         "wide_body",         "likely",   "large",    /A350/],
  ["B744", "Boeing 747-400",      "large_wide_body",   "likely",   "large",    /747 4/],
  ["B748", "Boeing 747-8",        "large_wide_body",   "likely",   "large",    /747 8/],
  [null,   "Boeing 747",          "large_wide_body",   "likely",   "large",    /\bB?747/],
  ["A388", "Airbus A380",         "large_wide_body",   "likely",   "large",    /A380/],
];

const AIRCRAFT_TYPES = TYPE_ROWS.map((row) => {
  const [typeCode, typeName, sizeClass, chargingLikelihood, binSize, modelPattern] = row;
  return { typeCode, typeName, sizeClass, chargingLikelihood, binSize, modelPattern };
});

const typesByCode = new Map(
  AIRCRAFT_TYPES.filter((type) => type.typeCode !== null).map((type) => [type.typeCode, type]),
);

function findTypeIndex(model) {
  const normalizedModel = model.toUpperCase().replace(/[^A-Z\d]+/g, " ");
  return AIRCRAFT_TYPES.findIndex((type) => type.modelPattern.test(normalizedModel));
}

const typeIndexesByModel = new LRUCache({ max: 2000, memoMethod: findTypeIndex });

/** Returns the type with this ICAO `typeCode`, else the one that `model` names, else null. */
export function findAircraftType({ typeCode, model }) {
  if (typesByCode.has(typeCode)) return typesByCode.get(typeCode);
  if (!model) return null;
  const typeIndex = typeIndexesByModel.memo(model);
  return typeIndex === -1 ? null : AIRCRAFT_TYPES[typeIndex];
}

/** Returns the type of the assigned aircraft, else the type in the timetable, else null. */
export function findFlightAircraftType({ aircraft, flight }) {
  const assignedType = aircraft === null ? null : findAircraftType(aircraft);
  return assignedType ?? findAircraftType({ typeCode: null, model: flight.aircraftModel });
}
