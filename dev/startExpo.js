import { spawn } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Starts Expo on the dev entry. With `lanHost` null it listens on loopback only. */
export function startExpo({ port, lanHost, apiUrl, controlUrl }) {
  const hostFlag = lanHost ? "--lan" : "--localhost";
  return spawn(process.execPath, [EXPO_CLI_PATH, "start", "dev", hostFlag, "--port", port], {
    cwd: path.dirname(import.meta.dirname),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // Expo's interactive mode would clear the list of example flights from the terminal.
      EXPO_UNSTABLE_HEADLESS: "1",
      ...process.env,
      ...(lanHost && { REACT_NATIVE_PACKAGER_HOSTNAME: lanHost }),
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_PUBLIC_DEV_CONTROL_URL: controlUrl,
    },
  });
}
