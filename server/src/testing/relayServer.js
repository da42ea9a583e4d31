import Fastify from "fastify";

/** Starts a loopback push relay. `respond(request)` returns the status code of each call. */
export async function startRelayServer(respond) {
  const app = Fastify({ forceCloseConnections: true });
  app.post("/push", async (request, reply) => reply.code(await respond(request)).send());
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  return { url: `${origin}/push`, close: () => app.close() };
}
