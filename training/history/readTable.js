import { createReadStream } from "node:fs";
import { extname } from "node:path";
import { PassThrough } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";

import Papa from "papaparse";
import unzipper from "unzipper";

import { InputError } from "../inputError.js";
import { RowError } from "./fields.js";

const MISSING_VALUES = new Set(["", "M", "NA", "null"]);
// Excludes the "._" metadata entries that macOS adds to an archive.
const CSV_ENTRY_PATTERN = /(^|\/)[^./][^/]*\.csv$/i;

/** Returns, for each CSV table in the file, the streams that yield its bytes when piped in order. */
async function openCsvStreams(path) {
  const extension = extname(path).toLowerCase();
  if (extension === ".gz") return [[createReadStream(path), createGunzip()]];
  if (extension !== ".zip") return [[createReadStream(path)]];
  const archive = await unzipper.Open.file(path);
  const entries = archive.files.filter((entry) => CSV_ENTRY_PATTERN.test(entry.path));
  if (entries.length === 0) throw new Error("the archive contains no .csv file");
  return entries.map((entry) => [entry.stream()]);
}

async function parseCsv(streams, onCells) {
  const textStream = new PassThrough({ encoding: "utf8" });
  const parsing = new Promise((resolve, reject) => {
    Papa.parse(textStream, {
      // Cells are trimmed, so this also reads CRLF and a mixture of the two.
      newline: "\n",
      comments: "#",
      skipEmptyLines: "greedy",
      beforeFirstChunk: (text) => text.replace(Papa.BYTE_ORDER_MARK, ""),
      chunk: ({ data }) => data.forEach(onCells),
      complete: resolve,
      error: reject,
    });
  });
  try {
    await Promise.all([pipeline(...streams, textStream), parsing]);
  } finally {
    streams[0].destroy();
  }
}

/** Returns a function that converts a row's cells to `{ column: text | null }`. */
function createRowMapper(headerCells, { requiredColumns, optionalColumns = [] }) {
  const headerNames = headerCells.map((name) => name.trim().toLowerCase());
  const findIndex = (column) => headerNames.indexOf(column.toLowerCase());
  const missingColumns = requiredColumns.filter((column) => findIndex(column) === -1);
  if (missingColumns.length > 0) {
    throw new Error(`the header row has no column ${missingColumns.join(", ")}`);
  }

  const columns = [...requiredColumns, ...optionalColumns];
  const emptyRow = Object.fromEntries(columns.map((column) => [column, null]));
  const presentColumns = columns.filter((column) => findIndex(column) !== -1);
  const cellIndexes = presentColumns.map(findIndex);
  return (cells) => {
    const row = { ...emptyRow };
    presentColumns.forEach((column, columnIndex) => {
      const text = cells[cellIndexes[columnIndex]]?.trim() ?? "";
      if (!MISSING_VALUES.has(text)) row[column] = text;
    });
    return row;
  };
}

async function appendRecords(table, streams, format) {
  let mapRow = null;
  let rowNumber = 0;
  await parseCsv(streams, (cells) => {
    rowNumber += 1;
    if (mapRow === null) {
      mapRow = createRowMapper(cells, format);
      return;
    }
    try {
      table.records.push(format.parseRow(mapRow(cells)));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      table.skippedCount += 1;
      table.firstSkipReason ??= `row ${rowNumber}: ${error.message}`;
    }
  });
}

function describeTable({ records, skippedCount, firstSkipReason }) {
  const counts = `${records.length} rows read, ${skippedCount} skipped`;
  return firstSkipReason === null ? counts : `${counts} (first at ${firstSkipReason})`;
}

/**
 * Reads a .csv, .gz or .zip file and returns one record per valid row. `format` is
 * `{ requiredColumns, optionalColumns, parseRow }`; `parseRow` throws RowError to skip a row.
 */
export async function readTable(path, format, onProgress = () => {}) {
  const table = { records: [], skippedCount: 0, firstSkipReason: null };
  try {
    for (const streams of await openCsvStreams(path)) await appendRecords(table, streams, format);
  } catch (error) {
    throw new InputError(`Cannot read ${path}: ${error.message}`, { cause: error });
  }
  if (table.records.length <= table.skippedCount) {
    throw new InputError(`Too few valid rows in ${path}: ${describeTable(table)}`);
  }
  onProgress(`${path}: ${describeTable(table)}`);
  return table.records;
}
