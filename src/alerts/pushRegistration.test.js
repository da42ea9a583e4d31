import { buildReport } from "@chocks/core/testing/buildReport";

import { useNotificationPermission } from "../state/hooks/useNotificationPermission";
import { flightSaved } from "../state/slices/flights";
import { setAppState, setNetworkState } from "../testing/mockDevice";
import { createMockPush } from "../testing/mockPush";
import { renderHookWithServices } from "../testing/renderHookWithServices";
import { runAction } from "../testing/renderWithServices";
import { spyOnConsole } from "../testing/spyOnConsole";

function startApp(push) {
  return renderHookWithServices(useNotificationPermission, { push });
}

function saveFlight(store) {
  return runAction(() => store.dispatch(flightSaved(buildReport().leg)));
}

test("the permission is in_app without a push channel", async () => {
  const { result } = await startApp(null);
  expect(result.current.permission).toBe("in_app");
});

test("launching does not prompt for permission", async () => {
  const { result } = await startApp(createMockPush({ permission: "undetermined" }));
  expect(result.current.permission).toBe("undetermined");
});

test("saving the first flight prompts for permission", async () => {
  const { result, store } = await startApp(createMockPush({ permission: "undetermined" }));
  await saveFlight(store);
  expect(result.current.permission).toBe("granted");
});

test("requestPermission prompts for permission", async () => {
  const push = createMockPush({ permission: "undetermined", promptResult: "denied" });
  const { result } = await startApp(push);
  await runAction(result.current.requestPermission);
  expect(result.current.permission).toBe("denied");
});

test("a user who denied permission is not prompted again", async () => {
  const push = createMockPush({ permission: "denied" });
  await saveFlight((await startApp(push)).store);
  expect(push.requestPermission).not.toHaveBeenCalledWith({ shouldPrompt: true });
});

test("a change in system settings is read on return to the foreground", async () => {
  const push = createMockPush();
  const { result } = await startApp(push);
  await setAppState("background");
  push.permission = "denied";
  await setAppState("active");
  expect(result.current.permission).toBe("denied");
});

test("a token that was unavailable offline is read on reconnection", async () => {
  spyOnConsole("error");
  const push = createMockPush();
  push.getToken.mockRejectedValueOnce(new Error("The push service is unreachable"));
  await setNetworkState({ isConnected: false });
  const { store } = await startApp(push);
  await setNetworkState({ isConnected: true });
  expect(store.getState().preferences.pushToken).toBe("token-1");
});
