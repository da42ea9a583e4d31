import { getDestinationName, getOriginName } from "@chocks/core/airportNames";

export function formatCityPair(leg) {
  return `${getOriginName(leg)} to ${getDestinationName(leg)}`;
}

export function formatAirportPair(leg) {
  return `${leg.originIata} → ${leg.destIata}`;
}

export function describeDiversion({ diversionIata, diversionCity }) {
  if (diversionIata === null) return "The new destination hasn't been announced.";
  const airportName = diversionCity ? `${diversionCity} (${diversionIata})` : diversionIata;
  return `Diverted to ${airportName}.`;
}
