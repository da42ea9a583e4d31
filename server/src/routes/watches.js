import { deviceKeySchema, watchRequestSchema } from "@chocks/core/apiSchemas";
import { legIdSchema } from "@chocks/core/reportSchema";
import { z } from "zod";

import { ERROR_RESPONSES } from "./errorHandlers.js";

const legParams = z.object({ legId: legIdSchema });
const response = { 204: z.undefined().describe("Done"), ...ERROR_RESPONSES };

const addWatchSchema = {
  operationId: "addWatch",
  summary: "Watch a leg. Repeating the call changes only the push token",
  params: legParams,
  body: watchRequestSchema,
  response,
};

const removeWatchSchema = {
  operationId: "removeWatch",
  summary: "Remove a watch and its undelivered alerts, if it exists",
  params: legParams,
  headers: z.looseObject({ "x-device-key": deviceKeySchema }),
  response,
};

const removeDeviceSchema = {
  operationId: "removeDevice",
  summary: "Remove everything stored for a device",
  params: z.object({ deviceKey: deviceKeySchema }),
  response,
};

export async function registerWatchRoutes(app, { watchService }) {
  app.put("/watch/:legId", { schema: addWatchSchema }, async (request, reply) => {
    const { legId } = request.params;
    await watchService.addWatch({ ...request.body, legId });
    return reply.code(204).send();
  });

  app.delete("/watch/:legId", { schema: removeWatchSchema }, async (request, reply) => {
    const deviceKey = request.headers["x-device-key"];
    await watchService.removeWatch({ deviceKey, legId: request.params.legId });
    return reply.code(204).send();
  });

  app.delete("/device/:deviceKey", { schema: removeDeviceSchema }, async (request, reply) => {
    await watchService.removeDevice(request.params.deviceKey);
    return reply.code(204).send();
  });
}
