import { drawSamples } from "../fit/drawSamples.js";
import { fitStatistics } from "../fit/fitStatistics.js";
import { replaySamples } from "../fit/replaySamples.js";
import { TRAINING_SETTINGS } from "../fit/settings.js";
import { readRows } from "./historyFiles.js";

const samplingWindows = TRAINING_SETTINGS.samplingWindows.map((window) => ({
  ...window,
  drawsPerFlight: 30,
}));

/** Samples and replays the flights in `flightRows` densely enough to reach every stage. */
export async function prepareTraining(flightRows, settingOverrides) {
  const history = await readRows(flightRows);
  const { flights } = history;
  const settings = { ...TRAINING_SETTINGS, samplingWindows, ...settingOverrides };
  const samples = drawSamples({ flights, history, settings });
  const sampleTable = await replaySamples(samples, {
    history,
    settings,
    tables: fitStatistics({ flights, aircraft: [], monthlyRows: [] }),
    anomaliesByDate: new Map(),
    onProgress() {},
  });
  return { flights, samples, sampleTable, settings };
}
