import { isServiceDate } from "@chocks/core/serviceDate";
import { Command, InvalidArgumentError } from "commander";

import { readHistory } from "./history/readHistory.js";
import { InputError } from "./inputError.js";

export function parseDateRange(text) {
  const [from, to, ...rest] = text.split("..");
  if (!isServiceDate(from) || !isServiceDate(to) || from > to || rest.length > 0) {
    throw new InvalidArgumentError("Expected FROM..TO, such as 2024-09-05..2024-09-06.");
  }
  return { from, to };
}

/** Writes to standard error, so that standard output holds only the results. */
export function reportProgress(message) {
  console.error(`[${Math.round(process.uptime())} s] ${message}`);
}

/** Returns a command with the options that `readHistoryOptions` reads. */
export function createHistoryCommand(name) {
  return new Command(name)
    .requiredOption("--flights <files...>", "BTS on-time files (.zip, .gz or .csv)")
    .option("--weather <files...>", "ASOS observations from the Iowa Environmental Mesonet")
    .option("--aircraft <file>", "type and year built by registration");
}

export function readHistoryOptions({ flights, weather, aircraft }) {
  const files = { flightFiles: flights, weatherFiles: weather, aircraftFile: aircraft };
  return readHistory({ ...files, onProgress: reportProgress });
}

/** Runs `command`. An input or file system error exits with its message and no stack trace. */
export async function runCommand(command) {
  try {
    await command.parseAsync();
  } catch (error) {
    if (!(error instanceof InputError) && error.syscall === undefined) throw error;
    command.error(error.message);
  }
}
