import { describeStatus } from "../format/status";
import { Chip } from "./ui/Chip";

export function StatusChip({ snapshot, isCompleted }) {
  return <Chip {...describeStatus(snapshot, { isCompleted })} />;
}
