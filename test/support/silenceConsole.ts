const spies = [];

afterEach(() => spies.splice(0).forEach((spy) => spy.mockRestore()));

/** Hides the log output of a failure that the current test provokes. */
export function silenceConsole(method: 'error' | 'warn') {
  spies.push(jest.spyOn(console, method).mockImplementation(() => undefined));
}
