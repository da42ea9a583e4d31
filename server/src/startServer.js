import { startBackgroundJobs } from "./alerts/startBackgroundJobs.js";
import { createWatchService } from "./alerts/watchService.js";
import { buildApp } from "./buildApp.js";
import { migrateDatabase } from "./database/migrateDatabase.js";
import { createFlightService } from "./flights/flightService.js";
import { loadModel } from "./forecast/loadModel.js";
import { createSummaryService } from "./summary/summaryService.js";

/**
 * Migrates the database, serves the API and follows watches. With `push` null, watches are only
 * stored. `close()` waits for requests and jobs in progress; the caller closes `pool` and `sources`.
 */
export async function startServer({ config, pool, sources, clock, push, logger }) {
  await migrateDatabase({ pool, logger });

  const model = await loadModel();
  const context = { config, pool, clock, logger };
  const summaryService = createSummaryService({ summaryModel: config.summaryModel, clock, logger });
  const flightService = createFlightService({ ...context, sources, model, summaryService });
  const watchService = createWatchService({ ...context, flightService });

  const { trackRecord } = model;
  const app = await buildApp({ ...context, flightService, watchService, trackRecord });
  const url = await app.listen({ host: config.host, port: config.port });
  const backgroundJobs = startBackgroundJobs({ ...context, flightService, push });

  async function close() {
    await Promise.all([app.close(), backgroundJobs.stop()]);
    await summaryService.close();
    await flightService.close();
  }

  return { url, close };
}
