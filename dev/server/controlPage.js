import { FLIGHT_CHANGES } from "./airline/flightChanges.js";

// Leg ids come from the stand-in timetable, never from a request, so they need no escaping.
function renderLeg(legId) {
  const buttons = Object.entries(FLIGHT_CHANGES).map(
    ([changeName, { label }]) =>
      `<button formaction="/changes/${legId}/${changeName}">${label}</button>`,
  );
  return `<form method="post" id="${legId}"><h2>${legId}</h2>${buttons.join(" ")} <output>Changed.</output></form>`;
}

export function renderControlPage(legIds) {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Change a flight</title>
<style>
  body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem; }
  h2 { font: 600 1rem monospace; margin-top: 2rem; }
  button { font: inherit; min-height: 44px; margin-bottom: 4px; }
  form:not(:target) output { display: none; }
</style>
<h1>Change a flight</h1>
<p>Open a flight in the app, then reload this page to list it. Its alert follows a change within
seconds, or at the end of the 10-minute limit if an alert of that type was just sent.</p>
${legIds.map(renderLeg).join("\n")}
</html>`;
}
