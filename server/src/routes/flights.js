import { legIdSchema, reportSchema } from "@chocks/core/reportSchema";
import { z } from "zod";

import { ERROR_RESPONSES } from "./errorHandlers.js";
import { sendMemoizedJson } from "./sendMemoizedJson.js";

const schema = {
  operationId: "getFlight",
  summary: "Get a leg's status, forecast, operations, aircraft, weather and summary",
  params: z.object({ legId: legIdSchema }),
  response: { 200: reportSchema.describe("The leg's report"), ...ERROR_RESPONSES },
};

export async function registerFlightRoutes(app, { flightService }) {
  app.get("/flights/:legId", { schema, compress: false }, async (request, reply) => {
    const { legId } = request.params;
    return sendMemoizedJson(reply, await flightService.getReport(legId));
  });
}
