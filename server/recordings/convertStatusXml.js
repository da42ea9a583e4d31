// The server reads the FAA's JSON feed only. This rewrites a recording of the XML feed as JSON rows,
// leaving notices, reasons and durations as recorded so that the adapter has to read them.
import { XMLParser } from "fast-xml-parser";

const LIST_ITEM_TAGS = ["Delay_type", "Program", "Ground_Delay", "Delay", "Airport"];
const parser = new XMLParser({ isArray: (tagName) => LIST_ITEM_TAGS.includes(tagName) });

function convertNoticeTime(digits) {
  return digits.replace(/(..)(..)(..)(..)(..)/, "20$1-$2-$3T$4:$5:00Z");
}

// `Start` and `Reopen` have no year, so the interval comes from the end of the notice.
function convertClosure({ ARPT, Reason }) {
  const [startTime, endTime] = Reason.split(" ").at(-1).split("-").map(convertNoticeTime);
  return { airportId: ARPT, airportClosure: { simpleText: Reason, startTime, endTime } };
}

function convertGroundDelay({ ARPT, Reason, Avg, Max }) {
  const groundDelay = { impactingCondition: Reason, avgDelay: Avg, maxDelay: Max };
  return { airportId: ARPT, groundDelay };
}

function convertDepartureDelay({ ARPT, Reason, Arrival_Departure: { Min, Max } }) {
  const departureDelay = { reason: Reason, arrivalDeparture: { min: Min, max: Max } };
  return { airportId: ARPT, departureDelay };
}

function convertGroundStop({ ARPT, Reason, End_Time: localEndTime }, now) {
  const endTime = new Date(`${now.slice(0, 10)} ${localEndTime}`).toISOString();
  return { airportId: ARPT, groundStop: { impactingCondition: Reason, endTime } };
}

/** Returns `{ body, now }`: the JSON rows, and the recording's update time in ISO form. */
export function convertStatusXml(xml) {
  const status = parser.parse(xml).AIRPORT_STATUS_INFORMATION;
  const now = new Date(status.Update_Time).toISOString();
  const body = status.Delay_type.flatMap((section) => [
    ...(section.Ground_Stop_List?.Program.map((stop) => convertGroundStop(stop, now)) ?? []),
    ...(section.Ground_Delay_List?.Ground_Delay.map(convertGroundDelay) ?? []),
    ...(section.Arrival_Departure_Delay_List?.Delay.map(convertDepartureDelay) ?? []),
    ...(section.Airport_Closure_List?.Airport.map(convertClosure) ?? []),
  ]);
  return { body, now };
}
