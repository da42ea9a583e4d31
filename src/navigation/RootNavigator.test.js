import { buildReport } from "@chocks/core/testing/buildReport";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { pressControl, renderAppShell } from "../testing/renderAppShell";

function restartWithLink(url) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderAppShell();
}

test("a chocks:// link opens a saved flight from a cold start", async () => {
  const { flightIds } = await renderAppShell({ reports: [buildReport()] });

  await restartWithLink(`chocks://flights/${flightIds[0]}`);

  expect(screen.getByRole("heading", { name: "Chicago to Denver" })).toBeOnTheScreen();
});

test("a link to a flight that is not saved says so", async () => {
  await restartWithLink("chocks://flights/unknown-id");

  expect(screen.getByText("This flight isn't saved")).toBeOnTheScreen();
});

test("Back from a linked screen leads to My Flights", async () => {
  await restartWithLink("chocks://add");

  await pressControl("Back");

  expect(screen.getByText("No flights yet")).toBeOnTheScreen();
});
