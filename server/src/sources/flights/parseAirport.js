import { z } from "zod";

import { findAirport, findAirportByIcao } from "../../reference/airports.js";
import { getZoneOffsetMin } from "../../reference/localTime.js";
import { ignoreInvalidValue, optionalTextSchema } from "../parseRows.js";

function createCodeSchema(pattern) {
  return ignoreInvalidValue(z.string().toUpperCase().regex(pattern));
}

function isTimeZone(name) {
  return !Number.isNaN(getZoneOffsetMin(0, name));
}

function completeAirport(fields) {
  const reference = fields.iata ? findAirport(fields.iata) : findAirportByIcao(fields.icao);
  return {
    iata: fields.iata ?? reference?.iata ?? null,
    icao: fields.icao ?? reference?.icao ?? null,
    name: fields.name ?? reference?.name ?? null,
    city: fields.municipalityName ?? reference?.city ?? null,
    countryCode: fields.countryCode ?? reference?.countryCode ?? null,
    timeZone: fields.timeZone ?? reference?.timeZone ?? null,
    latitude: fields.location?.lat ?? reference?.latitude ?? null,
    longitude: fields.location?.lon ?? reference?.longitude ?? null,
  };
}

/** Parses to an Airport. The feed guarantees only the name; reference data supplies the rest. */
export const airportSchema = z
  .object({
    iata: createCodeSchema(/^[A-Z]{3}$/),
    icao: createCodeSchema(/^[A-Z\d]{4}$/),
    name: optionalTextSchema,
    municipalityName: optionalTextSchema,
    countryCode: createCodeSchema(/^[A-Z]{2}$/),
    timeZone: ignoreInvalidValue(z.string().refine(isTimeZone)),
    location: ignoreInvalidValue(z.object({ lat: z.number(), lon: z.number() })),
  })
  .transform(completeAirport)
  .refine(({ iata, timeZone }) => iata !== null && timeZone !== null);
