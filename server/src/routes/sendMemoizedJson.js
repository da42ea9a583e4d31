import { createHash } from "node:crypto";
import { gzipSync } from "node:zlib";

import { Negotiator } from "@fastify/accept-negotiator";
import { LRUCache } from "lru-cache";

const encodingNegotiator = new Negotiator({
  supportedValues: ["gzip"],
  cache: new LRUCache({ max: 100 }),
});
const responsesByValue = new WeakMap();

function buildResponse(reply, value) {
  const body = Buffer.from(reply.serialize(value));
  const etag = `W/"${createHash("sha1").update(body).digest("base64url")}"`;
  return { body, gzipBody: gzipSync(body), etag };
}

/** Sends the immutable object `value`. It is validated, serialized, hashed and compressed once. */
export function sendMemoizedJson(reply, value) {
  if (!responsesByValue.has(value)) responsesByValue.set(value, buildResponse(reply, value));
  const { body, gzipBody, etag } = responsesByValue.get(value);

  reply.headers({
    "content-type": "application/json; charset=utf-8",
    vary: "accept-encoding",
    etag,
  });
  const encoding = encodingNegotiator.negotiate(reply.request.headers["accept-encoding"]);
  if (encoding === null) return reply.send(body);
  return reply.header("content-encoding", encoding).send(gzipBody);
}
