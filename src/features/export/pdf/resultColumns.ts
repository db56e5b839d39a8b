import type {RankedSwim} from 'domain/ranking';
import type {Swim} from 'domain/session';
import {isFinished, pacePer100Ms} from 'domain/splits';
import {formatShortTime} from 'domain/time';

import {line, row, type Box} from './boxes';
import {entrantName, improvementText, laneChip, placeDisc} from './marks';
import type {Sheet} from './sheet';
import {disciplineColumns, paceColumn, type Column} from './table';

const PILL_PADDING_PT = 10;

const pill = (text: Box, kind = '') =>
  row([text], {className: `pill ${kind}`, heightPt: 12});

/** A new best was finished too, so it takes the place of "Finished". */
function statusMark(
  {improvements, t}: Sheet,
  swim: Swim,
  widthPt: number,
): Box {
  const improvementMs = improvements.get(swim.id);
  if (improvementMs) {
    const text = improvementText(t, improvementMs);
    return pill(line(text, 'badge', 'warm', widthPt - PILL_PADDING_PT), 'best');
  }
  const text = t(`swim.${swim.status}`);
  return isFinished(swim)
    ? line(text, 'body', 'muted')
    : pill(line(text, 'badge'));
}

/** In a competition all swam one style and distance, which the heading gives once. */
export function resultColumns(sheet: Sheet): Column<RankedSwim>[] {
  const {session, labels, t} = sheet;
  const column = {
    place: {
      head: t('document.place'),
      widthPt: 32,
      cell: ({place}) =>
        place === null ? null : placeDisc(place, 13.5, 'place'),
    },
    lane: {
      head: t('document.lane'),
      widthPt: 28,
      cell: ({swim}) => laneChip(swim.laneNumber),
    },
    entrant: {
      head: t(session.event?.isRelay ? 'document.team' : 'swim.student'),
      cell: ({swim}, widthPt) => entrantName(sheet, swim, widthPt),
    },
    time: {
      head: t('document.time'),
      widthPt: 66,
      align: 'end',
      cell: ({swim}, widthPt) =>
        isFinished(swim)
          ? line(labels.finalTime(swim), 'time', 'ink', widthPt)
          : line(labels.finalTime(swim), 'body', 'muted', widthPt),
    },
    gap: {
      head: t('document.gap'),
      widthPt: 52,
      align: 'end',
      cell: ({gapMs}, widthPt) =>
        gapMs
          ? line(`+${formatShortTime(gapMs)}`, 'body', 'ink', widthPt)
          : null,
    },
    pace: paceColumn<RankedSwim>(sheet, ({swim}) => pacePer100Ms(swim)),
    status: {
      head: t('swim.status'),
      widthPt: 72,
      align: 'end',
      cell: ({swim}, widthPt) => statusMark(sheet, swim, widthPt),
    },
  } satisfies Record<string, Column<RankedSwim>>;

  const {place, lane, entrant, time, gap, pace, status} = column;
  return session.event
    ? [place, lane, entrant, time, gap, pace, status]
    : [lane, entrant, ...disciplineColumns(sheet), time, pace, status];
}
