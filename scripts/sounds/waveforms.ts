// Phone speakers reproduce little below 500 Hz, and age-related hearing loss starts at the top of the range, so every
// sound keeps its energy between 500 Hz and 4 kHz.
import type { AlarmSoundId } from '../../src/lib/sounds';

/** Amplitude at `timeS`, on an arbitrary scale. */
export type Waveform = (timeS: number) => number;

export const ALARM_SIGNAL_S = 8;
export const CHIME_S = 2;

const MAX_FREQUENCY_HZ = 4_800;
const FADE_S = 0.008;

interface Overtone {
  readonly ratio: number;
  readonly gain: number;
  readonly decayS: number;
}

const BELL_OVERTONES: readonly Overtone[] = [
  { ratio: 1, gain: 0.7, decayS: 1.1 },
  { ratio: 1.19, gain: 0.5, decayS: 0.9 },
  { ratio: 2, gain: 1, decayS: 0.8 },
  { ratio: 2.51, gain: 0.7, decayS: 0.5 },
  { ratio: 3.02, gain: 0.8, decayS: 0.4 },
  { ratio: 4.17, gain: 0.5, decayS: 0.2 },
];

const CHIME_OVERTONES: readonly Overtone[] = [
  { ratio: 1, gain: 1, decayS: 0.35 },
  { ratio: 2, gain: 0.35, decayS: 0.2 },
  { ratio: 3, gain: 0.15, decayS: 0.1 },
];

/** 1 from 0 to `durationS` and 0 elsewhere, with ramps that prevent clicks. */
function computeGate(timeS: number, durationS: number): number {
  return Math.max(0, Math.min(1, timeS / FADE_S, (durationS - timeS) / FADE_S));
}

/** A square wave at phase `cycles`. Harmonics fade out below `MAX_FREQUENCY_HZ`, so a sweep does not alias. */
function sampleSquare(cycles: number, frequencyHz: number): number {
  let sum = 0;
  for (let harmonic = 1; harmonic * frequencyHz < MAX_FREQUENCY_HZ; harmonic += 2) {
    const rollOff = Math.min(1, (MAX_FREQUENCY_HZ - harmonic * frequencyHz) / 500);
    sum += (rollOff * Math.sin(2 * Math.PI * harmonic * cycles)) / harmonic;
  }
  return sum;
}

function sampleStrike(ageS: number, frequencyHz: number, overtones: readonly Overtone[]): number {
  if (ageS < 0) return 0;
  const attack = Math.min(1, ageS / 0.002);
  return overtones.reduce(
    (sum, { ratio, gain, decayS }) =>
      sum + attack * gain * Math.exp(-ageS / decayS) * Math.sin(2 * Math.PI * frequencyHz * ratio * ageS),
    0,
  );
}

/** Every 4 s, three slow rising sweeps and then four fast ones. */
function sampleSiren(timeS: number): number {
  const [startHz, endHz] = [650, 1_550];
  const cycleTimeS = timeS % 4;
  const sweepS = cycleTimeS < 3 ? 1 : 0.25;
  const sweepTimeS = cycleTimeS % sweepS;
  const slopeHzPerS = (endHz - startHz) / sweepS;
  const cycles = startHz * sweepTimeS + (slopeHzPerS * sweepTimeS ** 2) / 2;
  return computeGate(sweepTimeS, sweepS) * sampleSquare(cycles, startHz + slopeHzPerS * sweepTimeS);
}

/** Every 4 s, five two-tone blasts: the sound signal for danger. */
function sampleHorn(timeS: number): number {
  const cycleTimeS = timeS % 4;
  const blastIndex = Math.floor(cycleTimeS / 0.7);
  if (blastIndex >= 5) return 0;
  const blastTimeS = cycleTimeS - blastIndex * 0.7;
  const gate = computeGate(blastTimeS, 0.58);
  // The pitch starts low and settles, as an air horn's does while the pressure builds.
  const warpedTimeS = blastTimeS + 0.003 * Math.exp(-blastTimeS / 0.03);
  let sum = 0;
  for (const frequencyHz of [520, 650]) {
    for (let harmonic = 1; harmonic <= 6; harmonic++) {
      // The quadratic phase offset lowers the crest factor, so the normalised sound is louder.
      sum += Math.sin(2 * Math.PI * harmonic * frequencyHz * warpedTimeS + harmonic ** 2) / Math.sqrt(harmonic);
    }
  }
  return gate * Math.tanh(0.55 * sum);
}

/** A ship's bell, rung rapidly in pairs of strikes. */
function sampleBell(timeS: number): number {
  let sum = 0;
  for (let pairTimeS = 0; pairTimeS < ALARM_SIGNAL_S - 0.5; pairTimeS += 0.5) {
    sum += sampleStrike(timeS - pairTimeS, 932, BELL_OVERTONES) * Math.exp(-Math.abs(timeS - pairTimeS) / 0.3);
    sum += sampleStrike(timeS - pairTimeS - 0.19, 938, BELL_OVERTONES) * Math.exp(-Math.abs(timeS - pairTimeS) / 0.45);
  }
  return computeGate(timeS, ALARM_SIGNAL_S) * Math.tanh(1.1 * sum);
}

/** Three rising notes. */
export function sampleChime(timeS: number): number {
  const notes = [880, 1_175, 1_480].map((frequencyHz, index) =>
    sampleStrike(timeS - index * 0.22, frequencyHz, CHIME_OVERTONES),
  );
  return computeGate(timeS, CHIME_S) * notes.reduce((sum, note) => sum + note);
}

export const ALARM_WAVEFORMS: Readonly<Record<AlarmSoundId, Waveform>> = {
  siren: sampleSiren,
  horn: sampleHorn,
  bell: sampleBell,
};
