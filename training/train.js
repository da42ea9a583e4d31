import { mkdir } from "node:fs/promises";

import { createModel, DEFAULT_MODEL_DIRECTORY } from "@chocks/server/forecast/loadModel";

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
import { buildTrackRecord, describePeriod, formatPeriod } from "./evaluation/trackRecord.js";
import { fitModel } from "./fit/fitModel.js";
import { loadLightGbm } from "./fit/lightgbm.js";
import { TRAINING_SETTINGS } from "./fit/settings.js";
import { monthlyFormat } from "./history/monthlyFormat.js";
import { selectUsableFlights } from "./history/outcomes.js";
import { readTable } from "./history/readTable.js";
import { InputError } from "./inputError.js";
import { createReplay } from "./replay/createReplay.js";
import { saveModel } from "./saveModel.js";

const MIN_TRAINING_FLIGHT_COUNT = 1000;

function selectTrainingFlights(history, holdOutRanges) {
  const flights = selectUsableFlights(history.flights).filter(
    (flight) => !holdOutRanges.some((range) => isInDateRange(flight, range)),
  );
  if (flights.length < MIN_TRAINING_FLIGHT_COUNT) {
    const counts = `${MIN_TRAINING_FLIGHT_COUNT} flights outside --hold-out, found ${flights.length}`;
    throw new InputError(`Training needs at least ${counts}.`);
  }
  return flights;
}

/** Prints the figures of each held-out period, and returns the track record. */
function evaluateHeldOutPeriods(flightsByPeriod, history, model) {
  const replay = createReplay(history);
  const periods = flightsByPeriod.map(describePeriod);
  const forecasts = flightsByPeriod.flatMap((flights, index) => {
    const title = formatPeriod(periods[index]);
    reportProgress(`Evaluating ${title}`);
    const periodForecasts = replayAllHorizons(flights, replay, model);
    console.log(formatTable(title, reportAccuracy(periodForecasts, model)));
    return periodForecasts;
  });
  return buildTrackRecord({ modelVersion: model.version, periods, forecasts });
}

async function trainModel({ monthly, holdOut = [], out, ...historyOptions }) {
  const lightGbm = loadLightGbm();
  const monthlyRows = monthly ? await readTable(monthly, monthlyFormat, reportProgress) : [];
  const history = await readHistoryOptions(historyOptions);
  const flightsByPeriod = holdOut.map((range) => selectScoredFlights(history, range));
  const flights = selectTrainingFlights(history, holdOut);
  await mkdir(out, { recursive: true });

  const contents = await fitModel({
    flights,
    history,
    monthlyRows,
    lightGbm,
    settings: TRAINING_SETTINGS,
    onProgress: reportProgress,
  });
  const trackRecord =
    holdOut.length === 0
      ? null
      : evaluateHeldOutPeriods(flightsByPeriod, history, createModel(contents));
  await saveModel(out, { contents, trackRecord });
  reportProgress(`Saved model ${contents.version} in ${out}`);
}

await runCommand(
  createHistoryCommand("model:train")
    .option("--monthly <file>", "BTS Airline Delay Cause table, for seasons and airports")
    .option(
      "--hold-out <ranges...>",
      "FROM..TO dates to evaluate on instead of training on",
      (text, ranges = []) => [...ranges, parseDateRange(text)],
    )
    .option("--out <directory>", "where to save the model", DEFAULT_MODEL_DIRECTORY)
    .action(trainModel),
);
