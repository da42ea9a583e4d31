import { findConnections } from "@chocks/core/connection";
import { hasDeparted } from "@chocks/core/status";

function getStatus({ report }) {
  return report?.snapshot.status ?? "scheduled";
}

function getSectionName(entry, links, previousSectionName) {
  if (entry.isCompleted) return "Completed";
  if (links.some((link) => link.isAdjacent)) return previousSectionName;
  if (previousSectionName === "Next" || previousSectionName === "Later") return "Later";
  return hasDeparted(getStatus(entry)) ? "Now" : "Next";
}

/**
 * Returns one `{ entry, sectionTitle, isFeatured, links }` for each of the sorted `entries`.
 * `sectionTitle` is null except on a section's first item. `links` are the connections onto the
 * entry, each `{ connection, arrivingReport, isAdjacent }`.
 */
export function buildListItems(entries) {
  const activeEntries = entries.filter((entry) => !entry.isCompleted);
  const featuredEntry =
    activeEntries.find((entry) => getStatus(entry) !== "arrived") ?? activeEntries[0];
  const reports = activeEntries.map((entry) => entry.report).filter(Boolean);
  const connections = findConnections(reports);

  const items = [];
  let previousSectionName = null;
  for (const [index, entry] of entries.entries()) {
    const links = connections
      .filter((connection) => connection.departingLegId === entry.leg.legId)
      .map((connection) => ({
        connection,
        arrivingReport: reports.find(({ leg }) => leg.legId === connection.arrivingLegId),
        isAdjacent: entries[index - 1]?.leg.legId === connection.arrivingLegId,
      }));
    const sectionName = getSectionName(entry, links, previousSectionName);
    const sectionTitle = sectionName === previousSectionName ? null : sectionName;
    items.push({ entry, sectionTitle, isFeatured: entry === featuredEntry, links });
    previousSectionName = sectionName;
  }
  return items;
}
