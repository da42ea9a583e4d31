import { DEFAULT_MODEL_DIRECTORY, loadModel } from "@chocks/server/forecast/loadModel";

import {
  createHistoryCommand,
  parseDateRange,
  readHistoryOptions,
  reportProgress,
  runCommand,
} from "./commandLine.js";
import { formatTable } from "./evaluation/formatTable.js";
import {
  isInDateRange,
  replayAllHorizons,
  selectScoredFlights,
} from "./evaluation/replayForecasts.js";
import { reportAccuracy } from "./evaluation/reportAccuracy.js";
import { BLANKING_HORIZON_MIN, reportBlanking } from "./evaluation/reportBlanking.js";
import { reportConnections } from "./evaluation/reportConnections.js";
import { reportSmoothness } from "./evaluation/reportSmoothness.js";
import { describePeriod, formatPeriod } from "./evaluation/trackRecord.js";
import { writePredictions } from "./evaluation/writePredictions.js";
import { createReplay } from "./replay/createReplay.js";

const ALL_DATES = { from: "0000-01-01", to: "9999-12-31" };

function printDiagnostics(context) {
  const blankingTitle = `With one input blanked, at horizon ${BLANKING_HORIZON_MIN}`;
  console.log(formatTable(blankingTitle, reportBlanking(context)));
  console.log(formatTable("Connection odds", reportConnections(context)));
  console.log(formatTable("Points moved in five minutes with no event", reportSmoothness(context)));
}

async function evaluateModel({ dates = ALL_DATES, predictions, diagnostics, ...options }) {
  const model = await loadModel(options.model);
  const history = await readHistoryOptions(options);
  const scoredFlights = selectScoredFlights(history, dates);
  const flights = history.flights.filter(
    (flight) => flight.phase !== "cancelled" && isInDateRange(flight, dates),
  );
  const replay = createReplay(history);

  reportProgress(`Evaluating model ${model.version}`);
  const forecasts = replayAllHorizons(predictions ? flights : scoredFlights, replay, model);
  const scoredFlightSet = new Set(scoredFlights);
  const scoredForecasts = forecasts.filter(({ flight }) => scoredFlightSet.has(flight));
  const title = formatPeriod(describePeriod(scoredFlights));
  console.log(formatTable(title, reportAccuracy(scoredForecasts, model)));

  if (predictions) await writePredictions(predictions, forecasts);
  if (diagnostics) printDiagnostics({ flights, scoredFlights, replay, model });
}

await runCommand(
  createHistoryCommand("model:evaluate")
    .option("--dates <range>", "FROM..TO dates to score (default: all)", parseDateRange)
    .option("--model <directory>", "the model to evaluate", DEFAULT_MODEL_DIRECTORY)
    .option("--predictions <file>", "write every forecast made at the gate to this CSV file")
    .option("--diagnostics", "also measure blanked inputs, connection odds and smoothness")
    .action(evaluateModel),
);
