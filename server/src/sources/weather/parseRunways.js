import { z } from "zod";

import { allowMissingValue, ignoreInvalidValue } from "../parseRows.js";

const runwaySchema = z.object({
  // A runway has two ends, as in "04L/22R". A helipad ("H1") does not.
  id: z.string().includes("/"),
  // Degrees true, as a number or as text. "-" means unknown.
  alignment: z
    .union([z.number(), z.string().regex(/^\d+$/).transform(Number)])
    .pipe(z.number().min(0).max(360)),
});

export const airportRowSchema = z.object({
  icaoId: z.string(),
  runways: allowMissingValue(z.array(ignoreInvalidValue(runwaySchema))),
});

/** Returns one true heading per runway of a row parsed by `airportRowSchema`, or null if none. */
export function readRunwayHeadings({ runways }) {
  const headings = (runways ?? [])
    .filter((runway) => runway !== null)
    .map(({ alignment }) => alignment);
  return headings.length === 0 ? null : headings;
}
