import { createHash } from "node:crypto";

/** Returns an integer in [min, max] that depends only on `seed`, so restarts change no flight. */
export function getSeededInteger(seed, min, max) {
  const hashValue = createHash("sha256").update(seed).digest().readUInt32BE();
  return min + (hashValue % (max - min + 1));
}
