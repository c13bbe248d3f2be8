import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { parseReplayInput } from '../../dev/replay/replayInput';
import { replayWatch } from '../../dev/replay/replayWatch';
import { computeDestination, computeDistanceM } from '../../src/lib/geo/geodesy';
import { CENTRE } from '../support/watchConstants';

const SETUP = { mode: 'simple', centre: CENTRE, radiusM: 40, boatLengthM: 10 };

function createFixes(startTimeS, count, distanceM, overrides = {}) {
  const position = computeDestination(CENTRE, distanceM, 90);
  return Array.from({ length: count }, (_, index) => ({
    timeS: startTimeS + 5 * index,
    ...position,
    accuracyM: 5,
    speedMs: 0.1,
    ...overrides,
  }));
}

const replayInput = (input) => replayWatch(parseReplayInput(JSON.stringify({ setup: SETUP, ...input })));
const listTimesS = (events, kind) => events.filter((event) => event.kind === kind).map(({ timeS }) => timeS);
const DRAG_FIXES = [...createFixes(0, 1, 0), ...createFixes(5, 5, 60)];

describe('a replayed watch', () => {
  test('reports nothing for a boat that holds', () => {
    expect(replayInput({ fixes: createFixes(0, 100, 10) })).toEqual([]);
  });

  test('reports one drag for a boat that stays outside', () => {
    const events = replayInput({ fixes: [...DRAG_FIXES, ...createFixes(30, 100, 60)] });
    expect(listTimesS(events, 'drag')).toEqual([25]);
  });

  test('acknowledges each alarm, so that a later episode is reported', () => {
    const events = replayInput({ fixes: [...DRAG_FIXES, ...createFixes(30, 40, 10), ...createFixes(230, 5, 60)] });
    expect(listTimesS(events, 'drag')).toEqual([25, 250]);
  });

  test('reports a blind alarm between fixes at its deadline', () => {
    const events = replayInput({ fixes: [...createFixes(2, 1, 0), ...createFixes(300, 1, 0)] });
    expect(events).toEqual([{ timeS: 62, kind: 'blind', sound: 'repeating' }]);
  });

  test('runs on to endTimeS', () => {
    expect(replayInput({ fixes: [], endTimeS: 60 })).toEqual([{ timeS: 60, kind: 'blind', sound: 'repeating' }]);
  });

  test('ignores fixes after endTimeS', () => {
    expect(listTimesS(replayInput({ fixes: DRAG_FIXES, endTimeS: 24 }), 'drag')).toEqual([]);
  });

  test('treats a null accuracy as unusable', () => {
    const events = replayInput({ fixes: createFixes(0, 30, 500, { accuracyM: null, speedMs: null }) });
    expect(events.map(({ kind }) => kind)).toEqual(['blind']);
  });

  test('suspends on steps', () => {
    const steps = [5, 10, 15, 20].map((timeS) => ({ timeS, count: 5 }));
    expect(replayInput({ fixes: createFixes(0, 6, 0), steps })).toEqual([
      { timeS: 15, kind: 'suspended', sound: 'chime' },
    ]);
  });

  test('prints a second line for an episode that gets louder', () => {
    const steps = [{ timeS: 0, count: 20 }];
    expect(replayInput({ fixes: DRAG_FIXES, steps }).map(({ sound }) => sound)).toEqual(['chime', 'repeating']);
  });

  test('gives a drag its cause', () => {
    expect(replayInput({ fixes: DRAG_FIXES }).at(-1)).toMatchObject({ kind: 'drag', cause: 'outside' });
  });

  test('uses the default radius without radiusM', () => {
    expect(replayInput({ setup: { ...SETUP, radiusM: undefined }, fixes: DRAG_FIXES })).toEqual([]);
  });

  test('raises the zone alarm in setup.zones', () => {
    const zones = [[0, 90, 180].map((bearingDeg) => computeDestination(CENTRE, 30, bearingDeg))];
    expect(listTimesS(replayInput({ setup: { ...SETUP, zones }, fixes: createFixes(0, 5, 10) }), 'zone')).toEqual([20]);
  });

  test('does not suspend on steps that are reported late in one jump', () => {
    expect(replayInput({ fixes: createFixes(0, 6, 0), steps: [{ timeS: 10, count: 400 }] })).toEqual([]);
  });

  test('detects a drag after one future-dated fix', () => {
    const fixes = [...createFixes(0, 2, 0), ...createFixes(9999, 1, 0), ...createFixes(15, 5, 60)];
    expect(replayInput({ fixes }).map(({ kind }) => kind)).toEqual(['approach', 'drag']);
  });

  test('detects a drag after a backward clock step', () => {
    const fixes = [...createFixes(0, 100, 0), ...createFixes(500 - 3600, 5, 60)];
    expect(replayInput({ fixes }).map(({ kind }) => kind)).toEqual(['approach', 'drag']);
  });

  test('reports an offer with the position of the anchor', () => {
    const anchor = computeDestination(CENTRE, 12, 0);
    const fixes = createFixes(0, 421, 0).map((fix, index) => ({
      ...fix,
      ...computeDestination(anchor, 20, 120 + (120 * index) / 420),
    }));
    const offers = replayInput({ fixes }).filter(({ kind }) => kind === 'offer');
    expect(offers.map((offer) => Math.round(computeDistanceM(anchor, offer)))).toEqual([0]);
  });
});

test.each([
  ['setup', { fixes: [] }],
  ['setup.radiusM', { setup: { ...SETUP, radiusM: -1 }, fixes: [] }],
  ['setup.mode', { setup: { ...SETUP, mode: 'other' }, fixes: [] }],
  ['fixes', { setup: SETUP }],
  ['fixes[0].lat', { setup: SETUP, fixes: createFixes(0, 1, 0, { lat: '54' }) }],
  ['root', null],
])('names the invalid field %s', (field, input) => {
  expect(() => parseReplayInput(JSON.stringify(input))).toThrow(`${field}: `);
});

describe('the replay command', () => {
  const directory = mkdtempSync(join(tmpdir(), 'replay-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeInput(fileName, text) {
    const filePath = join(directory, fileName);
    writeFileSync(filePath, text);
    return filePath;
  }

  const runCommand = (filePaths) =>
    spawnSync(process.execPath, [require.resolve('tsx/cli'), 'dev/replay/main.ts', ...filePaths], { encoding: 'utf8' });

  test('prints one JSON line per event of each file and nothing else', () => {
    const text = JSON.stringify({ setup: SETUP, fixes: [], endTimeS: 90 });
    const filePaths = [writeInput('first.json', text), writeInput('second.json', text)];
    const expectedLines = filePaths.map(
      (file) => `${JSON.stringify({ file, timeS: 60, kind: 'blind', sound: 'repeating' })}\n`,
    );
    expect(runCommand(filePaths)).toMatchObject({ status: 0, stdout: expectedLines.join('') });
  });

  test('names each malformed file on standard error and exits with status 1', () => {
    const invalidPath = writeInput('invalid.json', JSON.stringify({ setup: SETUP, fixes: [{}] }));
    const truncatedPath = writeInput('truncated.json', '{ "setup": ');
    const { status, stdout, stderr } = runCommand([invalidPath, truncatedPath]);
    expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
    expect(stderr).toContain(`${invalidPath}: fixes[0].timeS`);
    expect(stderr).toContain(`${truncatedPath}: `);
  });
});
