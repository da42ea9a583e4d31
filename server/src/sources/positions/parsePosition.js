import { MS_PER_MINUTE } from "@chocks/core/time";
import { z } from "zod";

import { allowMissingValue, optionalTextSchema, parseObject, parseRows } from "../parseRows.js";

// readsb's own validity limit for `lat` and `lon`.
const MAX_FIX_AGE_SECONDS = 60;
// A cache between the receiver and this server can return an old response.
const MAX_RESPONSE_AGE_MS = 5 * MS_PER_MINUTE;

// Aggregators send `ac` and milliseconds. Plain readsb sends `aircraft` and seconds.
const envelopeSchema = z.union([
  z
    .object({ ac: z.array(z.unknown()), now: z.number() })
    .transform(({ ac, now }) => ({ rows: ac, generatedAt: now })),
  z
    .object({ aircraft: z.array(z.unknown()), now: z.number() })
    .transform(({ aircraft, now }) => ({ rows: aircraft, generatedAt: now * 1000 })),
]);

const aircraftRowSchema = z.object({
  hex: z.string(),
  type: optionalTextSchema,
  category: optionalTextSchema,
  r: optionalTextSchema,
  alt_baro: allowMissingValue(z.union([z.number(), z.literal("ground")])),
  gs: allowMissingValue(z.number().min(0)),
  track: allowMissingValue(z.number().min(0).max(360)),
  lat: allowMissingValue(z.number().min(-90).max(90)),
  lon: allowMissingValue(z.number().min(-180).max(180)),
  seen_pos: allowMissingValue(z.number().min(0)),
});

// Signal type `adsb_icao_nt` is a non-transponder emitter; category C is a vehicle or an obstacle.
function isGroundTransmitter({ type, category }) {
  return type === "adsb_icao_nt" || category?.startsWith("C");
}

function isOtherAircraft(row, registration) {
  return row.r !== null && row.r.replaceAll("-", "") !== registration.replaceAll("-", "");
}

function hasCurrentFix(row) {
  const requiredValues = [row.lat, row.lon, row.alt_baro, row.seen_pos];
  return !requiredValues.includes(null) && row.seen_pos <= MAX_FIX_AGE_SECONDS;
}

/** Returns the current Position of the aircraft with this `registration`, or null. */
export function parsePosition(body, { registration, now, logger }) {
  const { rows, generatedAt } = parseObject(body, envelopeSchema, logger);
  const [row] = parseRows(rows, aircraftRowSchema, logger)
    .filter(hasCurrentFix)
    .filter((candidate) => !isGroundTransmitter(candidate))
    .filter((candidate) => !isOtherAircraft(candidate, registration))
    .sort((first, second) => first.seen_pos - second.seen_pos);
  if (!row || now - generatedAt > MAX_RESPONSE_AGE_MS) return null;
  const isOnGround = row.alt_baro === "ground";
  return {
    isOnGround,
    latitude: row.lat,
    longitude: row.lon,
    altitudeFt: isOnGround ? null : row.alt_baro,
    groundSpeedKt: row.gs,
    trackDeg: row.track,
    seenAt: Math.round(generatedAt - row.seen_pos * 1000),
  };
}
