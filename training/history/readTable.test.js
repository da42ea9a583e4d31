import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";

import { strToU8, zipSync } from "fflate";

import { writeTemporaryFile } from "../testing/historyFiles.js";
import { parseNumber } from "./fields.js";
import { readTable } from "./readTable.js";

const CSV_TEXT = "code,count\nORD,1\nDEN,2\n";
const EXPECTED_RECORDS = [
  ["ORD", 1],
  ["DEN", 2],
];
const format = {
  requiredColumns: ["code", "count"],
  parseRow: (row) => [row.code, parseNumber(row, "count")],
};

function readContents(contents, fileName, onProgress) {
  return readTable(writeTemporaryFile(contents, fileName), format, onProgress);
}

const archive = zipSync({ "readme.html": strToU8("<p>"), "On_Time (1987).csv": strToU8(CSV_TEXT) });
const EQUIVALENT_FILES = {
  "a plain CSV file": [CSV_TEXT],
  "a gzip file": [gzipSync(CSV_TEXT), "table.csv.gz"],
  "the CSV entry of a zip archive": [archive, "table.zip"],
  "a byte order mark, quotes and CRLF": ['\uFEFF"code","count"\r\n"ORD",1\r\n"DEN",2\r\n'],
  "mixed line endings": ["code,count\r\nORD,1\nDEN,2\r\n"],
  "extra and reordered columns": ["Count,other,CODE,\n1,x,ORD,\n2,y,DEN,\n"],
  semicolons: ["code;count\nORD;1\nDEN;2\n"],
  "comment lines and empty rows": ["#DEBUG: Format\ncode,count\nORD,1\n,\n\nDEN,2\n"],
};

for (const [description, [contents, fileName]] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads ${description}`, async () => {
    assert.deepEqual(await readContents(contents, fileName), EXPECTED_RECORDS);
  });
}

test("M is a missing value", async () => {
  assert.deepEqual(await readContents("code,count\nORD,M\n"), [["ORD", null]]);
});

test("skipped rows are counted, with the first cause", async () => {
  const messages = [];
  await readContents(`${CSV_TEXT}SEA,many\n`, "table.csv", (message) => messages.push(message));
  assert.match(messages[0], /2 rows read, 1 skipped \(first at row 4: count is "many"/);
});

const UNREADABLE_FILES = {
  "a missing column": ["code,total\nORD,1\n", "table.csv", /table\.csv.*no column count/],
  "a truncated gzip file": [gzipSync(CSV_TEXT).subarray(0, 25), "cut.gz", /cut\.gz.*end of file/],
  "a corrupt zip archive": [CSV_TEXT, "broken.zip", /Cannot read .*broken\.zip/],
  "an archive without a CSV entry": [zipSync({ "a.txt": strToU8("a") }), "a.zip", /no \.csv file/],
  "an empty file": ["", "empty.csv", /Too few valid rows in .*empty\.csv/],
  "a majority of invalid rows": ["code,count\nA,1\nB,x\nC,y\n", "table.csv", /count is "x"/],
};

for (const [description, [contents, fileName, message]] of Object.entries(UNREADABLE_FILES)) {
  test(`${description} is refused by name`, async () => {
    await assert.rejects(readContents(contents, fileName), { name: "InputError", message });
  });
}

test("a file that does not exist is refused by name", async () => {
  await assert.rejects(readTable("absent.csv.gz", format), /Cannot read absent\.csv\.gz: ENOENT/);
});
