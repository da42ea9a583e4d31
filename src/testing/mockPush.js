/** Returns a PushChannel of Jest mocks. A prompt changes "undetermined" to `promptResult`. */
export function createMockPush({ permission = "granted", promptResult = "granted" } = {}) {
  const push = {
    permission,
    token: "token-1",
    requestPermission: jest.fn(async ({ shouldPrompt }) => {
      if (shouldPrompt && push.permission === "undetermined") push.permission = promptResult;
      return push.permission;
    }),
    getToken: jest.fn(async () => push.token),
    onReceive: jest.fn(() => jest.fn()),
    onTap: jest.fn(() => jest.fn()),
    deliverAlert: (alert) => push.onReceive.mock.lastCall[0](alert),
    tapAlert: (alert) => push.onTap.mock.lastCall[0](alert),
  };
  return push;
}
