// The server reads the weather feed's JSON. These recordings are CSV, so each report is rewritten as
// a JSON row, fetched through the adapter, and compared with an independent decoding of its raw text.
import assert from "node:assert/strict";
import { test } from "node:test";

import { parseMetar } from "metar-taf-parser";
import Papa from "papaparse";

import { assertFields } from "../src/sources/testing/assertFields.js";
import { respondWithJson, startStubFeed } from "../src/sources/testing/stubFeed.js";
import { METRES_PER_STATUTE_MILE } from "../src/sources/weather/parseConditions.js";
import { createWeatherSource } from "../src/sources/weather/weatherSource.js";
import { readRecording } from "./readRecording.js";

const VISIBILITY_GROUP_PATTERN = / ([MP]?(?:\d )?\d+(?:\/\d+)?SM) /;
// The independent decoder rounds to 0.01 mile, so it reads 1/8SM as 0.13.
const DECODER_ROUNDING_M = 9;

async function readCsvRecords(fileName, skipFirstNLines) {
  const options = { header: true, dynamicTyping: true, skipEmptyLines: true, skipFirstNLines };
  return Papa.parse(await readRecording("aviationweather", fileName), options).data;
}

/** Returns `{ rawOb, observation, decoded }` for each row. */
async function fetchReports(context, rows) {
  const responders = rows.map((row) => respondWithJson([row]));
  const source = createWeatherSource(await startStubFeed(context, responders));
  const reports = [];
  for (const { icaoId, rawOb } of rows) {
    const observation = await source.fetchObservation({ airport: { icao: icaoId } });
    reports.push({ rawOb, observation, decoded: parseMetar(rawOb) });
  }
  return reports;
}

function convertBulkRecord(record) {
  const layers = ["", "_1", "_2", "_3"].map((suffix) => ({
    cover: record[`sky_cover${suffix}`],
    base: record[`cloud_base_ft_agl${suffix}`],
  }));
  return {
    icaoId: record.station_id,
    rawOb: record.raw_text,
    obsTime: record.observation_time.getTime() / 1000,
    temp: record.temp_c,
    dewp: record.dewpoint_c,
    wdir: record.wind_dir_degrees,
    wspd: record.wind_speed_kt,
    wgst: record.wind_gust_kt,
    visib: record.visibility_statute_mi,
    wxString: record.wx_string,
    vertVis: record.vert_vis_ft === null ? null : record.vert_vis_ft / 100,
    clouds: layers.filter(({ cover }) => cover !== null),
  };
}

// `visib` is the undecoded group and `wxString` the whole body, so the adapter does the decoding.
function convertRawRecord({ valid, metar: rawOb }) {
  const [body] = rawOb.split("RMK");
  const layers = [...body.matchAll(/ (FEW|SCT|BKN|OVC|VV)(\d{3})/g)];
  const verticalVisibility = layers.find(([, cover]) => cover === "VV")?.[2];
  return {
    icaoId: rawOb.slice(0, 4),
    rawOb,
    obsTime: Date.parse(`${valid}Z`) / 1000,
    visib: VISIBILITY_GROUP_PATTERN.exec(body)?.[1],
    wxString: body.slice("KORD ".length),
    vertVis: verticalVisibility === undefined ? null : Number(verticalVisibility),
    clouds: layers.map(([, cover, height]) =>
      cover === "VV" ? { cover: "OVX" } : { cover, base: height * 100 },
    ),
  };
}

function getDecodedCeilingFt({ clouds, verticalVisibility }) {
  const heights = clouds
    .filter(({ quantity }) => quantity === "BKN" || quantity === "OVC")
    // The decoder omits the height of a layer at 000.
    .map(({ height }) => height ?? 0)
    .concat(verticalVisibility ?? []);
  return heights.length === 0 ? null : Math.min(...heights);
}

function listCodeParts(codes) {
  return [...new Set(codes.join(" ").match(/[A-Z]{2}/g))].sort();
}

function listDecodedCodeParts({ weatherConditions }) {
  return listCodeParts(weatherConditions.flatMap((condition) => Object.values(condition).flat()));
}

test("43 decoded reports of severe and winter weather", async (context) => {
  const records = await readCsvRecords("metars-cache-2025-01-old-layout.csv", 5);
  const reports = await fetchReports(context, records.map(convertBulkRecord));
  const findObservation = (icao) => reports.find(({ rawOb }) => rawOb.startsWith(icao)).observation;
  assert.equal(reports.length, 43);

  await context.test("each has the ceiling and weather of its raw text", () => {
    for (const { rawOb, observation, decoded } of reports) {
      assert.equal(observation.ceilingFt, getDecodedCeilingFt(decoded), rawOb);
      assert.deepEqual(
        listCodeParts(observation.weatherCodes),
        listDecodedCodeParts(decoded),
        rawOb,
      );
    }
  });
  await context.test("freezing fog, gusts and failed sensors have the right values", () => {
    assertFields(findObservation("UWOO"), { visibilityM: 193, ceilingFt: 100, temperatureC: -3 });
    assertFields(findObservation("KPTD"), { windKt: 23, gustKt: 45, visibilityM: 16093 });
    assertFields(findObservation("LSZL"), { windDirectionDeg: null, windKt: 2, visibilityM: null });
    assertFields(findObservation("LPLA"), { windDirectionDeg: null, windKt: null });
  });
});

test("2,270 raw US reports", async (context) => {
  const records = await readCsvRecords("metars-raw-2025.csv", 0);
  const reports = await fetchReports(context, records.map(convertRawRecord));
  assert.equal(reports.length, 2270);

  function listMismatches(isMatch) {
    return reports.filter((report) => !isMatch(report));
  }

  await context.test("every visibility group is read", () => {
    const mismatches = listMismatches(({ observation, decoded: { visibility } }) => {
      if (!visibility) return observation.visibilityM === null;
      const expectedM = visibility.value * METRES_PER_STATUTE_MILE;
      return Math.abs((observation.visibilityM ?? Infinity) - expectedM) <= DECODER_ROUNDING_M;
    });
    assert.deepEqual(mismatches, []);
  });
  await context.test("every ceiling is read", () => {
    const mismatches = listMismatches(
      ({ observation, decoded }) => observation.ceilingFt === getDecodedCeilingFt(decoded),
    );
    assert.deepEqual(mismatches, []);
  });
  await context.test("weather groups match, except five reports' irregular ones", () => {
    const mismatches = listMismatches(
      ({ observation, decoded }) =>
        listCodeParts(observation.weatherCodes).join() === listDecodedCodeParts(decoded).join(),
    );
    // The decoder rejects a group with two descriptors. The adapter keeps it, and so its hazard.
    assert.deepEqual(
      mismatches.map(({ observation }) => observation.weatherCodes[0]),
      ["-SHFZRA", "-SHFZRA", "VCTSSH", "VCTSSH", "SHRASHRA"],
    );
  });
  await context.test("a storm named only in the remarks is no storm", () => {
    const remarkOnlyReports = reports.filter(({ rawOb }) => {
      const [body, remarks = ""] = rawOb.slice("KORD ".length).split("RMK");
      return remarks.includes("TS") && !body.includes("TS");
    });
    const codes = remarkOnlyReports.flatMap(({ observation }) => observation.weatherCodes);
    assert.ok(remarkOnlyReports.length > 0);
    assert.ok(!listCodeParts(codes).includes("TS"));
  });
});
