import pino from "pino";

// An error's other properties can hold personal data: pg puts the failing row in `detail`.
function serializeError(error) {
  const { type, code, message, stack } = pino.stdSerializers.err(error);
  return { type, code, message, stack };
}

/** Returns the server's pino logger. `destination` defaults to standard output. */
export function createLogger(destination) {
  return pino({ serializers: { err: serializeError } }, destination);
}
