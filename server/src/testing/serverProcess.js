import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const MAIN_PATH = fileURLToPath(new URL("../main.js", import.meta.url));

/**
 * Starts the production entry point on an ephemeral port, with `env` as its only settings.
 * Rejects with its standard error if it exits before it is ready. `stop()` returns the exit code.
 */
export async function startServerProcess(env) {
  const postgresEnv = Object.entries(process.env).filter(([name]) => name.startsWith("PG"));
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...Object.fromEntries(postgresEnv), PORT: "0", ...env },
  });
  const exitCode = once(child, "close").then(([code]) => code);
  const logLines = [];
  const errorLines = [];
  createInterface(child.stderr).on("line", (line) => errorLines.push(line));

  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.msg === "Ready") resolve(entry.url);
    });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${errorLines.join("\n")}`)));
  });

  function stop(signal = "SIGTERM") {
    child.kill(signal);
    return exitCode;
  }

  return { url, pid: child.pid, logLines, stop };
}
