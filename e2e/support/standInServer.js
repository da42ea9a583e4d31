import { HTTP_STATUS_BY_ERROR_CODE } from "@chocks/core/apiError";
import cors from "@fastify/cors";
import Fastify from "fastify";

function sendError({ code, message }, request, reply) {
  // A timeout leaves the request open, and an unreachable server closes the connection.
  if (code === "timeout") reply.hijack();
  else if (code === "unreachable") request.socket.destroy();
  else reply.code(HTTP_STATUS_BY_ERROR_CODE[code] ?? 500).send({ code, message });
}

function registerApiRoutes(server, api) {
  server.get("/health", async () => ({ status: "ok" }));
  server.get("/track-record", () => api.fetchTrackRecord());
  server.get("/flights/:legId", ({ params }) => api.fetchReport(params.legId));
  server.get("/legs", ({ query: { carrier, number, date } }) =>
    api.fetchLegs({ carrierCode: carrier, flightNumber: number, serviceDate: date }),
  );
  server.put("/watch/:legId", async ({ params, body }, reply) => {
    await api.putWatch({ legId: params.legId, ...body });
    return reply.code(204).send();
  });
  server.delete("/watch/:legId", async ({ params, headers }, reply) => {
    await api.deleteWatch({ legId: params.legId, deviceKey: headers["x-device-key"] });
    return reply.code(204).send();
  });
  server.delete("/device/:deviceKey", async ({ params }, reply) => {
    await api.deleteDevice(params.deviceKey);
    return reply.code(204).send();
  });
}

/** Serves a stand-in `api` over loopback HTTP, so that tests exercise the app's real API client. */
export async function startStandInServer(api) {
  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, { methods: ["GET", "HEAD", "PUT", "DELETE"] });
  server.setErrorHandler(sendError);
  registerApiRoutes(server, api);

  const apiUrl = await server.listen({ host: "127.0.0.1", port: 0 });
  return { apiUrl, close: () => server.close() };
}
