import assert from "node:assert/strict";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";

import { RECORDINGS_DIRECTORY } from "./readRecording.js";

test("every recording is named in a check", async () => {
  const checkNames = await readdir(import.meta.dirname);
  const checkTexts = await Promise.all(
    checkNames.map((name) => readFile(path.join(import.meta.dirname, name), "utf8")),
  );
  const recordingNames = (await readdir(RECORDINGS_DIRECTORY, { recursive: true }))
    .filter((filePath) => path.basename(path.dirname(filePath)) === "samples")
    .map((filePath) => path.basename(filePath));
  const uncheckedNames = recordingNames.filter(
    (name) => !checkTexts.some((text) => text.includes(name)),
  );
  assert.deepEqual(uncheckedNames, []);
});
