import cors from "@fastify/cors";
import Fastify from "fastify";

import { renderControlPage } from "./controlPage.js";

/** Builds the dev-only HTTP app. `airline` is null in a replay, where flights cannot be changed. */
export function buildControlApp({ airline, push }) {
  const app = Fastify({ forceCloseConnections: true });
  app.register(cors);
  app.get("/alerts", async (request) => ({ alerts: push.drainAlerts(request.query.pushToken) }));
  if (airline === null) return app;

  app.get("/", (_request, reply) =>
    reply.type("text/html; charset=utf-8").send(renderControlPage(airline.listRequestedLegIds())),
  );
  app.addContentTypeParser("application/x-www-form-urlencoded", async () => null);
  app.post("/changes/:legId/:changeName", (request, reply) => {
    const { legId, changeName } = request.params;
    airline.changeFlight(legId, changeName);
    return reply.redirect(`/#${legId}`, 303);
  });
  return app;
}
