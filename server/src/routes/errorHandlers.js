import { ApiError, HTTP_STATUS_BY_ERROR_CODE } from "@chocks/core/apiError";
import { errorResponseSchema } from "@chocks/core/apiSchemas";

export const ERROR_RESPONSES = {
  "4xx": errorResponseSchema.describe("The request was refused"),
  "5xx": errorResponseSchema.describe("A source or the server failed"),
};

/** Sends any error as `{ code, message }`. Logs name the route pattern, since a URL can hold a key. */
export function handleError(error, request, reply) {
  const route = request.routeOptions.url;
  if (error instanceof ApiError) {
    const statusCode = HTTP_STATUS_BY_ERROR_CODE[error.code];
    if (statusCode >= 500) request.log.warn({ route, code: error.code }, error.message);
    reply.code(statusCode).send({ code: error.code, message: error.message });
  } else if (error.statusCode >= 400 && error.statusCode < 500) {
    reply.code(error.statusCode).send({ code: "invalid_request", message: error.message });
  } else {
    request.log.error({ err: error, method: request.method, route }, "Request failed");
    reply.code(500).send({ code: "internal_error", message: "The server failed. Try again." });
  }
}

export function handleNotFound(request) {
  throw new ApiError("route_not_found", `No ${request.method} route matches this path.`);
}
