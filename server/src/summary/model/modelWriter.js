import { MS_PER_MINUTE } from "@chocks/core/time";
import { LRUCache } from "lru-cache";
import PQueue from "p-queue";

import { checkCompletion } from "./checkCompletion.js";
import { createModelClient } from "./modelClient.js";
import { buildPromptFacts, isTextOutdated } from "./promptFacts.js";

const MAX_PENDING_LEG_COUNT = 100;
const MAX_STORED_LEG_COUNT = 10_000;
const RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

/** Runs the model in the background, one request at a time, and stores each leg's last result. */
export function createModelWriter({ summaryModel, clock, logger, onTextAccepted }) {
  const client = createModelClient(summaryModel);
  const queue = new PQueue({ concurrency: 1 });
  const resultsByLegId = new LRUCache({ max: MAX_STORED_LEG_COUNT });
  const pendingInputsByLegId = new Map();
  let isClosed = false;

  /** Only a failed request is retried: a rejected text would most likely be rejected again. */
  async function generateText(legId, { promptFacts, report }) {
    try {
      const completion = await client.requestCompletion(promptFacts);
      const { text, rejection } = checkCompletion(completion, promptFacts, report);
      const outcome = rejection === null ? "accepted" : "rejected";
      logger.info({ legId, outcome, ...rejection, completion }, "Model summary checked");
      return { text, retryAt: Infinity };
    } catch (error) {
      if (!isClosed) logger.warn({ legId, reason: error.message }, "Model summary request failed");
      return { text: null, retryAt: clock.now() + RETRY_DELAY_MS };
    }
  }

  async function processLeg(legId) {
    const input = pendingInputsByLegId.get(legId);
    const { text, retryAt } = await generateText(legId, input);
    const { promptFacts } = input;
    resultsByLegId.set(legId, { promptFacts, text, retryAt, generatedAt: clock.now() });
    pendingInputsByLegId.delete(legId);
    if (text !== null && !isClosed) onTextAccepted(legId);
  }

  /** A leg is queued once, and its job reads the latest input when it starts. */
  function enqueueLeg(legId, input) {
    const isPending = pendingInputsByLegId.has(legId);
    if (isClosed || (!isPending && pendingInputsByLegId.size >= MAX_PENDING_LEG_COUNT)) return;
    pendingInputsByLegId.set(legId, input);
    if (isPending) return;
    queue
      .add(() => processLeg(legId))
      .catch((error) => logger.error({ err: error, legId }, "Summary listener failed"));
  }

  /** Returns `{ text, generatedAt }` if accepted text fits `report`. Otherwise queues a request. */
  function getCurrentText(report, composedText) {
    const { legId } = report.leg;
    const promptFacts = buildPromptFacts(report, composedText);
    const result = resultsByLegId.get(legId);
    const isCurrent =
      result !== undefined &&
      clock.now() < result.retryAt &&
      !isTextOutdated(result.text, result.promptFacts, promptFacts);
    if (!isCurrent) enqueueLeg(legId, { promptFacts, report });
    return isCurrent && result.text !== null ? result : null;
  }

  async function close() {
    isClosed = true;
    queue.clear();
    await client.close();
    await queue.onIdle();
  }

  return { getCurrentText, close };
}
