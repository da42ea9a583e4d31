import { formatFlightCode } from "@chocks/core/flightCode";

import { useConfirmation } from "../components/ConfirmationProvider";
import { formatDate } from "../format/dates";
import { formatCityPair } from "../format/route";
import { playDeleteHaptic } from "../haptics";
import { useFlightActions } from "../state/hooks/useFlightActions";

/**
 * Returns a function that asks before deleting `entry`. `onDelete` is called in the same tick as
 * the deletion, so a screen that it closes never renders without its flight.
 */
export function useDeleteFlightPrompt({ flight, leg }, onDelete) {
  const requestConfirmation = useConfirmation();
  const { deleteFlight } = useFlightActions();

  return async function promptToDelete() {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${formatFlightCode(leg)}?`,
      message: `${formatCityPair(leg)} on ${formatDate(leg.serviceDate)} will be removed, and its alerts will stop.`,
      confirmLabel: "Delete flight",
    });
    if (!isConfirmed) return;
    playDeleteHaptic();
    deleteFlight(flight.id);
    onDelete?.();
  };
}
