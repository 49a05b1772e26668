import { setTalking } from '@/runtime/speech/audio-session';

const mockCalls: string[] = [];
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async ({ interruptionMode }) => mockCalls.push(interruptionMode),
  createAudioPlayer: () => ({
    play: () => mockCalls.push('play'),
    pause: () => mockCalls.push('pause'),
    addListener() {},
  }),
}));

test('an iPhone pauses, which shuts its audio session, only after the voice', async () => {
  await setTalking(true);
  expect(mockCalls.splice(0)).toEqual(['duckOthers', 'play']);
  await setTalking(false);
  expect(mockCalls).toEqual(['pause', 'mixWithOthers']);
});
