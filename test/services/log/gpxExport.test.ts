import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

import { DAY_MS, HOUR_MS } from '../../../src/lib/time';
import { addEntry, createAlarmRecord, SPECIAL_CHARACTER_NAME } from '../../support/logFixtures';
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
  expect([gpx.nodeName, gpx.getAttribute('version'), gpx.namespaceURI]).toEqual([
    'gpx',
    '1.1',
    'http://www.topografix.com/GPX/1/1',
  ]);
});

test('gives an independent parser the name, the notes and the manoeuvre unchanged', async () => {
  const text = {
    placeName: SPECIAL_CHARACTER_NAME,
    notes: '</desc> &amp; ]]> $& 🐟\nSecond line',
    manoeuvre: '<!-- astern -->',
  };
  const [track] = listElements(await exportEntry({ text }), 'trk');
  expect(['name', 'desc', 'cmt'].map((name) => getChildText(track, name))).toEqual([
    text.placeName,
    text.notes,
    text.manoeuvre,
  ]);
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

test('puts all waypoints of the whole log before its tracks, as the schema requires', async () => {
  await addEntry(phone, 'a');
  await addEntry(phone, 'b');
  await log.shareLog();
  const names = listChildren(parseSharedFile()).map((child) => child.nodeName);
  expect(names).toEqual(['metadata', 'wpt', 'wpt', 'trk', 'trk']);
});

test('writes a long track in chunks of bounded size', async () => {
  await addEntry(phone, 'a', { startedAtMs: STARTED_AT_MS, durationMs: 12 * HOUR_MS });
  await log.shareLog();
  expect(Math.max(...phone.files.sharedFiles[0].chunks.map((chunk) => chunk.length))).toBeLessThan(100_000);
});
