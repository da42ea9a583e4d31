import Fastify from "fastify";

/**
 * Starts a loopback chat-completions server that replies only when the test tells it to. Each
 * entry of `requests` has the parsed `body`, `sendCompletion(content)` and Fastify's `reply`.
 */
export async function startModelServer(testContext) {
  const requests = [];
  const app = Fastify({ forceCloseConnections: true });
  app.post("/v1/chat/completions", ({ body }, reply) => {
    function sendCompletion(content) {
      reply.send({ choices: [{ index: 0, message: { role: "assistant", content } }] });
    }
    requests.push({ body, reply, sendCompletion });
  });
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });
  testContext.after(() => app.close());
  return { url: `${origin}/v1`, requests };
}
