import { readFile } from "node:fs/promises";
import path from "node:path";

export const RECORDINGS_DIRECTORY = process.env.RECORDINGS_DIRECTORY;
if (!RECORDINGS_DIRECTORY) {
  throw new Error("Set RECORDINGS_DIRECTORY to the directory of recorded feed responses.");
}

export function readRecording(feedDirectory, fileName) {
  return readFile(path.join(RECORDINGS_DIRECTORY, feedDirectory, "samples", fileName), "utf8");
}

export async function readJsonRecording(feedDirectory, fileName) {
  return JSON.parse(await readRecording(feedDirectory, fileName));
}
