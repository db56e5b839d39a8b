import times from 'lodash/times';

import {BRAND_NAME, LOGO} from 'assets/logo';
import {PRINT_COLOURS} from 'theme/print';

import {drawing, line, row, type Box} from './boxes';
import type {TypeStyle} from './lineBreaks';
import {CONTENT_WIDTH_PT} from './paper';

const {aqua, deep, float, ink, water} = PRINT_COLOURS;

const FLOATS = 104;
const FLOATS_IN_A_RUN = 8;

function logo(sizePt: number): Box {
  const {size, cornerRadius, strokes, strokeWidth, dot} = LOGO;
  return drawing(
    sizePt,
    sizePt,
    `<g transform="scale(${sizePt / size})">
      <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="${aqua}"/>
      <path d="${strokes}" fill="none" stroke="${ink}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
      <circle cx="${dot.cx}" cy="${dot.cy}" r="${dot.r}" fill="${ink}"/>
    </g>`,
  );
}

export const wordmark = (logoPt: number, style: TypeStyle) =>
  row([logo(logoPt), line(BRAND_NAME, style)], {className: 'spaced'});

/** A lane rope, whose floats turn warm near each wall as a real one's do. */
export function laneRope(): Box {
  const pitchPt = CONTENT_WIDTH_PT / FLOATS;
  const floats = times(FLOATS, index => {
    const run = Math.floor(
      Math.min(index, FLOATS - 1 - index) / FLOATS_IN_A_RUN,
    );
    const midPool = run % 2 === 0 ? aqua : water;
    return `<rect x="${index * pitchPt + 0.6}" width="${pitchPt - 1.2}" height="6" rx="1.5" fill="${run === 0 ? float : midPool}"/>`;
  });
  return drawing(
    CONTENT_WIDTH_PT,
    6,
    `<path d="M0 3H${CONTENT_WIDTH_PT}" stroke="${deep}" stroke-width="0.6"/>${floats.join('')}`,
  );
}
