import compact from 'lodash/compact';

import {legStroke, RELAY_LEGS} from 'domain/relay';
import type {Swim} from 'domain/session';
import {splitsOf, type Split} from 'domain/splits';
import {formatShortTime, formatTime} from 'domain/time';

import {line, paragraph, row, type Box} from './boxes';
import {FASTEST_MARK_PT, markedFastest} from './marks';
import type {Sheet} from './sheet';
import {CELLS_WIDTH_PT, timeGrid} from './timeGrid';

export const SPLITS_PER_ROW = 8;
export const SPLIT_WIDTH_PT = CELLS_WIDTH_PT / SPLITS_PER_ROW;

const TIME_WIDTH_PT = SPLIT_WIDTH_PT - 4;
const MARKED_TIME_WIDTH_PT = TIME_WIDTH_PT - FASTEST_MARK_PT;
const SWIMMER_WIDTH_PT = CELLS_WIDTH_PT / RELAY_LEGS - 2;

const times = (
  {labels}: Sheet,
  {number, cumulativeMs, lapMs, isFastest}: Split,
  swim: Swim,
) => [
  line(
    number === swim.cumulativeMs.length
      ? labels.finalTime(swim)
      : formatTime(cumulativeMs),
    'figure',
    'ink',
    TIME_WIDTH_PT,
  ),
  isFastest
    ? markedFastest(
        line(formatShortTime(lapMs), 'mark', 'warm', MARKED_TIME_WIDTH_PT),
      )
    : line(formatShortTime(lapMs), 'lap', 'ink', TIME_WIDTH_PT),
];

const splitCell = (sheet: Sheet, split: Split, swim: Swim) => [
  line(sheet.splitLabel(split), 'label', 'deep'),
  ...times(sheet, split, swim),
];

function legCell(sheet: Sheet, split: Split, swim: Swim) {
  const {labels, t} = sheet;
  const stroke = t(`swim.${legStroke(swim.style, split.number - 1)}`);
  return compact([
    line(`${sheet.splitLabel(split)} · ${stroke}`, 'label', 'deep'),
    split.swimmerId &&
      paragraph(
        labels.student(split.swimmerId),
        'body',
        'ink',
        SWIMMER_WIDTH_PT,
      ),
    row(times(sheet, split, swim), {className: 'spaced baseline'}),
  ]);
}

/** Every split of a swim, or every leg of a relay, no taller than `roomPt`. */
export function splitGrid(
  sheet: Sheet,
  swim: Swim,
  size: {chartWidthPt?: number; roomPt: number},
): Box {
  const {pool, event} = sheet.session;
  const splits = splitsOf(swim, pool.lengthM);
  const {cell, ...layout} = event?.isRelay
    ? ({cell: legCell, cellsPerRow: RELAY_LEGS, align: 'start'} as const)
    : ({cell: splitCell, cellsPerRow: SPLITS_PER_ROW, align: 'end'} as const);
  return timeGrid({
    ...size,
    ...layout,
    cells: splits.map(split => cell(sheet, split, swim)),
    chartMs: splits.map(split => split.lapMs),
  });
}
