import { ApiError } from "@chocks/core/apiError";

// These messages reach clients, so they are constants: none can contain a vendor, URL or key.
const MESSAGES_BY_CODE = {
  source_failed: "A data source is unavailable or sent an unreadable response.",
  source_timeout: "A data source did not respond in time.",
  source_budget_exhausted: "The daily limit for flight data has been reached.",
  schedule_not_published: "The schedule for this date is not published yet.",
};

export function createSourceError(code) {
  return new ApiError(code, MESSAGES_BY_CODE[code]);
}
