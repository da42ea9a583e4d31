/** The units that the flight feed bills for one request, by `sources.flights` method. */
export const FEED_UNITS = {
  fetchFlightsByNumber: 2,
  fetchFlightsByRegistration: 2,
  fetchAircraft: 1,
  fetchAirportBoard: 2,
};
