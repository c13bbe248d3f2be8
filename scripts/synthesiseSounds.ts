// Writes assets/sounds. The output is deterministic.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ALARM_PERIOD_MS, ALARM_SOUND_IDS } from '../src/lib/sounds';
import { encodeWav } from './sounds/wav';
import { ALARM_SIGNAL_S, ALARM_WAVEFORMS, CHIME_S, sampleChime, type Waveform } from './sounds/waveforms';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 11_025;
/** Leaves headroom for the peaks that resampling adds. */
const PEAK_AMPLITUDE = 0.9;
const ALARM_PERIOD_S = ALARM_PERIOD_MS / 1000;
/** Three signals. iOS replaces a notification sound of 30 s or more with the default sound. */
const LONG_ALARM_S = 2 * ALARM_PERIOD_S + ALARM_SIGNAL_S;

function writeSound(name: string, durationS: number, waveform: Waveform): void {
  const samples = Float64Array.from({ length: durationS * SAMPLE_RATE_HZ }, (_, index) =>
    waveform(index / SAMPLE_RATE_HZ),
  );
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const normalised = samples.map((sample) => (sample * PEAK_AMPLITUDE) / peak);
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(normalised, SAMPLE_RATE_HZ));
}

function repeatWithPause(waveform: Waveform): Waveform {
  return (timeS) => {
    const periodTimeS = timeS % ALARM_PERIOD_S;
    return periodTimeS < ALARM_SIGNAL_S ? waveform(periodTimeS) : 0;
  };
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const soundId of ALARM_SOUND_IDS) {
  const waveform = repeatWithPause(ALARM_WAVEFORMS[soundId]);
  writeSound(soundId, ALARM_PERIOD_S, waveform);
  writeSound(`${soundId}_long`, LONG_ALARM_S, waveform);
}
writeSound('chime', CHIME_S, sampleChime);
