import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

const REPOSITORY_ROOT = new URL("../..", import.meta.url);
const COMMAND_ENV = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

function runCommand(command, commandArguments, env = {}) {
  const options = { cwd: REPOSITORY_ROOT, env: { ...COMMAND_ENV, ...env } };
  return promisify(execFile)(command, commandArguments, options);
}

function createOutputDirectory() {
  return mkdtemp(path.join(tmpdir(), "chocks-export-"));
}

/** Exports the dev entry for the web, and returns the temporary output directory. */
export async function exportDevEntry() {
  const directory = await createOutputDirectory();
  await runCommand("npx", ["expo", "export", "-p", "web", "--output-dir", directory, "dev"]);
  return directory;
}

/** Runs `npm run build`, and returns the temporary output directory. */
export async function buildRelease(apiUrl) {
  const directory = await createOutputDirectory();
  const env = { EXPO_PUBLIC_API_URL: apiUrl };
  await runCommand("npm", ["run", "build", "--", "--output-dir", directory], env);
  return directory;
}

/** Serves a web export as a single-page app on an ephemeral loopback port. */
export async function serveWebExport(directory) {
  const server = createServer(sirv(directory, { single: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
