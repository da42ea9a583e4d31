import { Logger } from "graphile-worker";

// graphile-worker logs every completed job at "info".
const PINO_LEVEL_BY_QUEUE_LEVEL = {
  error: "error",
  warning: "warn",
  info: "debug",
  debug: "trace",
};

/** Adapts a pino `logger` to graphile-worker's interface. */
export function createQueueLogger(logger) {
  return new Logger(() => (level, message) => logger[PINO_LEVEL_BY_QUEUE_LEVEL[level]](message));
}
