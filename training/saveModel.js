import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { MODEL_FILE_NAME, TRACK_RECORD_FILE_NAME } from "@chocks/server/forecast/loadModel";
import writeFileAtomic from "write-file-atomic";

/** Replaces each file atomically. A null `trackRecord` keeps that of the last held-out run. */
export async function saveModel(directory, { contents, trackRecord }) {
  const compressedModel = gzipSync(JSON.stringify(contents), { level: 9 });
  await writeFileAtomic(join(directory, MODEL_FILE_NAME), compressedModel);
  if (trackRecord === null) return;
  const trackRecordText = `${JSON.stringify(trackRecord, null, 2)}\n`;
  await writeFileAtomic(join(directory, TRACK_RECORD_FILE_NAME), trackRecordText);
}
