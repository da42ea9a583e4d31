/** An invalid value in one row. `readTable` skips and counts the row. */
export class RowError extends Error {
  constructor(row, column, expectation) {
    const actual = row[column] === null ? "missing" : JSON.stringify(row[column]);
    super(`${column} is ${actual}, expected ${expectation}`);
    this.name = "RowError";
  }
}

export function requireText(row, column) {
  if (row[column] === null) throw new RowError(row, column, "a value");
  return row[column];
}

/** Returns the column as a number, or null if it is missing. */
export function parseNumber(row, column) {
  if (row[column] === null) return null;
  const value = Number(row[column]);
  if (!Number.isFinite(value)) throw new RowError(row, column, "a number");
  return value;
}

export function requireNumber(row, column) {
  requireText(row, column);
  return parseNumber(row, column);
}
