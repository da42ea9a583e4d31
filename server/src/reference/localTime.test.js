import assert from "node:assert/strict";
import { test } from "node:test";

import { getZoneOffsetMin } from "./localTime.js";

const OFFSET_CHANGES = [
  { timeZone: "America/Chicago", isoTime: "2027-03-14T08:00Z", expectedOffsets: [-360, -300] },
  { timeZone: "America/St_Johns", isoTime: "2027-11-07T04:30Z", expectedOffsets: [-150, -210] },
  { timeZone: "Asia/Jerusalem", isoTime: "2027-03-26T00:00Z", expectedOffsets: [120, 180] },
];

for (const { timeZone, isoTime, expectedOffsets } of OFFSET_CHANGES) {
  test(`the offset of ${timeZone} changes exactly at ${isoTime}`, () => {
    const changeMs = Date.parse(isoTime);
    const offsets = [changeMs - 1, changeMs].map((epochMs) => getZoneOffsetMin(epochMs, timeZone));
    assert.deepEqual(offsets, expectedOffsets);
  });
}
