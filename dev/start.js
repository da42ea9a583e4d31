// `npm run dev`: the real server on stand-in sources, and the app from its dev entry.
import { once } from "node:events";

import { formatFlightCode } from "@chocks/core/flightCode";
import closeWithGrace from "close-with-grace";
import { program } from "commander";

import { createAirline } from "./server/airline/createAirline.js";
import { listExampleFlights } from "./server/airline/listExampleFlights.js";
import { loadReplay } from "./server/loadReplay.js";
import { startDevServer } from "./server/startDevServer.js";
import { startExpo } from "./startExpo.js";

const SHUTDOWN_TIMEOUT_MS = 5000;

function parseOptions() {
  return program
    .name("npm run dev --")
    .option("--replay <file>", "play a BTS on-time file as though it were today")
    .option("--weather <file>", "ASOS observations for the replay")
    .option("--aircraft <file>", "aircraft table for the replay")
    .option("--host <address>", "this computer's LAN address, to open the app on a phone")
    .parse()
    .opts();
}

async function loadStandIns({ replay, weather, aircraft }, clock) {
  if (replay) {
    const files = { flightFile: replay, weatherFile: weather, aircraftFile: aircraft };
    return { ...(await loadReplay({ ...files, clock })), airline: null };
  }
  if (weather || aircraft) throw new Error("--weather and --aircraft require --replay");
  const airline = createAirline({ clock });
  const examples = listExampleFlights(clock.now());
  return {
    sources: airline.sources,
    airline,
    examples,
    description: "Flying the stand-in airline.",
  };
}

function formatExample({ label, flight }) {
  const route = `${flight.origin.iata} → ${flight.destination.iata}`;
  return `  ${formatFlightCode(flight).padEnd(8)} ${flight.serviceDate}  ${route}  ${label}`;
}

async function startDevelopment() {
  const options = parseOptions();
  const apiPort = process.env.PORT || "4000";
  const appPort = process.env.APP_PORT || "8081";
  const appUrl = `http://${options.host ?? "localhost"}:${appPort}`;
  const clock = { now: () => Date.now() };
  const { sources, airline, examples, description } = await loadStandIns(options, clock);

  const env = {
    DATABASE_URL: `postgres://localhost:5432/${airline ? "chocks_dev" : "chocks_replay"}`,
    WEB_ORIGIN: appUrl,
    ...process.env,
    ...(options.host && { HOST: options.host }),
  };
  const controlPort = Number(apiPort) + 1;
  const server = await startDevServer({ env, controlPort, sources, airline, clock });
  const { apiUrl, controlUrl } = server;
  const expo = startExpo({ port: appPort, lanHost: options.host ?? null, apiUrl, controlUrl });
  const expoExit = once(expo, "exit");

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: false }, async ({ err: error }) => {
    if (error) console.error(error.message);
    expo.kill();
    await Promise.all([expoExit, server.close()]);
  });
  expo.once("exit", (exitCode) => {
    if (exitCode)
      throw new Error(`Expo exited with code ${exitCode}. Is APP_PORT ${appPort} free?`);
  });

  console.log(`\n${description} Flights to try:\n\n${examples.map(formatExample).join("\n")}\n`);
  console.log(`App              ${appUrl}`);
  if (options.host) console.log(`Expo Go          exp://${options.host}:${appPort}`);
  console.log(`API              ${apiUrl}`);
  if (airline) console.log(`Change a flight  ${controlUrl}`);
  console.log("\nPress Ctrl-C to stop.\n");
}

try {
  await startDevelopment();
} catch (error) {
  program.error(error.message);
}
