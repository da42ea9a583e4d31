import { findConnections } from "@chocks/core/connection";
import { hasDeparted } from "@chocks/core/status";

function getFirstSectionTitle({ report }) {
  return report !== null && hasDeparted(report.snapshot.status) ? "Now" : "Next";
}

/**
 * Returns one `{ entry, sectionTitle, isFeatured, links }` for each of the sorted `entries`.
 * `sectionTitle` is null except on a section's first item. `links` are the connections onto the
 * entry, each `{ connection, arrivingReport, isAdjacent }`.
 */
export function buildListItems(entries) {
  const activeEntries = entries.filter((entry) => !entry.isCompleted && entry.report !== null);
  const connections = findConnections(activeEntries.map((entry) => entry.report));
  const reportByLegId = new Map(entries.map(({ leg, report }) => [leg.legId, report]));

  const items = [];
  let currentTitle = null;
  for (const [index, entry] of entries.entries()) {
    const links = connections
      .filter((connection) => connection.departingLegId === entry.leg.legId)
      .map((connection) => ({
        connection,
        arrivingReport: reportByLegId.get(connection.arrivingLegId),
        isAdjacent: entries[index - 1]?.leg.legId === connection.arrivingLegId,
      }));

    let title = "Later";
    if (entry.isCompleted) title = "Completed";
    else if (index === 0) title = getFirstSectionTitle(entry);
    else if (links.some((link) => link.isAdjacent)) title = currentTitle;

    const sectionTitle = title === currentTitle ? null : title;
    items.push({ entry, sectionTitle, isFeatured: index === 0 && !entry.isCompleted, links });
    currentTitle = title;
  }
  return items;
}
