import type { ConvoyVehicle, Sighting } from '@otn/domain';
import type { Narrator } from './narrator';

/** What the transport did longer ago than this may no longer be true. */
export const NEWS_FOR_MS = 15_000;
/** In stop-and-go traffic, a stop is not told again sooner after moving on. */
const STOP_AGAIN_AFTER_MS = 30_000;

type Doing = 'moving' | 'stopped' | 'resting' | 'deviated' | 'stoppedAstray' | 'wrongWay';

export function doingOf({ course, stopped }: Sighting): Doing {
  if (course === 'resting') return course;
  if (course === 'deviated') return stopped ? 'stoppedAstray' : course;
  if (stopped) return 'stopped';
  return course === 'wrongWay' ? course : 'moving';
}

const isOffRoute = (doing: Doing) => doing === 'deviated' || doing === 'stoppedAstray';
export const isAstray = (doing: Doing) => isOffRoute(doing) || doing === 'wrongWay';

/**
 * Tells an escort what its transport does. News waits for a silence, and is then worded from what
 * the driver last heard and what holds at that moment, so nothing outdated piles up.
 */
export class ConvoyNews {
  private tripId?: string;
  private heard: Doing = 'moving';
  /** Undefined while nothing recent is known. */
  private doing?: Doing;
  private nowMs = 0;
  private movedOnAtMs = -Infinity;

  /** To be called every second or so, with the time on the clock of the sighting. */
  observe(narrator: Narrator, transport: ConvoyVehicle | undefined, nowMs: number) {
    const isRecent = transport && nowMs - transport.sighting.atMs <= NEWS_FOR_MS;
    this.nowMs = nowMs;
    this.doing = isRecent ? doingOf(transport.sighting) : undefined;
    if (this.doing && transport!.tripId !== this.tripId) {
      // That a transport stands when it is first met is no news.
      this.tripId = transport!.tripId;
      this.heard = isAstray(this.doing) ? 'moving' : this.doing;
    }
    if (!this.news()) return;

    let said: ReturnType<ConvoyNews['news']>;
    narrator.mention(
      ({ t }) => !!(said = this.news()) && t(`transport.${said}`),
      'transport',
      () => {
        if (said === 'moving') this.movedOnAtMs = this.nowMs;
        this.heard = said === 'returned' ? 'moving' : said!;
      },
    );
  }

  private news(): Doing | 'returned' | null {
    const { heard, doing } = this;
    if (!doing || doing === heard) return null;
    if (isOffRoute(heard) && (doing === 'moving' || doing === 'stopped')) return 'returned';
    const isOldNews = heard === 'resting' || this.nowMs - this.movedOnAtMs < STOP_AGAIN_AFTER_MS;
    return doing === 'stopped' && isOldNews ? null : doing;
  }
}
