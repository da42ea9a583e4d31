import { z } from "zod";

import { allowMissingValue, parseRows } from "../parseRows.js";
import { conditionFieldsSchema, readConditions, unixTimeSchema } from "./parseConditions.js";

export const tafRowSchema = z.object({
  icaoId: z.string(),
  issueTime: z.string().transform(Date.parse).pipe(z.number()),
  fcsts: z.array(z.unknown()),
});

const changeGroupSchema = conditionFieldsSchema.extend({
  timeFrom: unixTimeSchema,
  timeTo: unixTimeSchema,
  timeBec: allowMissingValue(unixTimeSchema),
  fcstChange: allowMissingValue(z.enum(["FM", "BECMG", "TEMPO", "PROB"])),
  probability: allowMissingValue(z.number().min(0).max(100)),
});

function isTemporaryGroup({ fcstChange }) {
  return fcstChange === "TEMPO" || fcstChange === "PROB";
}

// A BECMG group's conditions prevail only once its transition ends, at `timeBec`.
function getPrevailingStart(group) {
  return group.timeBec ?? group.timeFrom;
}

function buildPrevailingPeriods(groups) {
  const periods = [];
  for (const [index, group] of groups.entries()) {
    const inheritedConditions = group.fcstChange === "BECMG" ? periods.at(-1) : undefined;
    const nextGroup = groups[index + 1];
    const reachesNextGroup = nextGroup !== undefined && group.timeTo >= nextGroup.timeFrom;
    periods.push({
      ...readConditions(group, inheritedConditions),
      startsAt: getPrevailingStart(group),
      endsAt: reachesNextGroup ? getPrevailingStart(nextGroup) : group.timeTo,
      isTemporary: false,
      probabilityPercent: null,
    });
  }
  return periods;
}

// An overlay is split where the prevailing conditions beneath it change.
function buildTemporaryPeriods(group, prevailingPeriods) {
  return prevailingPeriods.map((prevailing) => ({
    ...readConditions(group, prevailing),
    startsAt: Math.max(group.timeFrom, prevailing.startsAt),
    endsAt: Math.min(group.timeBec ?? group.timeTo, prevailing.endsAt),
    isTemporary: true,
    probabilityPercent: group.probability,
  }));
}

/** Converts a row parsed by `tafRowSchema` to a TerminalForecast. */
export function convertTafRow(row, logger) {
  const groups = parseRows(row.fcsts, changeGroupSchema, logger).sort(
    (first, second) => first.timeFrom - second.timeFrom,
  );
  const prevailingPeriods = buildPrevailingPeriods(
    groups.filter((group) => !isTemporaryGroup(group)),
  );
  // During a BECMG transition either set of conditions may apply, so the new set is an overlay.
  const temporaryPeriods = groups
    .filter((group) => isTemporaryGroup(group) || group.timeBec !== null)
    .flatMap((group) => buildTemporaryPeriods(group, prevailingPeriods));
  return {
    issuedAt: row.issueTime,
    periods: [...prevailingPeriods, ...temporaryPeriods].filter(
      ({ startsAt, endsAt }) => startsAt < endsAt,
    ),
  };
}
