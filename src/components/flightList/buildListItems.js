import { findConnections } from "@chocks/core/connection";
import { hasDeparted } from "@chocks/core/status";

function getStatus({ report }) {
  return report?.snapshot.status ?? "scheduled";
}

function hasEntryDeparted(entry) {
  return hasDeparted(getStatus(entry));
}

/** Prefers a flight under way, then the first flight that has not arrived. */
function findFeaturedEntry(activeEntries) {
  const unfinishedEntries = activeEntries.filter((entry) => getStatus(entry) !== "arrived");
  return unfinishedEntries.find(hasEntryDeparted) ?? unfinishedEntries[0] ?? activeEntries[0];
}

function getSectionName({ entry, isNow, links, previousSectionName }) {
  if (entry.isCompleted) return "Completed";
  if (isNow) return "Now";
  if (links.some((link) => link.isAdjacent)) return previousSectionName;
  return previousSectionName === "Next" || previousSectionName === "Later" ? "Later" : "Next";
}

/**
 * Returns one `{ entry, sectionTitle, isFeatured, links }` for each of the sorted `entries`.
 * `sectionTitle` is null except on a section's first item. `links` are the connections onto the
 * entry, each `{ connection, arrivingReport, isAdjacent }`.
 */
export function buildListItems(entries) {
  const activeEntries = entries.filter((entry) => !entry.isCompleted);
  const featuredEntry = findFeaturedEntry(activeEntries);
  // A delayed or cancelled flight can sort before one that has already departed.
  const lastDepartedIndex = activeEntries.map(hasEntryDeparted).lastIndexOf(true);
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
    const isNow = index <= lastDepartedIndex;
    const sectionName = getSectionName({ entry, isNow, links, previousSectionName });
    const sectionTitle = sectionName === previousSectionName ? null : sectionName;
    items.push({ entry, sectionTitle, isFeatured: entry === featuredEntry, links });
    previousSectionName = sectionName;
  }
  return items;
}
