import { HTTP_STATUS_BY_ERROR_CODE } from "@chocks/core/apiError";

import { getErrorMessage } from "./errorMessages";

const CLIENT_ERROR_CODES = [
  "offline",
  "timeout",
  "unreachable",
  "malformed_response",
  "storage_read_failed",
  "storage_write_failed",
];

test("every error code has its own title", () => {
  const errorCodes = [...Object.keys(HTTP_STATUS_BY_ERROR_CODE), ...CLIENT_ERROR_CODES];

  const titles = errorCodes.map((errorCode) => getErrorMessage(errorCode).title);

  expect([...new Set(titles)]).toEqual(titles);
});

test("an unrecognised code gets the message of internal_error", () => {
  expect(getErrorMessage("added_by_a_newer_server")).toBe(getErrorMessage("internal_error"));
});
