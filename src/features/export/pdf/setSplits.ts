import chunk from 'lodash/chunk';

import type {Swim} from 'domain/session';
import {setRowsOf, type SetRow} from 'domain/sets';
import {pacePer100Ms} from 'domain/splits';
import {formatShortTime} from 'domain/time';

import {line, row, stack} from './boxes';
import {repeatedHeading, sectionHeading} from './headings';
import {approximateMark, entrantName} from './marks';
import {blocksUnder, type Block, type Heading, type PageRoom} from './paginate';
import {CONTENT_WIDTH_PT} from './paper';
import {repeatLabeller} from './setTable';
import type {Sheet} from './sheet';
import {
  hasSplits,
  SPLIT_WIDTH_PT,
  splitGrid,
  SPLITS_PER_ROW,
} from './splitGrid';
import {INSET_PT} from './table';

const NAME_WIDTH_PT = 330;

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
      ? t(`swim.${swim.status}`)
      : t('document.pacePer100', {pace: formatShortTime(paceMs)});
  return row(
    [
      line(t('document.shortRepeat', {repeat}), 'sign'),
      line(approximateMark([swim]) + outcome, 'label', 'muted'),
    ],
    {className: 'inset spread', abovePt: 3.75},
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
    const roomPt = belowHeadingsPt - top.heightPt;
    return stack([top, splitGrid(sheet, swim, {chartWidthPt, roomPt})], {
      className: 'card',
      widthPt,
    });
  });
  return blocksUnder(
    [section, student],
    chunk(cards, swimsAcross).map(abreast =>
      row(abreast, {className: 'top ruled-below'}),
    ),
  );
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
