import type {Swim} from 'domain/session';
import {formatShortTime} from 'domain/time';
import type {Translate} from 'i18n';
import {PRINT_COLOURS} from 'theme/print';

import {drawing, line, paragraph, row, stack, type Box} from './boxes';
import type {TypeStyle} from './lineBreaks';
import type {Sheet} from './sheet';

export const FASTEST_MARK_PT = 7.5;

/** A diamond, so that it stands out from a chart's dots without colour. */
export const fastestShape = (x: number, y: number) =>
  `<path d="M${x} ${y}m0-2.5l2.5 2.5-2.5 2.5-2.5-2.5z" fill="${PRINT_COLOURS.warm}"/>`;

export const markedFastest = (text: Box) =>
  row([drawing(FASTEST_MARK_PT, 5.25, fastestShape(2.5, 2.5)), text], {
    className: 'baseline',
  });

export const laneChip = (laneNumber: number) =>
  stack([line(String(laneNumber), 'small', 'deep')], {
    className: 'chip',
    widthPt: 15,
    heightPt: 12,
  });

export const placeDisc = (place: number, sizePt: number, style: TypeStyle) =>
  stack([line(String(place), style)], {
    className: `disc place-${place}`,
    widthPt: sizePt,
    heightPt: sizePt,
  });

export const improvementText = (t: Translate, ms: number) =>
  `${t('document.personalBest')} −${formatShortTime(ms)}`;

/** "Unassigned" and "Deleted student" are set lighter than a name. */
export function entrantName(
  {labels, students}: Sheet,
  swim: Swim,
  widthPt: number,
  style: TypeStyle = 'name',
): Box {
  const isNamed =
    swim.studentId === null
      ? swim.team.length > 0
      : students.has(swim.studentId);
  return isNamed
    ? paragraph(labels.entrant(swim), style, 'ink', widthPt)
    : paragraph(labels.entrant(swim), 'body', 'muted', widthPt);
}
