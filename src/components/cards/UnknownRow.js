import { UNKNOWN } from "../../format/text";
import { DetailRow, Rating } from "../ui/DetailRow";

export function UnknownRow({ title }) {
  return (
    <DetailRow title={title}>
      <Rating label={UNKNOWN} tone="muted" />
    </DetailRow>
  );
}
