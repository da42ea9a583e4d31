export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  date_out_of_range: 400,
  flight_not_found: 404,
  route_not_found: 404,
  watch_limit_reached: 409,
  rate_limited: 429,
  internal_error: 500,
  source_failed: 502,
  source_budget_exhausted: 503,
  schedule_not_published: 503,
  source_timeout: 504,
};

/** An error with a stable `code`. The server throws it and the app's API client rebuilds it. */
export class ApiError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "ApiError";
    this.code = code;
  }
}
