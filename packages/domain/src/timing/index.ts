export type { TimedRoute } from './forecast';
export { countWhile } from './intervals';
export * from './timetable';
export { wallTime } from './wall-clock';
export * from './warnings';
