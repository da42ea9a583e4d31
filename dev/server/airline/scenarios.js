// The stand-in airline's timetable. A scenario is one aircraft's rotation around a featured leg.
//
// A scenario with `localHour` runs once a day at that hour at the featured leg's origin. Any other
// runs every hour with its own aircraft and flight numbers, so each state exists at all times.
//
// Leg fields: `startMin` is the scheduled departure in minutes after the scenario's hour, and
// `noticeMin` is how long before that the airline posts the delay or cancellation.
// `exampleHourOffset` selects the run, relative to the current hour, that is in the labelled state.

const BOEING_737 = { typeCode: "B738", model: "Boeing 737-800" };
const AIRBUS_A320 = { typeCode: "A320", model: "Airbus A320" };
const EMBRAER_175 = { typeCode: "E75L", model: "Embraer 175" };
const BOEING_787 = { typeCode: "B789", model: "Boeing 787-9" };

// prettier-ignore
export const SCENARIOS = [
  { label: "Daily, on any date", baseNumber: 121, localHour: 16, aircraft: BOEING_737, legs: [
    { route: "EWR-BOS", startMin: -315, blockMin: 75 },
    { route: "BOS-ORD", startMin: -190, blockMin: 165 },
    { route: "ORD-DEN", startMin: 40, blockMin: 165, isFeatured: true },
    { route: "DEN-EWR", startMin: 290, blockMin: 220 },
  ] },
  { label: "Overnight", baseNumber: 899, localHour: 22, aircraft: BOEING_787, legs: [
    { route: "LHR-JFK", startMin: -640, blockMin: 485 },
    { route: "JFK-LHR", startMin: 20, blockMin: 420, isFeatured: true },
  ] },
  { label: "On time", baseNumber: 1000, exampleHourOffset: 2, aircraft: AIRBUS_A320, legs: [
    { route: "PHX-DEN", startMin: -175, blockMin: 110 },
    { route: "DEN-SEA", startMin: 10, blockMin: 185, isFeatured: true },
    { route: "SEA-SFO", startMin: 255, blockMin: 135 },
  ] },
  { label: "Waiting on a late inbound", baseNumber: 1100, exampleHourOffset: 2, aircraft: BOEING_737, legs: [
    { route: "EWR-BOS", startMin: -355, blockMin: 75 },
    { route: "BOS-ORD", startMin: -220, blockMin: 165, delayMin: 55 },
    { route: "ORD-DEN", startMin: 5, blockMin: 165, delayMin: 35, noticeMin: 45, isFeatured: true },
    { route: "DEN-EWR", startMin: 260, blockMin: 220 },
  ] },
  { label: "Delayed", baseNumber: 1200, exampleHourOffset: 1, aircraft: BOEING_737, legs: [
    { route: "IAD-BOS", startMin: -350, blockMin: 95 },
    { route: "BOS-ORD", startMin: -195, blockMin: 165, delayMin: 62 },
    { route: "ORD-DEN", startMin: 30, blockMin: 165, delayMin: 40, isFeatured: true },
    { route: "DEN-LAX", startMin: 280, blockMin: 155 },
  ] },
  { label: "Risky connection from the delayed flight", baseNumber: 1300, exampleHourOffset: 5, aircraft: EMBRAER_175, legs: [
    { route: "ABQ-DEN", startMin: -120, blockMin: 85 },
    { route: "DEN-BZN", startMin: 15, blockMin: 115, isFeatured: true },
  ] },
  { label: "Safe connection from the delayed flight", baseNumber: 1400, exampleHourOffset: 6, aircraft: AIRBUS_A320, legs: [
    { route: "AUS-DEN", startMin: -160, blockMin: 145 },
    { route: "DEN-SAN", startMin: 55, blockMin: 150, isFeatured: true },
  ] },
  { label: "Airborne", baseNumber: 1500, exampleHourOffset: -1, aircraft: BOEING_737, legs: [
    { route: "MCO-JFK", startMin: -215, blockMin: 160 },
    { route: "JFK-SFO", startMin: 5, blockMin: 385, delayMin: 22, isFeatured: true },
  ] },
  { label: "Arrived", baseNumber: 1600, exampleHourOffset: -2, aircraft: EMBRAER_175, legs: [
    { route: "BOS-DCA", startMin: 10, blockMin: 100, isFeatured: true },
    { route: "DCA-RDU", startMin: 160, blockMin: 75 },
  ] },
  { label: "Cancelled", baseNumber: 1700, exampleHourOffset: 2, aircraft: EMBRAER_175, legs: [
    { route: "MSP-ORD", startMin: 25, blockMin: 95, isCancelled: true, isFeatured: true },
  ] },
  { label: "Diverted", baseNumber: 1800, exampleHourOffset: -3, aircraft: AIRBUS_A320, legs: [
    { route: "LAX-DFW", startMin: 0, blockMin: 185, diversionIata: "AUS", isFeatured: true },
  ] },
  { label: "Two legs, one number", baseNumber: 1900, exampleHourOffset: 2, aircraft: BOEING_737, hasSingleNumber: true, legs: [
    { route: "BWI-BNA", startMin: 15, blockMin: 120, isFeatured: true },
    { route: "BNA-PHX", startMin: 185, blockMin: 235 },
  ] },
  { label: "Storm and ground stop", baseNumber: 2000, exampleHourOffset: 1, aircraft: AIRBUS_A320, legs: [
    { route: "CLT-ATL", startMin: -110, blockMin: 80 },
    { route: "ATL-DFW", startMin: 35, blockMin: 145, delayMin: 50, isFeatured: true },
  ] },
  { label: "Snow, and crew near its duty limit", baseNumber: 2100, exampleHourOffset: 0, aircraft: BOEING_737, legs: [
    { route: "DTW-MSP", startMin: -150, blockMin: 120, delayMin: 290, noticeMin: 60 },
    { route: "MSP-SEA", startMin: 20, blockMin: 235, delayMin: 320, isFeatured: true },
  ] },
];
