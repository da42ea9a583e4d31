const CONNECTION_ERROR_CODES = ["EAI_AGAIN", "ECONNREFUSED", "ENETUNREACH", "ENOTFOUND"];

/** Returns whether an HTTP request failed before it could reach the other host. */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(error.code);
}
