import { buildReport } from "@chocks/core/testing/buildReport";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createMockApi } from "../testing/mockApi";
import { setNetworkState } from "../testing/mockDevice";
import { pressControl, renderAppShell } from "../testing/renderAppShell";
import { runAction } from "../testing/renderWithServices";

const SECOND_LEG = {
  originIata: "DEN",
  originCity: "Denver",
  destIata: "SEA",
  destCity: "Seattle",
};

async function renderAddFlight(servedReports = [buildReport()]) {
  await renderAppShell({ api: createMockApi({ reports: servedReports }) });
  await pressControl("Add a flight");
}

async function typeFlightCode(text) {
  const input = screen.getByLabelText("Flight number");
  await runAction(() => fireEvent.changeText(input, text));
}

async function findFlight(text) {
  await typeFlightCode(text);
  await pressControl("Find flight");
}

/** Opens the platform's calendar and returns the props that it received. */
async function openCalendar() {
  await pressControl(/^Departure date/);
  return Platform.OS === "android"
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

test("saving a flight opens its detail", async () => {
  await renderAddFlight();

  await findFlight("xy-0123");
  await pressControl("Save flight");

  expect(screen.getByText("High confidence")).toBeOnTheScreen();
});

test("the flight number asks for a Latin keyboard", async () => {
  await renderAddFlight();

  expect(screen.getByLabelText("Flight number")).toHaveProp("keyboardType", "ascii-capable");
});

test("a flight with two legs cannot be saved until one is chosen", async () => {
  await renderAddFlight([buildReport(), buildReport({ leg: SECOND_LEG })]);

  await findFlight("XY 123");

  expect(screen.getByRole("button", { name: "Save flight" })).toBeDisabled();
});

test("editing the flight number discards the legs of the previous lookup", async () => {
  await renderAddFlight();
  await findFlight("XY 123");

  await typeFlightCode("XY 124");

  expect(screen.queryByText("Save flight")).toBeNull();
});

test.each([
  ["Denver", "Enter a flight number like UA 1542"],
  ["XY 9", "Flight not found"],
])("looking up %j shows %j", async (text, expected) => {
  await renderAddFlight();

  await findFlight(text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a lookup while offline says so", async () => {
  await renderAddFlight();
  await setNetworkState({ isConnected: false });

  await findFlight("XY 123");

  expect(screen.getByText("You're offline; try again when connected")).toBeOnTheScreen();
});

test("the calendar offers yesterday to 330 days ahead", async () => {
  await renderAddFlight();

  expect(await openCalendar()).toMatchObject({
    minimumDate: new Date("2027-01-06T12:00:00-06:00"),
    maximumDate: new Date("2027-12-03T12:00:00-06:00"),
  });
});

test("a day chosen in the calendar becomes the departure date", async () => {
  await renderAddFlight();
  const { onValueChange } = await openCalendar();

  await runAction(() => onValueChange({}, new Date("2027-03-14T23:30:00-05:00")));

  expect(screen.getByText("Sunday 14 March 2027")).toBeOnTheScreen();
});

test("leaving with typed text asks first", async () => {
  await renderAddFlight();
  await typeFlightCode("XY 1");

  await pressControl("Back");

  expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
});
