import { z } from "zod";

import { ERROR_RESPONSES } from "./errorHandlers.js";

const schema = {
  operationId: "checkHealth",
  summary: "Check that the server and its database respond",
  response: {
    200: z.object({ status: z.literal("ok") }).describe("The database responds"),
    ...ERROR_RESPONSES,
  },
};

export async function registerHealthRoutes(app, { pool }) {
  // Not rate limited: load balancers and the app's reachability check read a 429 as an outage.
  app.get("/health", { schema, config: { rateLimit: false } }, async (request, reply) => {
    reply.header("cache-control", "no-store");
    try {
      await pool.query("SELECT 1");
      return { status: "ok" };
    } catch (error) {
      request.log.warn({ err: error }, "Health check failed");
      reply.code(503);
      return { code: "database_unavailable", message: "The database does not respond." };
    }
  });
}
