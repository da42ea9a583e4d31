// Encodes server records in the advisory feed's format: the inverse of sources/advisories.

function encodeIsoTime(epochMs) {
  return epochMs === null ? null : new Date(epochMs).toISOString();
}

export function encodeAdvisory(advisory) {
  const { type, airportIata, reason, averageDelayMin, maxDelayMin } = advisory;
  const startTime = encodeIsoTime(advisory.startsAt);
  const endTime = encodeIsoTime(advisory.endsAt);
  const programme = {
    impactingCondition: reason,
    startTime,
    endTime,
    avgDelay: averageDelayMin,
    maxDelay: maxDelayMin,
    departureScope: advisory.scopeRadiusNm,
    includedFacilities: advisory.scopeFacilities,
  };
  const generalDelay = {
    reason,
    updateTime: startTime,
    averageDelay: averageDelayMin?.toString(),
    arrivalDeparture: { max: maxDelayMin === null ? null : `${maxDelayMin} minutes` },
  };
  const eventByType = {
    ground_stop: { groundStop: programme },
    ground_delay: { groundDelay: programme },
    departure_delay: { departureDelay: generalDelay },
    arrival_delay: { arrivalDelay: generalDelay },
    deicing: { deicing: { eventTime: startTime, expTime: endTime } },
    closure: { airportClosure: { simpleText: `${airportIata} AD AP CLSD`, startTime, endTime } },
  };
  return { airportId: airportIata, ...eventByType[type] };
}
