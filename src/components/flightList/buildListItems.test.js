import { buildEntry } from "../../testing/buildEntry";
import { buildListItems } from "./buildListItems";

const ONWARD_ENTRY = buildEntry({
  leg: {
    flightNumber: "456",
    originIata: "DEN",
    destIata: "SEA",
    schedDep: "2027-01-07T19:45:00-07:00",
  },
});

function buildEntries(statuses) {
  return statuses.map((status, index) =>
    buildEntry({ leg: { flightNumber: String(index + 1) }, snapshot: { status } }),
  );
}

test("each section's first item has its title", () => {
  const entries = [
    ...buildEntries(["airborne", "delayed", "scheduled", "scheduled"]),
    buildEntry({ isCompleted: true }),
  ];

  const titles = buildListItems(entries).map((item) => item.sectionTitle);

  expect(titles).toEqual(["Now", "Next", "Later", null, "Completed"]);
});

test("the first flight that has not arrived is featured", () => {
  const items = buildListItems(buildEntries(["arrived", "boarding", "scheduled"]));

  expect(items.map((item) => item.isFeatured)).toEqual([false, true, false]);
});

describe("a flight in the air that follows a cancelled one", () => {
  const items = buildListItems(buildEntries(["cancelled", "airborne", "scheduled"]));

  test("is listed under Now", () => {
    expect(items.map((item) => item.sectionTitle)).toEqual(["Now", null, "Next"]);
  });

  test("is featured", () => {
    expect(items.map((item) => item.isFeatured)).toEqual([false, true, false]);
  });
});

test("a connecting flight stays in the section of the flight before it", () => {
  const [, onwardItem] = buildListItems([buildEntry(), ONWARD_ENTRY]);

  expect(onwardItem).toMatchObject({ sectionTitle: null, links: [{ isAdjacent: true }] });
});

test("a link is kept when an unrelated flight lies between its two flights", () => {
  const unrelatedEntry = buildEntry({ leg: { flightNumber: "9", destIata: "MIA" } });

  const items = buildListItems([buildEntry(), unrelatedEntry, ONWARD_ENTRY]);

  expect(items[2].links).toMatchObject([{ isAdjacent: false }]);
});
