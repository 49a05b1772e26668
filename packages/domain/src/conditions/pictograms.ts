import type { Rule, RuleLane, RuleSign } from '../schemas/rule';
import { limitIn, type Units } from '../trips/units';
import { figureText } from './rule-text';

/*
 * Pictograms follow Europe's road signs, which a driver of any language knows: a red ring forbids,
 * blue orders. They are SVG paths on a square grid, drawn alike on screens and on paper. Each has
 * a white rim, so that it is the same by day and by night.
 */

export const PICTOGRAM_GRID = 48;

const [RED, BLUE, AMBER, WHITE, INK] = ['#D01F1F', '#1552B8', '#FBBF24', '#FFFFFF', '#111827'];

export interface Shape {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

export interface Pictogram {
  shapes: Shape[];
  /** Shapes that are drawn smaller, on top: `INSET` places them. */
  inset?: Shape[];
  /** Centred, with its baseline at `y`. */
  figure?: { text: string; y: number; size: number; fill: string };
  /** Under the figure, where that is not in the unit of the road's own signs. */
  unit?: Pictogram['figure'];
}

export const INSET = { x: 7.2, y: 11.5, scale: 0.7 };

const area = (fill: string, d: string): Shape => ({ d, fill });
const line = (stroke: string, strokeWidth: number, d: string): Shape => ({
  d,
  stroke,
  strokeWidth,
});
const circle = (x: number, y: number, r: number) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
const rimmed = (fill: string, d: string): Shape => ({ d, fill, stroke: WHITE, strokeWidth: 1.5 });

const SQUARE = 'M8 1h32a7 7 0 0 1 7 7v32a7 7 0 0 1-7 7H8a7 7 0 0 1-7-7V8a7 7 0 0 1 7-7z';
const board = (fill: string, ...shapes: Shape[]) => [rimmed(fill, SQUARE), ...shapes];
const ring = (...shapes: Shape[]) => [
  rimmed(RED, circle(24, 24, 23.2)),
  area(WHITE, circle(24, 24, 17.8)),
  ...shapes,
];
const SLASH = line(RED, 3.6, 'M11 11 37 37');

const car = (x: number) => `M${x} 31v-7.5l2-5.5h8l2 5.5V31h-2.8v-2h-6.4v2z`;
const windscreen = (x: number) => area(WHITE, `M${x + 2.2} 23.5l1.1-3.7h5.4l1.1 3.7z`);
const CAR_ON_RIGHT = [area(INK, car(25.5)), windscreen(25.5)];
const NO_OVERTAKING = ring(area(RED, car(10.5)), windscreen(10.5), ...CAR_ON_RIGHT);
const SIGNS: Record<RuleSign, Shape[]> = {
  noOvertaking: NO_OVERTAKING,
  noLorryOvertaking: ring(area(RED, 'M11.5 14.5h12V32h-3v-3h-6v3h-3z'), ...CAR_ON_RIGHT),
  noEntry: ring(),
  danger: [
    rimmed(RED, 'M24 1 47 43H1z'),
    area(WHITE, 'M24 11.5 38.5 38h-29z'),
    line(INK, 3.6, 'M24 21v8M24 34.4v.1'),
  ],
};

const arrow = (x: number, half = 2.2, head = 6) =>
  area(WHITE, `M${x} 8l${head} 12h${half - head}v21h${-2 * half}V20h${half - head}z`);
const solid = (x: number) => line(WHITE, 2, `M${x} 7v34`);
const dashed = (x: number) => line(WHITE, 1.6, `M${x} 7v5m0 4.7v5m0 4.6v5m0 4.7v5`);
const threeLanes = (x: number) => [dashed(16.5), dashed(31.5), arrow(x, 2.2, 5.4)];
const LANES: Record<RuleLane, Shape[]> = {
  right: threeLanes(39),
  middle: threeLanes(24),
  left: threeLanes(9),
  centre: [solid(6), solid(42), area(AMBER, 'M9 24l9 6-9 6zM39 24l-9 6 9 6z'), arrow(24, 2.8, 7.5)],
  two: [solid(6), solid(42), arrow(24, 8, 14), line(BLUE, 1.8, 'M24 17v5m0 4v5m0 4v5')],
  oncoming: [
    solid(24),
    line(AMBER, 4.5, 'M35 40v-3c0-9-22-6-22-15v-4'),
    area(AMBER, 'M13 7l7 12H6z'),
  ],
  shoulder: [dashed(8), dashed(18), line(WHITE, 3.4, 'M28.5 7v34'), arrow(39, 2.2, 5.4)],
};

const wheels = (fill: string, y: number, r: number, ...xs: number[]) =>
  area(fill, xs.map((x) => circle(x, y, r)).join(''));
const clock = (ink: string, r: number) => [
  line(ink, 3, circle(24, 24, r)),
  line(ink, 3, `M24 ${28 - r}V24h${r - 6}`),
];

const PLAIN = {
  police: board(
    BLUE,
    area(WHITE, 'M24 6l15 5v12c0 10-7 16-15 20C16 39 9 33 9 23V11z'),
    area(BLUE, 'M24 13l2.9 6.6 7.1.7-5.4 4.7 1.6 7-6.2-3.7-6.2 3.7 1.6-7L14 20.3l7.1-.7z'),
  ),
  escort: board(
    AMBER,
    area(INK, 'M10 41V29l4.5-11h19L38 29v12h-6v-4H16v4zM19 16v-3a5 4 0 0 1 10 0v3z'),
    area(AMBER, `M14.5 28l2.7-7h13.6l2.7 7z${circle(15, 32.5, 2)}${circle(33, 32.5, 2)}`),
    line(INK, 2, 'M15 9l-3-2M33 9l3-2M14 14h-4M34 14h4'),
  ),
  phone: board(
    BLUE,
    area(WHITE, 'M12 10l6-1 4 9-4 4c2 4 4 6 8 8l4-4 9 4-1 6q-1 3-4 3C20 38 10 28 9 14q0-3 3-4z'),
  ),
  lowerLoad: board(
    BLUE,
    area(AMBER, 'M16 5h6v8h5l-8 9-8-9h5z'),
    area(WHITE, 'M6 24h26v12H6zM34 26h5l4 5v5h-9z'),
    wheels(WHITE, 39.5, 3, 11, 19, 38),
  ),
  noStopping: [
    rimmed(RED, circle(24, 24, 23.2)),
    area(BLUE, circle(24, 24, 17.8)),
    line(WHITE, 6.4, 'M12.5 12.5l23 23M35.5 12.5l-23 23'),
    line(RED, 4.6, 'M10 10l28 28M38 10 10 38'),
  ],
  noBraking: ring(
    line(INK, 2.4, `${circle(24, 24, 8.5)}M14 16a13 13 0 0 0 0 16M34 16a13 13 0 0 1 0 16`),
    line(RED, 3, 'M11 11 37 37'),
    line(INK, 2.6, 'M24 19.5v5M24 28.5v.1'),
  ),
  noGearChange: ring(
    line(INK, 2.4, 'M15.5 17v14M24 17v14M32.5 17v7h-17'),
    wheels(INK, 16.5, 2.8, 15.5, 24, 32.5),
    wheels(INK, 31.5, 2.8, 15.5, 24),
    SLASH,
  ),
  noOvertaking: NO_OVERTAKING,
};

/** For a condition with no rule: its words have to be read. */
export const WORDS_PICTOGRAM: Pictogram = {
  shapes: board(
    AMBER,
    { d: 'M13 8h15l8 8v24H13z', fill: WHITE, stroke: INK, strokeWidth: 2.2 },
    line(INK, 2.2, 'M18 21h13M18 27h13M18 33h8'),
  ),
};

const inked = (text: string, y: number, size: number) => ({ text, y, size, fill: INK });

export function pictogramOf(rule: Rule, locale: string, units: Units = 'metric'): Pictogram {
  const value = 'kmh' in rule ? limitIn(units, rule.kmh) : 'metres' in rule && rule.metres;
  const figure = value ? figureText(locale, value) : '';
  switch (rule.kind) {
    case 'speedLimit': {
      if (units === 'imperial') {
        return { shapes: ring(), figure: inked(figure, 26, 20), unit: inked('mph', 35.5, 11) };
      }
      const size = [27, 22][figure.length - 1] ?? 16;
      return { shapes: ring(), figure: inked(figure, 24 + 0.36 * size, size) };
    }
    case 'stopAndWait':
      return {
        shapes: [rimmed(RED, 'M14.5 1h19L47 14.5v19L33.5 47h-19L1 33.5v-19z')],
        figure: { text: 'STOP', y: 29, size: 14, fill: WHITE },
      };
    case 'alone':
      return {
        shapes: board(
          BLUE,
          area(WHITE, 'M13 6h20v18H13zM35 12h4l4 6v6h-8zM4 31h40v11h-6a14 8 0 0 0-28 0H4z'),
          wheels(WHITE, 27, 2.8, 17, 24, 38),
        ),
        figure: { text: '1', y: 21.5, size: 17, fill: BLUE },
      };
    case 'lane':
      return { shapes: board(BLUE, ...LANES[rule.lane]) };
    case 'gap':
      return {
        shapes: ring(
          area(INK, 'M10.5 26h8v7h-8zM29.5 26h8v7h-8z'),
          wheels(INK, 34, 1.6, 13.5, 17, 31, 34.5),
          line(INK, 1.4, 'M20.5 29.5h7M20.5 27.5v4M27.5 27.5v4'),
        ),
        // Without its unit it would pass for a speed limit.
        figure: inked(`${figure}m`, 23.5, figure.length > 2 ? 11 : 13),
      };
    case 'clearHeight':
      return {
        shapes: ring(area(INK, 'M17 8h14l-7 8zM17 40h14l-7-8z')),
        figure: inked(figure, 29, 14),
      };
    case 'clearWidth':
      return {
        shapes: ring(area(INK, 'M6.8 18v12l5.5-6zM41.2 18v12l-5.5-6z')),
        figure: inked(figure, 28.4, figure.length > 3 ? 12 : 14),
      };
    case 'showSign':
      return { shapes: board(INK, wheels(AMBER, 8, 3.6, 9, 39)), inset: SIGNS[rule.sign] };
    case 'drivingTime':
      return {
        shapes:
          rule.mode === 'allowed'
            ? board(BLUE, ...clock(WHITE, 16))
            : ring(...clock(INK, 12), SLASH),
      };
    default:
      return { shapes: PLAIN[rule.kind] };
  }
}
