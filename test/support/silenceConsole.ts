const spies = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** Hides the log output of a failure that the current test provokes. Returns the spy. */
export function silenceConsole(method: 'error' | 'warn') {
  const spy = jest.spyOn(console, method).mockImplementation(() => undefined);
  spies.push(spy);
  return spy;
}
