export function getOriginName(leg) {
  return leg.originCity ?? leg.originIata;
}

export function getDestinationName(leg) {
  return leg.destCity ?? leg.destIata;
}
