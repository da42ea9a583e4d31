import { composeSummary } from "./composeSummary.js";
import { createModelWriter } from "./model/modelWriter.js";

/** `summaryModel` is `{ url, name }`, or null to serve composed summaries only. */
export function createSummaryService({ summaryModel, clock, logger }) {
  const readyListeners = [];
  const onTextAccepted = (legId) => readyListeners.forEach((listener) => listener(legId));
  const modelWriter =
    summaryModel === null
      ? null
      : createModelWriter({ summaryModel, clock, logger, onTextAccepted });

  /** Returns the model's text if it is ready and current, else the composed text. Never waits. */
  function getSummary(report) {
    const now = clock.now();
    const composedText = composeSummary(report, now);
    const modelResult = modelWriter?.getCurrentText(report, composedText) ?? null;
    return {
      flightId: report.leg.legId,
      ...(modelResult?.text ?? composedText),
      isModelWritten: modelResult !== null,
      generatedAt: new Date(modelResult?.generatedAt ?? now).toISOString(),
    };
  }

  /** Calls `listener(legId)` when the model's text for a leg becomes available. */
  function onSummaryReady(listener) {
    readyListeners.push(listener);
  }

  async function close() {
    await modelWriter?.close();
  }

  return { getSummary, onSummaryReady, close };
}
