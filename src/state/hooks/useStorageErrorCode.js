import { useSelector } from "react-redux";

function selectStorageErrorCode({ session }) {
  if (session.hasReadFailed) return "storage_read_failed";
  return session.hasWriteFailed ? "storage_write_failed" : null;
}

/** Returns "storage_read_failed", "storage_write_failed" or null. */
export function useStorageErrorCode() {
  return useSelector(selectStorageErrorCode);
}
