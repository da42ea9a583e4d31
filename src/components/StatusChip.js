import { getStatusLabel } from "@chocks/core/status";

import { getStatusTone } from "../format/status";
import { Chip } from "./ui/Chip";

/** `flightState` is a snapshot or a rotation leg. */
export function StatusChip({ flightState }) {
  return <Chip label={getStatusLabel(flightState)} tone={getStatusTone(flightState)} />;
}
