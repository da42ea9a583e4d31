import { execFile } from "node:child_process";
import { once } from "node:events";
import { mkdtemp } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

const REPOSITORY_ROOT = new URL("../..", import.meta.url);

/** Runs `expo export` on `projectDirectory` and returns the temporary output directory. */
export async function exportApp({ projectDirectory, platform, env = {} }) {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "chocks-export-"));
  await promisify(execFile)(
    "npx",
    ["expo", "export", "--platform", platform, "--output-dir", outputDirectory, projectDirectory],
    {
      cwd: REPOSITORY_ROOT,
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    },
  );
  return outputDirectory;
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
