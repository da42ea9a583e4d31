import { parseLegId } from "@chocks/core/legId";
import { getLegId } from "@chocks/server/flights/flightRecord";
import { getLocalDate } from "@chocks/server/reference/localTime";
import { LRUCache } from "lru-cache";

import {
  buildAdvisories,
  buildAirportBoard,
  buildObservation,
  buildTerminalForecast,
} from "./airportConditions.js";
import { FLIGHT_CHANGES } from "./flightChanges.js";
import { observeFlight } from "./observeFlight.js";
import { getSeededInteger } from "./random.js";
import { listLegPlans } from "./timetable.js";

const RUNWAY_HEADINGS_DEG = [130, 180];

/** Returns the stand-in airline: the server's `sources`, and the means to change a flight. */
export function createAirline({ clock }) {
  const plansByDate = new LRUCache({
    max: 16,
    memoMethod: (serviceDate) => listLegPlans(serviceDate),
  });
  const changedPlansByLegId = new Map();
  const requestedLegIds = new Set();

  function findPlans(serviceDate, isMatch) {
    const plans = plansByDate.memo(serviceDate).filter(isMatch);
    return plans.map((plan) => changedPlansByLegId.get(getLegId(plan)) ?? plan);
  }

  function findFlights(serviceDate, isMatch) {
    return findPlans(serviceDate, isMatch).map((plan) => observeFlight(plan, clock.now()));
  }

  async function fetchFlightsByNumber({ carrierCode, flightNumber, serviceDate }) {
    const flights = findFlights(
      serviceDate,
      (plan) => plan.carrierCode === carrierCode && plan.flightNumber === flightNumber,
    );
    for (const flight of flights) requestedLegIds.add(getLegId(flight));
    return flights;
  }

  async function fetchFlightsByRegistration({ registration, serviceDate }) {
    return findFlights(serviceDate, (plan) => plan.registration === registration);
  }

  async function fetchAircraft({ registration }) {
    const today = getLocalDate(clock.now(), "UTC");
    const [plan] = findPlans(today, (candidate) => candidate.registration === registration);
    if (!plan) return null;
    return {
      registration,
      ...plan.aircraft,
      builtYear: getSeededInteger(registration, 2014, 2023),
    };
  }

  /** Applies FLIGHT_CHANGES[changeName] to the leg and posts it immediately. */
  function changeFlight(legId, changeName) {
    const { serviceDate } = parseLegId(legId);
    const [plan] = findPlans(serviceDate, (candidate) => getLegId(candidate) === legId);
    if (!plan) throw new Error(`The stand-in airline has no leg with legId ${legId}`);
    const overrides = FLIGHT_CHANGES[changeName].getOverrides(plan);
    changedPlansByLegId.set(legId, { ...plan, ...overrides, noticeTime: clock.now() });
  }

  const sources = {
    flights: {
      fetchFlightsByNumber,
      fetchFlightsByRegistration,
      fetchAircraft,
      fetchAirportBoard: async (query) => buildAirportBoard(query, clock.now()),
    },
    weather: {
      fetchObservation: async ({ airport }) => buildObservation(airport, clock.now()),
      fetchTerminalForecast: async ({ airport }) => buildTerminalForecast(airport, clock.now()),
      fetchRunwayHeadings: async () => RUNWAY_HEADINGS_DEG,
    },
    advisories: { fetchAdvisories: async () => buildAdvisories(clock.now()) },
    positions: null,
  };

  return { sources, changeFlight, listRequestedLegIds: () => [...requestedLegIds] };
}
