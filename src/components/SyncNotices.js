import { getRefreshErrorMessage } from "../format/errorMessages";
import { useIsOffline } from "../state/hooks/useIsOffline";
import { useStorageErrorCode } from "../state/hooks/useStorageErrorCode";
import { ErrorNotice } from "./ErrorNotice";
import { Notice } from "./ui/Notice";

export function StorageNotice() {
  const errorCode = useStorageErrorCode();
  return errorCode === null ? null : <ErrorNotice errorCode={errorCode} />;
}

/** Says why the flights on screen may be stale or unsaved: offline, a failed refresh or storage. */
export function SyncNotices({ refreshErrorCode, failedLeg, onRetry }) {
  const isOffline = useIsOffline();
  const hasRefreshFailed = !isOffline && refreshErrorCode !== null;

  return (
    <>
      <StorageNotice />
      {isOffline && (
        <Notice
          tone="muted"
          iconName="cloud-offline-outline"
          title="You're offline"
          detail="Flights will update when you reconnect."
        />
      )}
      {hasRefreshFailed && (
        <Notice
          {...getRefreshErrorMessage(refreshErrorCode, failedLeg)}
          tone="watch"
          onRetry={onRetry}
        />
      )}
    </>
  );
}
