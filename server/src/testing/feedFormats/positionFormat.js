// Encodes server records in the position feed's format: the inverse of sources/positions.

export function encodePosition(position, registration, now) {
  if (position === null) return { ac: [], now };
  const row = {
    hex: "a00001",
    type: "adsb_icao",
    r: registration,
    alt_baro: position.isOnGround ? "ground" : position.altitudeFt,
    gs: position.groundSpeedKt,
    track: position.trackDeg,
    lat: position.latitude,
    lon: position.longitude,
    seen_pos: (now - position.seenAt) / 1000,
  };
  return { ac: [row], now };
}
