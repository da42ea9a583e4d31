import { getErrorMessage } from "../format/errorMessages";
import { Notice } from "./ui/Notice";

export function ErrorNotice({ errorCode, tone = "bad", onRetry }) {
  return <Notice {...getErrorMessage(errorCode)} tone={tone} onRetry={onRetry} />;
}
