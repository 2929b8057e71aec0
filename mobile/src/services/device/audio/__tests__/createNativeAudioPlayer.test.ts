import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeAudioPlayer } from '../createNativeAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const METHOD_NAMES = [
  'play',
  'pause',
  'seekTo',
  'setActiveForLockScreen',
  'clearLockScreenControls',
  'remove',
  'release',
];

function createPlayer() {
  const expoPlayer = Object.fromEntries(METHOD_NAMES.map((name) => [name, jest.fn()]));
  expoPlayer.addListener = jest.fn(() => ({ remove: jest.fn() }));
  createAudioPlayer.mockReturnValue(expoPlayer);
  const onStatusChange = jest.fn();
  const player = createNativeAudioPlayer({ uri: 'file:///audio/key.mp3', title: 'Talbiyah' }, onStatusChange);
  return { player, expoPlayer, onStatusChange, emitStatus: expoPlayer.addListener.mock.lastCall[1] };
}

it('plays in silent mode and on the lock screen', async () => {
  const { player, expoPlayer } = createPlayer();

  await player.play();

  expect(setAudioModeAsync.mock.lastCall).toMatchObject([{ playsInSilentMode: true, shouldPlayInBackground: true }]);
  expect(expoPlayer.setActiveForLockScreen).toHaveBeenCalledWith(true, { title: 'Talbiyah' });
  expect(expoPlayer.play).toHaveBeenCalled();
});

it('returns to the start when the recording ends', () => {
  const { expoPlayer, onStatusChange, emitStatus } = createPlayer();

  emitStatus({ playing: true, didJustFinish: true, currentTime: 14, duration: 14, error: null });

  expect(expoPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(onStatusChange.mock.lastCall).toMatchObject([{ isPlaying: false, positionSeconds: 0 }]);
});

it('does not start a player that was released while the audio mode was being set', async () => {
  const { player, expoPlayer } = createPlayer();

  const pendingPlay = player.play();
  player.release();
  await pendingPlay;

  expect(expoPlayer.play).not.toHaveBeenCalled();
});
