import { listFaults, listSoundTimesS } from '../support/phoneQueries';
import { silenceConsole } from '../support/silenceConsole';
import { createWatchingPhone } from '../support/testPhone';
import { INSIDE_M, OUTSIDE_M } from '../support/watchConstants';

describe("when the loop library's native module is missing", () => {
  async function restartWithoutNativeModule() {
    silenceConsole('error');
    const phone = await createWatchingPhone();
    for (const methodName of ['setListener', 'listPresented']) {
      jest.spyOn(phone.notifier.libraries.loop, methodName).mockImplementation(() => {
        throw new Error("'NotifeeApiModule' could not be found");
      });
    }
    phone.killProcess();
    return phone;
  }

  test('the alarm notification sounds', async () => {
    const phone = await restartWithoutNativeModule();
    await phone.feedFixes(5, OUTSIDE_M);
    expect(listSoundTimesS(phone, 'drag')).toEqual([25]);
  });

  test('the fault is reported', async () => {
    const phone = await restartWithoutNativeModule();
    await phone.feedFixes(1, INSIDE_M);
    expect(listFaults(phone)).toEqual(['notification']);
  });
});
