import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createSoundPlayer } from '../../src/services/adapters/soundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let players;
let soundPlayer;

function emitError(player) {
  player.addListener.mock.calls[0][1]({ error: 'Source error' });
}

beforeEach(() => {
  jest.resetAllMocks();
  players = [];
  createAudioPlayer.mockImplementation(() => {
    players.push({ play: jest.fn(), pause: jest.fn(), remove: jest.fn(), release: jest.fn(), addListener: jest.fn() });
    return players.at(-1);
  });
  soundPlayer = createSoundPlayer();
});

test('plays in silent mode and in the background with a mixable session', async () => {
  await soundPlayer.playLoop('siren');
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'mixWithOthers',
  });
});

test.each(['playLoop', 'playOnce'])(
  '%s keeps the iOS audio session active when its player pauses',
  async (methodName) => {
    await soundPlayer[methodName]('siren');
    expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), { keepAudioSessionActive: true });
  },
);

test('loops the alarm natively', async () => {
  await soundPlayer.playLoop('siren');
  expect(players[0].loop).toBe(true);
});

test('resumes the same player when playLoop is repeated', async () => {
  await soundPlayer.playLoop('siren');
  await soundPlayer.playLoop('siren');
  expect(players.map(({ play }) => play.mock.calls.length)).toEqual([2]);
});

test('releases the previous loop when the sound changes', async () => {
  await soundPlayer.playLoop('siren');
  await soundPlayer.playLoop('horn');
  expect(players.map(({ release }) => release.mock.calls.length)).toEqual([1, 0]);
});

test('does not start a loop that was stopped while the audio mode was being set', async () => {
  await Promise.all([soundPlayer.playLoop('siren'), soundPlayer.stopLoop()]);
  expect(players[0].play).not.toHaveBeenCalled();
});

test('rejects when the audio session cannot be activated', async () => {
  await soundPlayer.playLoop('siren');
  players[0].play.mockImplementation(() => {
    throw new Error('Session activation failed');
  });
  await expect(soundPlayer.playLoop('siren')).rejects.toThrow('Session activation failed');
});

describe('after a playback error', () => {
  beforeEach(async () => {
    await soundPlayer.playLoop('horn');
    emitError(players[0]);
  });

  test('rejects the next playLoop', async () => {
    await expect(soundPlayer.playLoop('horn')).rejects.toThrow('Source error');
  });

  test('keeps the fallback playing when the failed sound is requested again', async () => {
    await soundPlayer.playLoop('siren');
    await expect(soundPlayer.playLoop('horn')).rejects.toThrow('Source error');
    expect(players[1].pause).not.toHaveBeenCalled();
  });

  test('retries the failed sound while nothing else plays', async () => {
    await expect(soundPlayer.playLoop('horn')).rejects.toThrow();
    await soundPlayer.playLoop('horn');
    expect(players[1].play).toHaveBeenCalled();
  });
});

test('playOnce replaces the previous one-shot sound and does not pause the loop', async () => {
  await soundPlayer.playLoop('siren');
  await soundPlayer.playOnce('chime');
  await soundPlayer.playOnce('bell');
  expect(players.map(({ pause }) => pause.mock.calls.length)).toEqual([0, 1, 0]);
});

test('stopOnce releases the one-shot player', async () => {
  await soundPlayer.playOnce('chime');
  await soundPlayer.stopOnce();
  expect(players[0].release).toHaveBeenCalled();
});
