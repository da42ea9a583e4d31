import { formatFlightCode } from "@chocks/core/flightCode";
import { MAX_SAVED_FLIGHTS } from "@chocks/core/limits";
import { MAX_DAYS_AHEAD } from "@chocks/core/serviceDate";

const MESSAGE_BY_ERROR_CODE = {
  offline: {
    title: "You're offline; try again when connected",
    detail: "Your saved flights are still here.",
  },
  timeout: {
    title: "That took too long",
    detail: "Your connection may be slow. Try again.",
  },
  unreachable: {
    title: "Can't reach Chocks",
    detail: "Check your connection, or try again in a minute.",
  },
  malformed_response: {
    title: "That update didn't look right",
    detail: "Chocks ignored it, and nothing has changed.",
  },
  storage_read_failed: {
    title: "Your saved flights couldn't be opened",
    detail: "Nothing is lost. Close Chocks and open it again.",
  },
  storage_write_failed: {
    title: "Your latest changes aren't saved",
    detail: "This device may be out of space. Free some up before you close Chocks.",
  },
  invalid_request: {
    title: "That doesn't look like a flight",
    detail: "Check the flight number and the date.",
  },
  date_out_of_range: {
    title: "Date out of range",
    detail: `Choose a day from yesterday to ${MAX_DAYS_AHEAD} days ahead.`,
  },
  flight_not_found: {
    title: "Flight not found",
    detail: "Check the number on your ticket, and the date that the flight leaves.",
  },
  route_not_found: {
    title: "This isn't available",
    detail: "Check for an update to Chocks, then try again.",
  },
  watch_limit_reached: {
    title: `You can save up to ${MAX_SAVED_FLIGHTS} flights`,
    detail: "Delete one from My Flights to make room for another.",
  },
  rate_limited: {
    title: "Too many requests",
    detail: "Wait a minute, then try again.",
  },
  internal_error: {
    title: "Something went wrong on our side",
    detail: "Try again in a moment.",
  },
  source_failed: {
    title: "Flight data is unavailable",
    detail: "Our source is having trouble. Try again in a few minutes.",
  },
  source_budget_exhausted: {
    title: "Flight data is paused",
    detail: "Chocks has reached its limit of lookups for now. Try again later.",
  },
  schedule_not_published: {
    title: "That schedule isn't out yet",
    detail: "Try again closer to the day of the flight.",
  },
  source_timeout: {
    title: "Flight data is slow to answer",
    detail: "Try again in a moment.",
  },
};

/** Returns `{ title, detail }` for an ApiError code. An unrecognised code reads as internal_error. */
export function getErrorMessage(errorCode) {
  return MESSAGE_BY_ERROR_CODE[errorCode] ?? MESSAGE_BY_ERROR_CODE.internal_error;
}

/** Like `getErrorMessage`, for a failed refresh of the saved `leg`. */
export function getRefreshErrorMessage(errorCode, leg) {
  const message = getErrorMessage(errorCode);
  if (errorCode !== "flight_not_found") return message;
  const detail = `${formatFlightCode(leg)} is no longer listed. Ask the airline whether it has changed.`;
  return { ...message, detail };
}
