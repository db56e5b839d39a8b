import chunk from 'lodash/chunk';

import type {Swim} from 'domain/session';
import {setRowsOf, type SetRow} from 'domain/sets';
import {hasSplits, pacePer100Ms} from 'domain/splits';
import {formatShortTime} from 'domain/time';

import {line, row, stack} from './boxes';
import {repeatedHeading, sectionHeading} from './headings';
import {entrantName} from './marks';
import {
  blocksUnder,
  keptTogether,
  type Block,
  type Heading,
  type PageRoom,
} from './paginate';
import {CONTENT_WIDTH_PT} from './paper';
import {repeatLabeller} from './setTable';
import type {Sheet} from './sheet';
import {SPLIT_WIDTH_PT, splitGrid, SPLITS_PER_ROW} from './splitGrid';
import {AFTER_TIMES, INSET_PT} from './table';

const NAME_WIDTH_PT = 330;
/** Of the narrowest card, which has two splits. */
const CAPTION_HALF_PT = 58;

const studentHeading = (sheet: Sheet, swim: Swim) =>
  repeatedHeading(sheet.t, suffix =>
    row(
      [
        entrantName(sheet, swim, NAME_WIDTH_PT),
        line(sheet.labels.discipline(swim) + suffix, 'body'),
      ],
      {
        className: 'inset band spread',
        abovePt: 3.75,
        belowPt: 3.75,
      },
    ),
  );

function caption({t}: Sheet, swim: Swim, repeat: string) {
  const paceMs = pacePer100Ms(swim);
  const outcome =
    paceMs === null
      ? line(t(`swim.${swim.status}`), 'sign')
      : line(
          t('document.pacePer100', {pace: formatShortTime(paceMs)}),
          'label',
          'muted',
          CAPTION_HALF_PT,
        );
  return row(
    [
      line(
        t('document.shortRepeat', {repeat}),
        'badge',
        'ink',
        CAPTION_HALF_PT,
      ),
      outcome,
    ],
    {className: 'inset spread', abovePt: 3, heightPt: 7.5},
  );
}

/** Short swims share a row, so that it still holds up to eight splits. */
function studentSplits(
  sheet: Sheet,
  {swims}: SetRow,
  section: Heading,
  room: PageRoom,
): Block[] {
  const student = studentHeading(sheet, swims[0]);
  const labelOf = repeatLabeller(sheet, swims);
  const splitsAcross = Math.min(
    SPLITS_PER_ROW,
    Math.max(...swims.map(swim => swim.cumulativeMs.length)),
  );
  const swimsAcross = Math.floor(SPLITS_PER_ROW / splitsAcross);
  const widthPt = CONTENT_WIDTH_PT / swimsAcross;
  const chartWidthPt = widthPt - 2 * INSET_PT - splitsAcross * SPLIT_WIDTH_PT;
  const belowHeadingsPt =
    room.laterPt - section.continued.heightPt - student.continued.heightPt;

  const cards = swims.filter(hasSplits).map(swim => {
    const top = caption(sheet, swim, labelOf(swim));
    const roomPt = belowHeadingsPt - top.heightPt - AFTER_TIMES.heightPt;
    return stack([top, splitGrid(sheet, swim, {chartWidthPt, roomPt})], {
      className: 'card',
      widthPt,
    });
  });
  const rows = chunk(cards, swimsAcross).map((abreast, index, all) =>
    stack([
      row(abreast, {className: 'ruled-below'}),
      index === all.length - 1 && AFTER_TIMES,
    ]),
  );
  return blocksUnder([section, student], keptTogether(rows, room));
}

/** The splits of every repeat that has any, student by student. */
export function setSplits(sheet: Sheet, room: PageRoom): Block[] {
  const {session, t} = sheet;
  const section = sectionHeading(t, {
    title: t('document.splits'),
    hint: t('document.splitsKey'),
  });
  return setRowsOf(session.swims).flatMap(setRow =>
    studentSplits(sheet, setRow, section, room),
  );
}
