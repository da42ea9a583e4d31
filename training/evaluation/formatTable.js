import { markdownTable } from "markdown-table";

export function formatPercent(share) {
  return `${(100 * share).toFixed(1)}%`;
}

/** Formats rows of `{ columnName: value }` as a titled Markdown table. */
export function formatTable(title, rows) {
  if (rows.length === 0) return `${title}\n\nNothing to measure.\n`;
  const cells = rows.map((row) => Object.values(row).map(String));
  return `${title}\n\n${markdownTable([Object.keys(rows[0]), ...cells])}\n`;
}
