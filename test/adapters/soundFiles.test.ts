import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ALARM_PERIOD_MS, ALARM_SOUND_IDS } from '../../src/lib/sounds';

function readSound(name) {
  const file = readFileSync(path.join(__dirname, `../../assets/sounds/${name}.wav`));
  const samples = Array.from({ length: file.readUInt32LE(40) / 2 }, (_, index) => file.readInt16LE(44 + index * 2));
  const meanSquare = samples.reduce((sum, sample) => sum + (sample / 32_768) ** 2, 0) / samples.length;
  return { durationMs: (1000 * samples.length) / file.readUInt32LE(24), rmsDbfs: 10 * Math.log10(meanSquare) };
}

describe.each(ALARM_SOUND_IDS)('%s', (soundId) => {
  test('lasts one alarm period', () => {
    expect(readSound(soundId).durationMs).toBe(ALARM_PERIOD_MS);
  });

  test('has an RMS level above -9 dBFS', () => {
    expect(readSound(soundId).rmsDbfs).toBeGreaterThan(-9);
  });

  test('has a long version below the iOS limit of 30 s', () => {
    const { durationMs } = readSound(`${soundId}_long`);
    expect(durationMs).toBeGreaterThan(25_000);
    expect(durationMs).toBeLessThan(30_000);
  });
});
