import sumBy from 'lodash/sumBy';

import type {Swim} from 'domain/session';
import {formatShortTime} from 'domain/time';

import {line, row, space, stack, type Box} from './boxes';
import {CONTENT_WIDTH_PT} from './paper';
import type {Sheet} from './sheet';

/** Between a row's edge and its content, on each side. */
export const INSET_PT = 6;
export const INNER_WIDTH_PT = CONTENT_WIDTH_PT - 2 * INSET_PT;

const GUTTER_PT = 3;

/** Ends a lead row's times, so that they sit nearer to it than to the next. */
export const AFTER_TIMES = space(1.5, 7.5);

export interface Column<Row> {
  head: string;
  /** One column leaves this out, and takes what the others leave. */
  widthPt?: number;
  align?: 'end';
  cell(item: Row, widthPt: number): Box | null;
}

export function table<Row>(columns: readonly Column<Row>[]) {
  const restPt = INNER_WIDTH_PT - sumBy(columns, column => column.widthPt ?? 0);
  const across = (draw: (column: Column<Row>, widthPt: number) => Box | null) =>
    columns.map(column => {
      const {widthPt = restPt, align} = column;
      return stack([draw(column, widthPt - GUTTER_PT)], {
        className: align,
        widthPt,
      });
    });
  const rowOf = (className: string, givePt: number) => (item: Row) =>
    row(
      [
        row(
          across((column, widthPt) => column.cell(item, widthPt)),
          {className: 'baseline'},
        ),
      ],
      {className, givePt, abovePt: 2.25, belowPt: 2.25},
    );

  return {
    columnHeads: row(
      across(({head}) => line(head, 'small', 'muted')),
      {className: 'inset', heightPt: 13.5},
    ),
    plainRow: rowOf('inset ruled-below', 6),
    /** Tinted, to head the times beneath it. */
    leadRow: rowOf('inset band', 3),
  };
}

export const disciplineColumns = ({
  labels,
  t,
}: Sheet): Column<{swim: Swim; count?: number}>[] => [
  {
    head: t('swim.style'),
    widthPt: 64,
    cell: ({swim}, widthPt) =>
      line(t(`swim.${swim.style}`), 'body', 'ink', widthPt),
  },
  {
    head: t('swim.distance'),
    widthPt: 56,
    align: 'end',
    cell: ({swim, count}, widthPt) =>
      line(
        (count ? `${count} × ` : '') + labels.distance(swim.distanceM),
        'body',
        'ink',
        widthPt,
      ),
  },
];

export const paceColumn = <Row>(
  {t}: Sheet,
  paceOf: (item: Row) => number | null,
): Column<Row> => ({
  head: t('document.pace'),
  widthPt: 64,
  align: 'end',
  cell(item, widthPt) {
    const paceMs = paceOf(item);
    return paceMs === null
      ? null
      : line(formatShortTime(paceMs), 'body', 'ink', widthPt);
  },
});
