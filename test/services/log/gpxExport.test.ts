import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { DAY_MS, HOUR_MS } from '../../../src/lib/time';
import {
  addEntry,
  createAlarmRecord,
  createChangeRecord,
  createZone,
  SPECIAL_CHARACTER_NAME,
} from '../../support/logFixtures';
import { createTestPhone } from '../../support/testPhone';
import { CENTRE, START_TIME_MS } from '../../support/watchConstants';

const STARTED_AT_MS = START_TIME_MS - DAY_MS;

let phone;
let log;
const listChildren = (element) => Array.from(element.childNodes);
const listElements = (parent, name) => Array.from(parent.getElementsByTagName(name));
const getChildText = (element, name) => listChildren(element).find((child) => child.nodeName === name)?.textContent;

function parseSharedFile() {
  const xml = phone.files.sharedFiles.at(-1).chunks.join('');
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(xml, 'application/xml').documentElement;
}

async function exportEntry(options = {}) {
  await addEntry(phone, 'a', { startedAtMs: STARTED_AT_MS, ...options });
  await log.shareEntry('a');
  return parseSharedFile();
}

beforeEach(async () => {
  phone = await createTestPhone();
  log = phone.getServices().log;
});

test('declares GPX 1.1 in its namespace', async () => {
  const gpx = await exportEntry();
  expect(gpx.nodeName).toBe('gpx');
  expect(gpx.getAttribute('version')).toBe('1.1');
  expect(gpx.namespaceURI).toBe('http://www.topografix.com/GPX/1/1');
});

test('gives an independent parser the name, the notes and the manoeuvre unchanged', async () => {
  const text = {
    placeName: SPECIAL_CHARACTER_NAME,
    notes: '</desc> &amp; ]]> $& 🐟\nSecond line',
    manoeuvre: '<!-- astern -->',
  };
  const [track] = listElements(await exportEntry({ text }), 'trk');
  expect(getChildText(track, 'name')).toBe(text.placeName);
  expect(getChildText(track, 'desc')).toBe(text.notes);
  expect(getChildText(track, 'cmt')).toBe(text.manoeuvre);
});

test('leaves out the characters that XML forbids', async () => {
  const [track] = listElements(await exportEntry({ text: { notes: 'Sa\u0008n\u001bd\uffff\tmud' } }), 'trk');
  expect(getChildText(track, 'desc')).toBe('Sand\tmud');
});

test('has every track point with its time, across pages', async () => {
  const points = listElements(await exportEntry({ durationMs: 2 * HOUR_MS }), 'trkpt');
  expect(points.map((point) => Date.parse(getChildText(point, 'time')))).toEqual(
    Array.from({ length: 1_441 }, (_, index) => STARTED_AT_MS + index * 5_000),
  );
});

test('starts a new segment after a gap in the positions', async () => {
  const dropTrack = [phone.createFix(0, { timeMs: STARTED_AT_MS - HOUR_MS })];
  const segments = listElements(await exportEntry({ dropTrack }), 'trkseg');
  expect(segments.map((segment) => segment.childNodes.length)).toEqual([1, 13]);
});

test('puts the anchor waypoint at the final centre', async () => {
  const [anchor] = listElements(await exportEntry(), 'wpt');
  expect({ lat: Number(anchor.getAttribute('lat')), lon: Number(anchor.getAttribute('lon')) }).toEqual(CENTRE);
});

test('has a waypoint for an alarm, and none for an approach warning', async () => {
  const records = [createAlarmRecord('approach', STARTED_AT_MS), createAlarmRecord('drag', STARTED_AT_MS)];
  const waypoints = listElements(await exportEntry({ records, text: { placeName: 'Heron Sound' } }), 'wpt');
  expect(waypoints.map((waypoint) => getChildText(waypoint, 'name'))).toEqual(['Heron Sound', 'Anchor dragging']);
});

test('leaves the positions of a pause out, and starts a new segment after it', async () => {
  const records = [
    createChangeRecord('paused', STARTED_AT_MS + 20_000),
    createChangeRecord('resumed', STARTED_AT_MS + 40_000),
  ];
  const segments = listElements(await exportEntry({ records }), 'trkseg');
  expect(segments.map((segment) => segment.childNodes.length)).toEqual([5, 4]);
});

test('does not call a centre on the boat an anchor', async () => {
  const [centre] = listElements(await exportEntry({ setup: { centreSource: 'boat' } }), 'wpt');
  expect(getChildText(centre, 'type')).toBe('centre');
});

test('has a closed route for an area', async () => {
  const [route] = listElements(await exportEntry({ setup: { zones: [createZone('<Rocks>')] } }), 'rte');
  const points = listElements(route, 'rtept').map(String);
  expect(getChildText(route, 'name')).toBe('<Rocks>');
  expect(points).toHaveLength(4);
  expect(points.at(-1)).toBe(points[0]);
});

test('has a route for an area that was removed during the watch', async () => {
  const records = [createChangeRecord('zonesEdited', STARTED_AT_MS + 5_000, { zones: [createZone('Neighbour')] })];
  const routes = listElements(await exportEntry({ setup: { zones: [createZone('Rocks')] }, records }), 'rte');
  expect(routes.map((route) => getChildText(route, 'name'))).toEqual(['Rocks', 'Neighbour']);
});

test('puts all waypoints, then all routes, then all tracks, as the schema requires', async () => {
  await addEntry(phone, 'a', { setup: { zones: [createZone('Rocks')] } });
  await addEntry(phone, 'b');
  await log.shareLog();
  const names = listChildren(parseSharedFile()).map((child) => child.nodeName);
  expect(names).toEqual(['metadata', 'wpt', 'wpt', 'rte', 'trk', 'trk']);
});

test('writes a long track in chunks of bounded size', async () => {
  await addEntry(phone, 'a', { startedAtMs: STARTED_AT_MS, durationMs: 3 * HOUR_MS });
  await log.shareLog();
  expect(Math.max(...phone.files.sharedFiles[0].chunks.map((chunk) => chunk.length))).toBeLessThan(100_000);
});
