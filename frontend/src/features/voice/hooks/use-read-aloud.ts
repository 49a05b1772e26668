import { inTurn, type Delivery, type Phrase } from '@otn/voice';
import { useEffect, useState } from 'react';
import { voice } from '@/runtime/speech/voice';

export interface Reading {
  id: string;
  phrases: Phrase[];
}

/**
 * Reads texts out on request, one after the other, until its component goes away. A running
 * trip's announcements keep their place before them.
 */
export function useReadAloud(onDelivered?: (id: string, delivery: Delivery) => void) {
  const [owner] = useState({});
  const [playingId, setPlayingId] = useState<string | null>(null);
  useEffect(() => () => voice.withdraw(owner), [owner]);

  function stop() {
    voice.withdraw(owner);
    setPlayingId(null);
  }

  function play(readings: Reading[]) {
    stop();
    voice.say(
      ...readings.map(({ id, phrases }) => ({
        rank: 'requested' as const,
        owner,
        ...inTurn(() => {
          setPlayingId(id);
          return phrases;
        }),
        onDelivered(delivery: Delivery) {
          setPlayingId(null);
          onDelivered?.(id, delivery);
        },
      })),
    );
  }

  return { playingId, play, stop };
}
