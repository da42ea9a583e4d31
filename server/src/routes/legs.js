import { ApiError } from "@chocks/core/apiError";
import { legsQuerySchema, legsResponseSchema } from "@chocks/core/apiSchemas";
import { parseFlightCode } from "@chocks/core/flightCode";
import { isDateInRangeInAnyZone, MAX_DAYS_AHEAD, MAX_DAYS_BACK } from "@chocks/core/serviceDate";

import { ERROR_RESPONSES } from "./errorHandlers.js";

const schema = {
  operationId: "findLegs",
  summary: "Find the legs of a flight number on a departure date",
  querystring: legsQuerySchema,
  response: { 200: legsResponseSchema.describe("The matching legs"), ...ERROR_RESPONSES },
};

export async function registerLegRoutes(app, { flightService, clock }) {
  app.get("/legs", { schema }, async (request) => {
    const { carrier, number, date } = request.query;
    const flightCode = parseFlightCode(`${carrier} ${number}`);
    if (flightCode === null) {
      throw new ApiError(
        "invalid_request",
        "carrier must be an IATA or ICAO airline code, and number 1 to 4 digits with an optional letter.",
      );
    }
    if (!isDateInRangeInAnyZone(date, clock.now())) {
      throw new ApiError(
        "date_out_of_range",
        `date must be from ${MAX_DAYS_BACK} day before today to ${MAX_DAYS_AHEAD} days after.`,
      );
    }
    return { legs: await flightService.findLegs({ ...flightCode, serviceDate: date }) };
  });
}
