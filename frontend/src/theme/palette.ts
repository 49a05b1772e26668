const light = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  sunken: '#F1F5F9',
  hairline: '#E5E7EB',
  /** The edge of an input, which has to be seen. */
  outline: '#C3CDDB',
  ink: '#111827',
  muted: '#5B6B82',
  accent: '#4A6FE3',
  accentText: '#3559C7',
  accentSoft: '#DCE6FF',
  /** A filled button: dark enough for `onAccent`. */
  accentFill: '#3F63D8',
  onAccent: '#FFFFFF',
  successText: '#166534',
  successSoft: '#DCFCE7',
  success: '#16A34A',
  warningText: '#854D0E',
  warningSoft: '#FEF3C7',
  warning: '#F59E0B',
  dangerText: '#B91C1C',
  dangerSoft: '#FEE9E9',
  danger: '#DC2626',
  onDanger: '#FFFFFF',
  scrim: 'rgba(15, 23, 42, 0.5)',
  /** Paper and road signs look the same by day and by night. */
  paper: '#FFFFFF',
  paperInk: '#111827',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#0B1120',
  card: '#151E31',
  sunken: '#1C2740',
  hairline: '#27334A',
  outline: '#43526E',
  ink: '#E8EDF6',
  muted: '#9AA8BF',
  accent: '#7C9BFF',
  accentText: '#A5BBFF',
  accentSoft: '#223260',
  successText: '#86EFAC',
  successSoft: '#12351F',
  success: '#22C55E',
  warningText: '#FCD34D',
  warningSoft: '#3A2C0C',
  dangerText: '#FCA5A5',
  dangerSoft: '#421517',
  danger: '#C81E1E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };
