/** A solid fill, its lighter rim, and the text that goes on it. */
export interface Solid {
  fill: string;
  rim: string;
  ink: string;
}

export const BRAND_COLOURS = {
  aqua: '#22D3EE',
  deep: '#05657A',
  ink: '#04222A',
};

const ACTIONS = {
  start: {fill: '#22C94A', rim: '#7BEE97', ink: '#03200A'},
  lap: {fill: '#FFB61A', rim: '#FFDB8A', ink: '#231600'},
  stop: {fill: '#D21F2B', rim: '#FF7A82', ink: '#FFFFFF'},
};

export const MEDALS: Record<1 | 2 | 3, Solid> = {
  1: {fill: '#F5C542', rim: '#FFE59A', ink: '#2A1F00'},
  2: {fill: '#C5CED6', rim: '#EDF1F4', ink: '#161C21'},
  3: {fill: '#DB9A62', rim: '#F3C9A5', ink: '#2B1503'},
};

const dark = {
  ground: '#000000',
  panel: '#101316',
  raised: '#1C2126',
  line: '#2B333A',
  outline: '#6C7A85',
  text: '#FFFFFF',
  muted: '#A9B5BE',
  accent: BRAND_COLOURS.aqua,
  accentSoft: '#082B33',
  glow: 'rgba(34, 211, 238, 0.35)',
  good: '#5BE07F',
  warning: '#FFC857',
  warningSoft: '#33260A',
  danger: '#FF8A91',
  scrim: 'rgba(0, 0, 0, 0.72)',
  solids: {
    ...ACTIONS,
    primary: {fill: BRAND_COLOURS.aqua, rim: '#9CEFFA', ink: BRAND_COLOURS.ink},
    plain: {fill: '#1C2126', rim: '#3A444D', ink: '#FFFFFF'},
    disabled: {fill: '#0B0D0F', rim: '#232A30', ink: '#808C96'},
  },
};

export type Palette = typeof dark;

const light: Palette = {
  ground: '#E9F1F4',
  panel: '#FFFFFF',
  raised: '#E1EBEF',
  line: '#BCCCD3',
  outline: '#62767F',
  text: '#06141A',
  muted: '#3D505A',
  accent: BRAND_COLOURS.deep,
  accentSoft: '#D4F3F9',
  glow: 'rgba(8, 145, 178, 0.35)',
  good: '#0A6627',
  warning: '#6B4300',
  warningSoft: '#FFEFC7',
  danger: '#AD121D',
  scrim: 'rgba(6, 20, 26, 0.55)',
  solids: {
    ...ACTIONS,
    primary: {fill: BRAND_COLOURS.deep, rim: '#2A9DB6', ink: '#FFFFFF'},
    plain: {fill: '#FFFFFF', rim: '#8DA1AA', ink: '#06141A'},
    disabled: {fill: '#E1EBEF', rim: '#CAD8DE', ink: '#566973'},
  },
};

export const PALETTES = {dark, light};

export const GROUP_COLOURS = {
  aqua: '#22d3ee',
  blue: '#2563eb',
  violet: '#8b5cf6',
  pink: '#ec4899',
  red: '#dc2626',
  orange: '#f97316',
  yellow: '#facc15',
  green: '#22c55e',
  teal: '#0f766e',
  grey: '#64748b',
};
