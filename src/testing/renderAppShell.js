import { fireEvent, screen, within } from "@testing-library/react-native";
import { Modal } from "react-native";

import { AppShell } from "../AppShell";
import { renderWithServices, runAction } from "./renderWithServices";

/** Renders the whole app on My Flights. `options` are those of `renderWithServices`. */
export function renderAppShell(options) {
  return renderWithServices(<AppShell />, options);
}

export async function pressControl(name, role = "button") {
  const control = screen.getByRole(role, { name });
  await runAction(() => fireEvent.press(control));
}

/** Presses the button `name` in the confirmation sheet. */
export async function confirmSheet(name) {
  const button = within(screen.UNSAFE_getByType(Modal)).getByRole("button", { name });
  await runAction(() => fireEvent.press(button));
}

/** Renders the app with `report` saved, and opens its Flight Detail. */
export async function renderFlightDetail(report, options) {
  const services = await renderAppShell({ reports: [report], ...options });
  await pressControl(/^XY 123, /);
  return services;
}
