import { ApiError } from "@chocks/core/apiError";
import { legsResponseSchema, trackRecordSchema } from "@chocks/core/apiSchemas";
import { reportSchema } from "@chocks/core/reportSchema";
import { onlineManager } from "@tanstack/react-query";
import { z } from "zod";

function throwMalformedResponse(reason) {
  const error = new ApiError("malformed_response", `Rejected a malformed response: ${reason}`);
  console.error(error.message);
  throw error;
}

async function fetchAndParse(fetchJson, schema) {
  if (!onlineManager.isOnline()) throw new ApiError("offline", "The device has no connection");
  const result = schema.safeParse(await fetchJson());
  if (!result.success) throwMalformedResponse(z.prettifyError(result.error));
  return result.data;
}

/** Wraps the read functions of any `api` implementation, so only valid records reach the store. */
export function createValidatedApi(api) {
  return {
    ...api,

    async fetchLegs(query) {
      const { legs } = await fetchAndParse(() => api.fetchLegs(query), legsResponseSchema);
      if (legs.length === 0) throw new ApiError("flight_not_found", "The response has no legs");
      return legs;
    },

    async fetchReport(legId) {
      const report = await fetchAndParse(() => api.fetchReport(legId), reportSchema);
      if (report.leg.legId !== legId) {
        throwMalformedResponse(`expected legId ${legId}, received ${report.leg.legId}`);
      }
      return report;
    },

    fetchTrackRecord() {
      return fetchAndParse(() => api.fetchTrackRecord(), trackRecordSchema);
    },
  };
}
