import { createAudioPlayer, createAudioPlaylist } from 'expo-audio';
import { Platform } from 'react-native';

export interface Sound {
  volume: number;
  play(): void;
  pause(): void;
  seekTo(seconds: number): Promise<void>;
}

interface SoundOptions {
  loop: boolean;
  /** Milliseconds between two calls of `onStatus` while it plays. */
  updateInterval?: number;
  onStatus(status: { playing: boolean; didJustFinish: boolean }): void;
}

/**
 * On Android a player takes the media buttons from the radio, and a playlist does not. On iOS only
 * a player gives the audio session back when it pauses.
 */
export function createSound(file: number, { loop, updateInterval, onStatus }: SoundOptions): Sound {
  if (Platform.OS === 'android') {
    const playlist = createAudioPlaylist({
      sources: [file],
      updateInterval,
      loop: loop ? 'single' : 'none',
    });
    playlist.addListener('playlistStatusUpdate', onStatus);
    return playlist;
  }
  const player = createAudioPlayer(file, { updateInterval });
  player.loop = loop;
  player.addListener('playbackStatusUpdate', onStatus);
  return player;
}
