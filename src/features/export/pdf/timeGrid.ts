import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import {row, stack, type Box} from './boxes';
import {paceChart} from './paceChart';
import {INNER_WIDTH_PT} from './table';

/** A full row of cells; the chart takes what is left of the grid's width. */
export const CELLS_WIDTH_PT = 400;

const LEAST_TIMES_TO_CHART = 4;
const TALLEST_CHART_PT = 51;
const CHART_GUTTER_PT = 7.5;
const PADDING_PT = 1.5;
const ROW_GAP_PT = 1.5;
const ROW_GIVE_PT = 4.5;

interface TimeGrid {
  /** The lines of each cell. */
  cells: Box[][];
  cellsPerRow: number;
  align: 'start' | 'end';
  chartMs: number[];
  chartWidthPt?: number;
  /** Rows close up rather than outgrow this. */
  roomPt?: number;
}

/** Rows of times, with their chart beside them. */
export function timeGrid({
  cells,
  cellsPerRow,
  align,
  chartMs,
  chartWidthPt = INNER_WIDTH_PT - CELLS_WIDTH_PT,
  roomPt = Infinity,
}: TimeGrid): Box {
  const widthPt = CELLS_WIDTH_PT / cellsPerRow;
  const rows = chunk(cells, cellsPerRow);
  const tallestRowPt = Math.floor((roomPt - 2 * PADDING_PT) / rows.length);
  const times = stack(
    rows.map(cellsOfRow => {
      const naturalPt = Math.max(
        ...cellsOfRow.map(lines => sumBy(lines, 'heightPt')),
      );
      const heightPt = Math.min(naturalPt, tallestRowPt - ROW_GAP_PT);
      return row(
        cellsOfRow.map(lines =>
          stack(lines, {className: `cell ${align}`, widthPt, heightPt}),
        ),
        {heightPt: heightPt + ROW_GAP_PT, givePt: ROW_GIVE_PT},
      );
    }),
    {className: 'ruled-between'},
  );
  const chart =
    chartMs.length >= LEAST_TIMES_TO_CHART &&
    paceChart(
      chartMs,
      chartWidthPt - CHART_GUTTER_PT,
      Math.min(times.heightPt - ROW_GAP_PT, TALLEST_CHART_PT),
    );
  return row(
    [
      stack([chart], {
        className: 'centred',
        widthPt: chartWidthPt,
        abovePt: ROW_GAP_PT,
        givePt: ROW_GIVE_PT,
      }),
      times,
    ],
    {
      className: 'inset top',
      abovePt: PADDING_PT,
      belowPt: PADDING_PT,
    },
  );
}
