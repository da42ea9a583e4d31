import assert from "node:assert/strict";
import { after, before, describe, it } from "node:test";

import { MS_PER_HOUR } from "@chocks/core/time";

import { startRelayServer } from "../testing/relayServer.js";
import { addWatch, startTestDeployment } from "../testing/testDeployment.js";
import { waitUntil } from "../testing/waitUntil.js";

const LEG_COUNT = 24;
const WATCHES_PER_LEG = 3;
const CALL_COUNT_BEFORE_KILL = 8;

describe("two processes, one killed in mid-work, and a relay that fails one call in five", () => {
  const calls = [];
  const pushTokens = [];
  let deployment, relay, killedServer, survivingServer;

  // The kill happens inside a relay call, so the process dies with a job and row locks held.
  async function respond({ body, query }) {
    const statusCode = (calls.length + 1) % 5 === 0 ? 500 : 200;
    calls.push({ ...body, statusCode, sender: query.sender });
    const callCount = calls.filter(({ sender }) => sender === "killed").length;
    if (callCount === CALL_COUNT_BEFORE_KILL) await killedServer.stop("SIGKILL");
    return statusCode;
  }

  function startProcess(sender) {
    const PUSH_RELAY_URL = `${relay.url}?sender=${sender}`;
    return deployment.startProcess({
      PUSH_RELAY_URL,
      FRESH_SECONDS: "1",
      JOB_TIMEOUT_SECONDS: "3",
    });
  }

  /** Waits until the alert state of every watch has `depGate` and no alert is pending. */
  function waitForGate(depGate) {
    return waitUntil(async () => {
      const { rowCount } = await deployment.pool.query(
        `SELECT 1 FROM watches WHERE strpos(alert_state::text, $1) = 0
         UNION SELECT 1 FROM pending_alerts`,
        [depGate],
      );
      return rowCount === 0;
    });
  }

  before(async () => {
    deployment = await startTestDeployment({ legCount: LEG_COUNT });
    relay = await startRelayServer(respond);
    [killedServer, survivingServer] = await Promise.all(["killed", "surviving"].map(startProcess));
    for (const { legId } of deployment.legs) {
      for (let index = 0; index < WATCHES_PER_LEG; index += 1) {
        pushTokens.push(await addWatch(survivingServer, legId));
      }
    }

    for (const { flight } of deployment.legs) {
      Object.assign(flight, { depGate: "C4", estDep: flight.estDep + MS_PER_HOUR });
    }
    await waitForGate("C4");
    for (const { flight } of deployment.legs) flight.depGate = "D1";
    await waitForGate("D1");
  });

  after(async () => {
    await deployment.close();
    await relay.close();
  });

  it("repeats an alert that the killed process was sending", () => {
    const selectCalls = (sender) => calls.filter((call) => call.sender === sender);
    const interruptedCall = selectCalls("killed")[CALL_COUNT_BEFORE_KILL - 1];
    assert.ok(selectCalls("surviving").some(({ alert }) => alert.id === interruptedCall.alert.id));
  });

  for (const type of ["gateChange", "delayChange"]) {
    it(`delivers ${type} to every watch`, () => {
      const accepted = calls.filter((call) => call.statusCode === 200 && call.alert.type === type);
      assert.deepEqual(new Set(accepted.map(({ pushToken }) => pushToken)), new Set(pushTokens));
    });
  }

  it("gives each change one id", () => {
    const changeKeys = new Set(calls.map(({ pushToken, alert }) => `${pushToken} ${alert.type}`));
    assert.equal(new Set(calls.map(({ alert }) => alert.id)).size, changeKeys.size);
  });

  it("holds a second change of the same type", () => {
    assert.ok(calls.every(({ alert }) => !alert.body.includes("D1")));
  });

  it("logs no token or device key", () => {
    const log = [...killedServer.logLines, ...survivingServer.logLines].join("");
    assert.match(log, /HTTP_500/);
    assert.ok(pushTokens.every((pushToken) => !log.includes(pushToken)));
  });
});
