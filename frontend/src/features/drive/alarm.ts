import type { GuidanceView } from '@otn/guidance';

/** The vehicle is where it must not be. */
export const ALARMS = {
  deviated: { icon: 'warning', title: 'drive:deviation.title' },
  wrongTurn: { icon: 'git-branch', title: 'warnings:wrongTurn' },
  wrongWay: { icon: 'remove-circle', title: 'drive:wrongWay' },
} as const;

export function alarmOf(view: GuidanceView): keyof typeof ALARMS | null {
  if (view.paused || !view.position) return null;
  if (view.status === 'deviated') return 'deviated';
  if (view.status !== 'onRoute') return null;
  return view.wrongWay ? 'wrongWay' : view.wrongTurn ? 'wrongTurn' : null;
}
