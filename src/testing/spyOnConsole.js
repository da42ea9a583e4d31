const spies = [];

/** Replaces `console[methodName]` with a silent mock until the current test ends. */
export function spyOnConsole(methodName) {
  const spy = jest.spyOn(console, methodName).mockImplementation(() => {});
  spies.push(spy);
  return spy;
}

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));
