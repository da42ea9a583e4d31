// Offsets are standard time all year, so the stand-in needs no time zone database.
// prettier-ignore
export const AIRPORTS = {
  ATL: { city: "Atlanta", country: "US", timeZone: "America/New_York", offsetMin: -300 },
  BOS: { city: "Boston", country: "US", timeZone: "America/New_York", offsetMin: -300 },
  COS: { city: "Colorado Springs", country: "US", timeZone: "America/Denver", offsetMin: -420 },
  DEN: { city: "Denver", country: "US", timeZone: "America/Denver", offsetMin: -420 },
  JFK: { city: "New York", country: "US", timeZone: "America/New_York", offsetMin: -300 },
  LAS: { city: "Las Vegas", country: "US", timeZone: "America/Los_Angeles", offsetMin: -480 },
  LAX: { city: "Los Angeles", country: "US", timeZone: "America/Los_Angeles", offsetMin: -480 },
  LHR: { city: "London", country: "GB", timeZone: "Europe/London", offsetMin: 0 },
  MIA: { city: "Miami", country: "US", timeZone: "America/New_York", offsetMin: -300 },
  MSP: { city: "Minneapolis", country: "US", timeZone: "America/Chicago", offsetMin: -360 },
  ORD: { city: "Chicago", country: "US", timeZone: "America/Chicago", offsetMin: -360 },
  PHX: { city: "Phoenix", country: "US", timeZone: "America/Phoenix", offsetMin: -420 },
  SEA: { city: "Seattle", country: "US", timeZone: "America/Los_Angeles", offsetMin: -480 },
  SFO: { city: "San Francisco", country: "US", timeZone: "America/Los_Angeles", offsetMin: -480 },
  CTC: { city: "San Fernando del Valle de Catamarca", country: "AR", timeZone: "America/Argentina/Catamarca", offsetMin: -180 },
  PKC: { city: "Petropavlovsk-Kamchatsky", country: "RU", timeZone: "Asia/Kamchatka", offsetMin: 720 },
};
