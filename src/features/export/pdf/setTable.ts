import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import uniq from 'lodash/uniq';

import type {Swim} from 'domain/session';
import {setRowsOf, type SetRow} from 'domain/sets';
import {isFinished, pacePer100Ms, totalMs} from 'domain/splits';
import {timeFrom} from 'i18n/swimLabels';

import {line, paragraph, stack, type Box} from './boxes';
import {sectionHeading} from './headings';
import {
  entrantName,
  FASTEST_MARK_PT,
  improvementText,
  laneChip,
  markedFastest,
} from './marks';
import {blocksUnder, type Block} from './paginate';
import type {Sheet} from './sheet';
import {
  AFTER_TIMES,
  disciplineColumns,
  paceColumn,
  table,
  type Column,
} from './table';
import {CELLS_WIDTH_PT, timeGrid} from './timeGrid';

const REPEATS_PER_ROW = 10;
const REPEATS_PER_BLOCK = 100;
const TIME_WIDTH_PT = CELLS_WIDTH_PT / REPEATS_PER_ROW - 1;

const lanesOf = (swims: readonly Swim[]) =>
  uniq(swims.map(swim => swim.laneNumber));

/** Each lane counts its own repeats, so a student who moved needs the lane too. */
export function repeatLabeller({t}: Sheet, swims: readonly Swim[]) {
  const changedLanes = lanesOf(swims).length > 1;
  return ({repeat, laneNumber}: Swim) =>
    changedLanes
      ? t('document.repeatInLane', {repeat, lane: laneNumber})
      : String(repeat);
}

type Series = ReturnType<typeof seriesOf>;

const seriesOf = (setRow: SetRow) => ({
  ...setRow,
  swim: setRow.swims[0],
  count: setRow.swims.length,
});

const averagePaceMs = ({finished: [swim], averageMs}: Series) =>
  swim && averageMs !== null
    ? pacePer100Ms({...swim, cumulativeMs: [averageMs]})
    : null;

const columns = (sheet: Sheet): Column<Series>[] => [
  {
    head: sheet.t('document.lane'),
    widthPt: 28,
    cell: ({swims}) => stack(lanesOf(swims).map(laneChip)),
  },
  {
    head: sheet.t('swim.student'),
    cell: ({swim}, widthPt) => entrantName(sheet, swim, widthPt),
  },
  ...disciplineColumns(sheet),
  {
    head: sheet.t('swim.best'),
    widthPt: 66,
    align: 'end',
    cell: ({fastest, bestMs}, widthPt) =>
      bestMs === null
        ? null
        : line(timeFrom(fastest, bestMs), 'time', 'ink', widthPt),
  },
  {
    head: sheet.t('swim.average'),
    widthPt: 66,
    align: 'end',
    cell: ({finished, averageMs}, widthPt) =>
      averageMs === null
        ? null
        : line(timeFrom(finished, averageMs), 'time', 'deep', widthPt),
  },
  paceColumn(sheet, averagePaceMs),
];

function remark({improvements, t}: Sheet, swim: Swim): Box | false {
  const improvementMs = improvements.get(swim.id);
  return improvementMs
    ? paragraph(
        improvementText(t, improvementMs),
        'sign',
        'warm',
        TIME_WIDTH_PT,
      )
    : !isFinished(swim) && line(t(`swim.${swim.status}`), 'sign');
}

function repeatGrid(sheet: Sheet, series: Series, swims: readonly Swim[]): Box {
  const {fastest, finished} = series;
  const labelOf = repeatLabeller(sheet, series.swims);
  function cell(swim: Swim) {
    const time = sheet.labels.finalTime(swim);
    const lines =
      fastest.length < finished.length && fastest.includes(swim)
        ? [
            markedFastest(
              line(
                labelOf(swim),
                'label',
                'warm',
                TIME_WIDTH_PT - FASTEST_MARK_PT,
              ),
            ),
            line(time, 'figure', 'warm', TIME_WIDTH_PT),
          ]
        : [
            line(labelOf(swim), 'label', 'deep'),
            line(
              time,
              'fine',
              isFinished(swim) ? 'ink' : 'muted',
              TIME_WIDTH_PT,
            ),
          ];
    return compact([...lines, remark(sheet, swim)]);
  }
  return timeGrid({
    cells: swims.map(cell),
    cellsPerRow: REPEATS_PER_ROW,
    align: 'end',
    chartMs: swims.filter(isFinished).map(totalMs),
  });
}

/** Students by repeats, with each one's best and average. */
export function setTable(sheet: Sheet): Block[] {
  const {session, t} = sheet;
  const {columnHeads, leadRow} = table(columns(sheet));
  const boxes = setRowsOf(session.swims)
    .map(seriesOf)
    .flatMap(series =>
      chunk(series.swims, REPEATS_PER_BLOCK).map(swims =>
        stack([leadRow(series), repeatGrid(sheet, series, swims), AFTER_TIMES]),
      ),
    );
  return blocksUnder(
    [sectionHeading(t, {title: t('document.set'), columnHeads})],
    boxes,
  );
}
