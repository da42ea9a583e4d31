import { buildFlight, getRelativeTime } from "../../testing/buildFacts.js";

/** Returns a Flight on a `route` such as "LGA-ORD", scheduled relative to the default flight. */
export function buildRouteFlight(route, depOffsetMin, arrOffsetMin, overrides = {}) {
  const [originIata, destIata] = route.split("-");
  return buildFlight({
    flightNumber: "700",
    originIata,
    destIata,
    schedDep: getRelativeTime(depOffsetMin),
    schedArr: getRelativeTime(arrOffsetMin),
    ...overrides,
  });
}

/** Returns UA 700 from LGA, which is due at ORD an hour before the default flight departs. */
export function buildInbound(overrides) {
  return buildRouteFlight("LGA-ORD", -210, -60, overrides);
}

/** Returns a Position over Cleveland, 500 km from ORD and heading toward it. */
export function buildPosition(overrides) {
  return {
    isOnGround: false,
    latitude: 41.6,
    longitude: -81.9,
    altitudeFt: 34_000,
    groundSpeedKt: 450,
    trackDeg: 277,
    seenAt: getRelativeTime(-60),
    ...overrides,
  };
}

/** Returns a ground stop at DEN that covers the whole default flight. */
export function buildAdvisory(overrides) {
  return {
    type: "ground_stop",
    airportIata: "DEN",
    reason: "thunderstorms",
    startsAt: getRelativeTime(-300),
    endsAt: getRelativeTime(300),
    averageDelayMin: null,
    maxDelayMin: null,
    scopeRadiusNm: null,
    scopeFacilities: null,
    ...overrides,
  };
}

export function buildObservation(overrides) {
  return {
    windDirectionDeg: 270,
    windKt: 8,
    gustKt: null,
    visibilityM: 16_093,
    ceilingFt: null,
    temperatureC: 12,
    dewPointC: 2,
    weatherCodes: [],
    observedAt: getRelativeTime(-130),
    ...overrides,
  };
}
