import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { spyOnConsole } from "../testing/spyOnConsole";
import { CardErrorBoundary } from "./ErrorBoundaries";

function SummaryText({ report }) {
  return <Text>{report.summary.text}</Text>;
}

function Cards({ report }) {
  return (
    <>
      <Text>Status</Text>
      <CardErrorBoundary resetKey={report}>
        <SummaryText report={report} />
      </CardErrorBoundary>
    </>
  );
}

beforeEach(() => {
  spyOnConsole("error");
});

test("a card that throws is replaced, and its siblings remain", () => {
  render(<Cards report={{}} />);

  expect(screen.getByText("This part couldn't be shown")).toBeOnTheScreen();
  expect(screen.getByText("Status")).toBeOnTheScreen();
});

test("a failed card renders again with the next report", () => {
  render(<Cards report={{}} />);

  screen.rerender(<Cards report={{ summary: { text: "On schedule" } }} />);

  expect(screen.getByText("On schedule")).toBeOnTheScreen();
});
