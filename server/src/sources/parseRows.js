import { z } from "zod";

import { createSourceError } from "./sourceError.js";

/** Feeds omit an unknown value or send null. Both parse as null. */
export function allowMissingValue(schema) {
  return schema.nullable().default(null);
}

/** For a field that is safe to omit: an invalid value parses as null. */
export function ignoreInvalidValue(schema) {
  return allowMissingValue(schema).catch(null);
}

export const optionalTextSchema = ignoreInvalidValue(z.string().trim().min(1).max(80));

/**
 * Returns the rows that match `rowSchema`, parsed. Throws `source_failed` if `rows` is not an array
 * or if every row is malformed, because an empty result would be read as "nothing found".
 */
export function parseRows(rows, rowSchema, logger) {
  if (!Array.isArray(rows)) {
    logger.warn("Feed response has no array of rows");
    throw createSourceError("source_failed");
  }
  const results = rows.map((row) => rowSchema.safeParse(row));
  const failures = results.filter((result) => !result.success);
  if (failures.length > 0) {
    const firstInvalidField = failures[0].error.issues[0].path.join(".");
    logger.warn(
      { rowCount: rows.length, skippedRowCount: failures.length, firstInvalidField },
      "Skipped malformed feed rows",
    );
    if (failures.length === rows.length) throw createSourceError("source_failed");
  }
  return results.filter((result) => result.success).map((result) => result.data);
}

/** Parses a response body that is one object. Throws `source_failed` if it is malformed. */
export function parseObject(body, schema, logger) {
  return parseRows([body], schema, logger)[0];
}
