import { OUTDATED_LABEL } from "../format/text";
import { AppText } from "./ui/AppText";

export function OutdatedLabel() {
  return (
    <AppText variant="captionStrong" tone="watch">
      {OUTDATED_LABEL}
    </AppText>
  );
}
