import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";
import { useSelector } from "react-redux";

import { selectFlightIdByNumber, selectIsAtLimit } from "../selectors";
import { flightSaved } from "../slices/flights";
import { useServices } from "./useServices";

export function useAddFlight() {
  const { api, store } = useServices();
  const isAtLimit = useSelector(selectIsAtLimit);

  function findSavedFlightId({ carrierCode, flightNumber, serviceDate }) {
    return selectFlightIdByNumber(store.getState(), { carrierCode, flightNumber, serviceDate });
  }

  /** Returns `{ flightId, isDuplicate }`. Throws a RangeError for a new flight when `isAtLimit`. */
  function saveLeg(leg) {
    const savedFlightId = findSavedFlightId(leg);
    if (savedFlightId !== null) return { flightId: savedFlightId, isDuplicate: true };
    if (selectIsAtLimit(store.getState())) {
      throw new RangeError(`Cannot save ${leg.legId}: the limit is ${MAX_SAVED_FLIGHTS} flights`);
    }
    const { flight } = store.dispatch(flightSaved(leg)).payload;
    return { flightId: flight.id, isDuplicate: false };
  }

  return { findLegs: api.fetchLegs, findSavedFlightId, saveLeg, isAtLimit };
}
