import assert from "node:assert/strict";
import { describe, test } from "node:test";

import { buildFlight, getRelativeTime } from "../testing/buildFacts.js";
import { selectDestinationAdvisories, selectOriginAdvisories } from "./selectAdvisories.js";
import { buildAdvisory, buildInbound } from "./testing/buildRecords.js";

const NOW = getRelativeTime(-240);

describe("at the destination", () => {
  function isSelected(advisoryFields, flightFields, now = NOW) {
    const advisories = [buildAdvisory(advisoryFields)];
    const flight = buildFlight(flightFields);
    return selectDestinationAdvisories({ advisories, flight, now }).length === 1;
  }

  test("a ground stop applies to a flight that departs during it", () => {
    assert.equal(isSelected({ endsAt: getRelativeTime(30) }), true);
  });

  test("a ground stop that ends before departure does not apply", () => {
    assert.equal(isSelected({ endsAt: getRelativeTime(-30) }), false);
  });

  test("a delay moves a flight into a later ground stop", () => {
    assert.equal(
      isSelected({ startsAt: getRelativeTime(30) }, { estDep: getRelativeTime(45) }),
      true,
    );
  });

  test("a ground stop applies to a flight that is posted to depart just after it", () => {
    assert.equal(
      isSelected({ endsAt: getRelativeTime(60) }, { estDep: getRelativeTime(70) }),
      true,
    );
  });

  test("a ground stop that has ended no longer applies to the flight that it delayed", () => {
    const now = getRelativeTime(65);
    assert.equal(
      isSelected({ endsAt: getRelativeTime(60) }, { estDep: getRelativeTime(70) }, now),
      false,
    );
  });

  test("a ground stop does not apply to an airborne flight", () => {
    assert.equal(isSelected({}, { phase: "airborne" }), false);
  });

  test("a new ground stop applies to an overdue flight with a fresh live report", () => {
    const now = getRelativeTime(40);
    assert.equal(isSelected({ startsAt: getRelativeTime(30) }, { liveUpdatedAt: now }, now), true);
  });

  test("a new ground stop does not apply to an overdue flight on a silent feed", () => {
    assert.equal(isSelected({ startsAt: getRelativeTime(30) }, {}, getRelativeTime(40)), false);
  });

  test("a ground delay applies by arrival time", () => {
    assert.equal(isSelected({ type: "ground_delay", startsAt: getRelativeTime(120) }), true);
    assert.equal(isSelected({ type: "ground_delay", endsAt: getRelativeTime(120) }), false);
  });

  test("a radius excludes origins beyond it: ORD is 770 nautical miles from DEN", () => {
    assert.equal(isSelected({ scopeRadiusNm: 800 }), true);
    assert.equal(isSelected({ scopeRadiusNm: 700 }), false);
  });

  test("a list of control centres excludes origins in other centres", () => {
    assert.equal(isSelected({ scopeFacilities: ["ZAU", "ZKC"] }), true);
    assert.equal(isSelected({ scopeFacilities: ["ZLA", "ZLC"] }), false);
  });

  test("an unlisted origin takes the control centre of its nearest listed airport", () => {
    assert.equal(isSelected({ scopeFacilities: ["ZAU"] }, { originIata: "RFD" }), true);
  });

  test("a foreign origin is in scope only when it is listed", () => {
    assert.equal(isSelected({ scopeFacilities: ["ZSE", "CYVR"] }, { originIata: "YVR" }), true);
    assert.equal(isSelected({}, { originIata: "YVR" }), false);
  });

  test("departure delays and de-icing do not affect an arrival", () => {
    assert.equal(isSelected({ type: "departure_delay" }), false);
    assert.equal(isSelected({ type: "deicing" }), false);
  });

  test("an arrival delay without an end time applies only to a near arrival", () => {
    const arrivalDelay = { type: "arrival_delay", endsAt: null };
    assert.equal(isSelected(arrivalDelay, {}, getRelativeTime(60)), true);
    assert.equal(isSelected(arrivalDelay, {}, getRelativeTime(-240)), false);
  });

  test("an airport closed only at night has no effect on a daytime flight", () => {
    const closure = {
      type: "closure",
      startsAt: getRelativeTime(440),
      endsAt: getRelativeTime(860),
    };
    assert.equal(isSelected(closure), false);
  });

  test("outside the US advisories are unknown: the FAA's HND is Henderson, not Tokyo", () => {
    const advisories = [buildAdvisory({ airportIata: "HND" })];
    const flight = buildFlight({ destIata: "HND" });
    assert.equal(selectDestinationAdvisories({ advisories, flight, now: NOW }), null);
  });

  test("advisories are unknown without the source", () => {
    const flight = buildFlight();
    assert.equal(selectDestinationAdvisories({ advisories: null, flight, now: NOW }), null);
  });
});

describe("at the origin", () => {
  function isSelected(type, inbound = null) {
    const advisories = [buildAdvisory({ type, airportIata: "ORD" })];
    const flight = buildFlight();
    return selectOriginAdvisories({ advisories, flight, inbound, now: NOW }).length === 1;
  }

  for (const type of ["departure_delay", "deicing", "closure"]) {
    test(`${type} applies to the departure`, () => {
      assert.equal(isSelected(type), true);
    });
  }

  test("a ground stop does not hold departures", () => {
    assert.equal(isSelected("ground_stop"), false);
  });

  test("a ground stop holds an inbound that has not taken off", () => {
    assert.equal(isSelected("ground_stop", buildInbound()), true);
  });

  test("a ground stop does not hold an airborne inbound", () => {
    assert.equal(isSelected("ground_stop", buildInbound({ phase: "airborne" })), false);
  });
});
