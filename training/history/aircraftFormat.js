import { parseNumber, requireText } from "./fields.js";

export const aircraftFormat = {
  requiredColumns: ["registration", "type", "year_built"],
  optionalColumns: ["model"],
  parseRow: (row) => ({
    registration: requireText(row, "registration").toUpperCase(),
    typeCode: row.type?.toUpperCase() ?? null,
    model: row.model,
    builtYear: parseNumber(row, "year_built"),
  }),
};
