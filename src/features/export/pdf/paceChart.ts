import {formatShortTime} from 'domain/time';
import {PRINT_COLOURS} from 'theme/print';

import {drawing, line, row, stack, type Box} from './boxes';
import {widestPt} from './lineBreaks';
import {fastestShape} from './marks';

const {deep, paper, water} = PRINT_COLOURS;

const LEAST_WIDTH_FOR_AXIS_PT = 80;
const AXIS_WIDTH_PT = 27;
const EDGE_PT = 3.5;
const LEAST_DOT_PITCH_PT = 5;

const toTenths = (points: number) => Math.round(points * 10) / 10;

function plot(
  timesMs: readonly number[],
  widthPt: number,
  heightPt: number,
): Box {
  const fastestMs = Math.min(...timesMs);
  const spreadMs = Math.max(...timesMs) - fastestMs;
  const pitchPt = (widthPt - 2 * EDGE_PT) / (timesMs.length - 1);
  const points = timesMs.map((ms, index) => {
    const depth = spreadMs === 0 ? 0.5 : (ms - fastestMs) / spreadMs;
    return {
      x: toTenths(EDGE_PT + index * pitchPt),
      y: toTenths(EDGE_PT + depth * (heightPt - 2 * EDGE_PT)),
      isFastest: depth === 0,
    };
  });
  const surface = points.map(({x, y}) => `${x} ${y}`).join('L');
  const dots = points
    .filter(({isFastest}) => isFastest || pitchPt >= LEAST_DOT_PITCH_PT)
    .map(({x, y, isFastest}) =>
      isFastest
        ? fastestShape(x, y)
        : `<circle cx="${x}" cy="${y}" r="1.2" fill="${paper}" stroke="${deep}" stroke-width="0.7"/>`,
    );
  return drawing(
    widthPt,
    heightPt,
    `<path d="M${surface}V${heightPt}H${EDGE_PT}z" fill="${water}"/>
    <path class="pace" d="M${surface}" fill="none" stroke="${deep}" stroke-width="0.9" stroke-linejoin="round"/>
    ${dots.join('')}`,
  );
}

/** Times in order as a water line, from the fastest at the top to the slowest. */
export function paceChart(
  timesMs: readonly number[],
  widthPt: number,
  heightPt: number,
): Box {
  if (widthPt < LEAST_WIDTH_FOR_AXIS_PT) {
    return plot(timesMs, widthPt, heightPt);
  }
  const ends = [Math.min(...timesMs), Math.max(...timesMs)].map(
    formatShortTime,
  );
  const axisPt = Math.max(
    AXIS_WIDTH_PT,
    ...ends.map(end => widestPt(end, 'label')),
  );
  return row([
    stack(
      ends.map(end => line(end, 'label', 'muted')),
      {className: 'spread start', widthPt: axisPt, heightPt},
    ),
    plot(timesMs, widthPt - axisPt, heightPt),
  ]);
}
