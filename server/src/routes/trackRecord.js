import { trackRecordSchema } from "@chocks/core/apiSchemas";

import { ERROR_RESPONSES } from "./errorHandlers.js";

const schema = {
  operationId: "getTrackRecord",
  summary: "Get the forecast model's calibration on held-out flights",
  response: { 200: trackRecordSchema.describe("The track record"), ...ERROR_RESPONSES },
};

export async function registerTrackRecordRoutes(app, { trackRecord }) {
  app.get("/track-record", { schema }, async () => trackRecord);
}
