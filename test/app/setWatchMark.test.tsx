import { screen } from '@testing-library/react-native';

import { computeDistanceM } from '../../src/lib/geo/geodesy';
import { feedFixes, openApp, pressControl, setSliderValue, tapChart, typeText } from '../support/renderApp';
import { fillClassic, markDrop, openAppWithDrop, runWatch } from '../support/setupActions';
import { CENTRE } from '../support/watchConstants';

const getMarkDistanceM = (phone) => computeDistanceM(phone.getWatch().circle.centre, CENTRE);

async function openSetWatchWithDrop(options = {}) {
  const phone = await openAppWithDrop(options);
  await pressControl('Set anchor watch');
  return phone;
}

describe('the centre', () => {
  test('is the mark, and counts as the anchor', async () => {
    const phone = await openSetWatchWithDrop();
    await pressControl('Start');
    expect(getMarkDistanceM(phone)).toBeCloseTo(0);
    expect(phone.getWatch().anchoring.centreSource).toBe('drop');
  });

  test("is corrected by the phone's distance from the bow, which the Map asks for", async () => {
    const phone = await openAppWithDrop();
    await pressControl('Where is the phone aboard?');
    await typeText('Phone to bow', '6');
    await pressControl('Save');
    await pressControl('Set anchor watch');
    await pressControl('Start');
    const { circle, fix } = phone.getWatch();
    expect(computeDistanceM(circle.centre, fix)).toBeCloseTo(28 + 6, 1);
  });

  test('returns to the mark after a tap on the chart', async () => {
    const phone = await openSetWatchWithDrop();
    await tapChart(150, 200);
    await pressControl('Back to the mark');
    await pressControl('Start');
    expect(getMarkDistanceM(phone)).toBeCloseTo(0);
  });
});

describe('the radius', () => {
  async function openSetWatchAtDrop() {
    const phone = await openApp();
    await pressControl('Anchor down');
    await pressControl('Set anchor watch');
    return phone;
  }

  test('has a warning while the boat is still over the anchor', async () => {
    await openSetWatchAtDrop();
    expect(screen.getByText(/The boat is over the anchor/)).toBeOnTheScreen();
  });

  test('follows the boat away from the mark', async () => {
    const phone = await openSetWatchAtDrop();
    await feedFixes(phone, 1, 31);
    expect(screen.getByLabelText('Room to swing 45 m')).toBeOnTheScreen();
  });

  test('follows a change of the boat length', async () => {
    await openSetWatchWithDrop();
    await pressControl('Boat 10 m');
    await typeText('Boat length', '15');
    await pressControl('Save');
    expect(screen.getByLabelText('Room to swing 45 m')).toBeOnTheScreen();
  });

  test('stops following once the user sets it', async () => {
    const phone = await openSetWatchAtDrop();
    await setSliderValue('Room to swing', 35);
    await feedFixes(phone, 1, 31);
    expect(screen.getByLabelText('Room to swing 35 m')).toBeOnTheScreen();
  });

  describe('that the user set around a mark', () => {
    async function runWatchAroundMark() {
      const phone = await openSetWatchWithDrop();
      await setSliderValue('Room to swing', 55);
      await runWatch(phone);
      return phone;
    }

    test('is remembered for the next mark', async () => {
      await markDrop(await runWatchAroundMark());
      await pressControl('Set anchor watch');
      expect(screen.getByLabelText('Room to swing 55 m')).toBeOnTheScreen();
    });

    test('is not applied to a circle around the boat', async () => {
      await runWatchAroundMark();
      await pressControl('Set anchor watch');
      expect(screen.getByLabelText('Room to swing 90 m')).toBeOnTheScreen();
    });
  });
});

describe('Classic mode', () => {
  async function startClassicWithDrop(bearing) {
    const phone = await openSetWatchWithDrop();
    await pressControl('Classic', 'radio');
    await fillClassic({ bearing });
    await pressControl('Start');
    return phone;
  }

  test('centres on the mark without a bearing', async () => {
    expect(getMarkDistanceM(await startClassicWithDrop(''))).toBeCloseTo(0);
  });

  test('prefers a typed bearing to the mark', async () => {
    const phone = await startClassicWithDrop('10');
    expect(phone.getWatch().anchoring.centreSource).toBe('classic');
  });
});

describe('a mark that is 20 hours old and 220 m away', () => {
  async function openAppWithOldDrop() {
    const phone = await openAppWithDrop();
    phone.advanceTime(20 * 3_600_000);
    await feedFixes(phone, 1, 220);
    return phone;
  }

  async function startWatchWithOldDrop() {
    const phone = await openAppWithOldDrop();
    await pressControl('Set anchor watch');
    await pressControl('Start');
    return phone;
  }

  test('is named as unused on the Map', async () => {
    await openAppWithOldDrop();
    expect(screen.getByText(/too old or too far away/)).toBeOnTheScreen();
  });

  test('is replaced by one tap on Anchor down', async () => {
    await openAppWithOldDrop();
    await pressControl('Anchor down');
    expect(screen.getByLabelText('From the mark 0 m')).toBeOnTheScreen();
  });

  test('leaves the watch centred on the boat', async () => {
    expect(getMarkDistanceM(await startWatchWithOldDrop())).toBeCloseTo(220);
  });

  test('is not part of the new log entry', async () => {
    const phone = await startWatchWithOldDrop();
    expect(phone.sqlite.selectRows('SELECT id FROM TrackPoint')).toHaveLength(1);
  });
});
