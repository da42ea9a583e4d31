import { selectAlertEntries } from "../state/selectors";
import { alertShown } from "../state/slices/alertEvents";
import { selectPreferences } from "../state/slices/preferences";

/**
 * Records an AlertEvent and returns true if it is to be shown: its flight has alerts on, its type
 * is enabled, and its id has not been shown before.
 */
export function acceptAlert(store, event) {
  const state = store.getState();
  const isFlightEnabled = selectAlertEntries(state).some(
    ({ flight }) => flight.id === event.flightId,
  );
  const isTypeEnabled = selectPreferences(state)[event.type];
  const isRepeat = state.alertEvents[event.flightId]?.some(({ id }) => id === event.id);
  if (!isFlightEnabled || !isTypeEnabled || isRepeat) return false;

  store.dispatch(alertShown(event));
  return true;
}
