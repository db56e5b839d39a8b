import {BRAND_COLOURS} from './palettes';
import type {fonts} from './tokens';

/** Dark inks and pale tints, so that a page is cheap to print and reads in greyscale. */
export const PRINT_COLOURS = {
  ...BRAND_COLOURS,
  paper: '#FFFFFF',
  muted: '#4D636C',
  rule: '#C9DADF',
  tint: '#E9F6F9',
  water: '#CFF0F7',
  warm: '#B23C0B',
  warmTint: '#FFF1D6',
  float: '#FF9147',
};

export const PRINT_WEIGHTS: Record<keyof typeof fonts, number> = {
  medium: 500,
  bold: 700,
  black: 900,
};

const face = (
  weight: keyof typeof fonts,
  sizePt: number,
  leadingPt: number,
) => ({weight, sizePt, leadingPt});

/** Leadings are whole CSS pixels (0.75 pt), which every web view sets alike. */
export const PRINT_TYPE = {
  title: face('black', 24, 28.5),
  longTitle: face('black', 18, 22.5),
  brand: face('black', 17, 21),
  heading: face('black', 12, 15),
  time: face('black', 10.5, 12),
  fact: face('bold', 9.5, 12),
  name: face('bold', 9.5, 10.5),
  place: face('black', 9, 10.5),
  note: face('medium', 9, 12.75),
  body: face('medium', 8.5, 10.5),
  figure: face('bold', 8.5, 9),
  fine: face('medium', 7.8, 9),
  small: face('bold', 7.5, 9),
  lap: face('medium', 7.5, 8.25),
  mark: face('bold', 7.5, 8.25),
  badge: face('black', 7.5, 9),
  label: face('medium', 6.5, 7.5),
  sign: face('black', 6.5, 7.5),
};
