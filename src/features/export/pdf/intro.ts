import uniqBy from 'lodash/uniqBy';

import type {RaceEvent} from 'domain/session';
import {dotted} from 'i18n/swimLabels';

import {line, paragraph, row, space, stack} from './boxes';
import {repeatedHeading} from './headings';
import {balancedWidthPt, breakLines, widestPt} from './lineBreaks';
import {blocksUnder, type Block} from './paginate';
import {CONTENT_WIDTH_PT} from './paper';
import type {Sheet} from './sheet';

const GUTTER_PT = 6;

/** A long title is set smaller, in lines of about equal length. */
function title({headline}: Sheet) {
  const style =
    widestPt(headline, 'title') > CONTENT_WIDTH_PT ? 'longTitle' : 'title';
  return paragraph(
    headline,
    style,
    'ink',
    balancedWidthPt(headline, style, CONTENT_WIDTH_PT),
  );
}

const caption = (text: string) =>
  stack([line(text, 'small', 'deep')], {belowPt: 1.5});

const fact = (label: string, widthPt: number, value: string) =>
  stack(
    [caption(label), paragraph(value, 'fact', 'ink', widthPt - GUTTER_PT)],
    {widthPt},
  );

/** The event's name, unless the title has said it already. */
const eventText = ({headline, labels}: Sheet, event: RaceEvent) =>
  event.name && event.name !== headline ? event.name : labels.discipline(event);

function facts(sheet: Sheet) {
  const {session, labels, translator, t} = sheet;
  const {startedAt, pool, event, swims} = session;
  const extent = dotted(
    t('swim.swims', {count: swims.length}),
    t('swim.lanes', {count: uniqBy(swims, 'laneNumber').length}),
  );

  return row(
    [
      fact(t('document.date'), 150, translator.formatLongDate(startedAt)),
      fact(t('document.start'), 66, translator.formatTimeOfDay(startedAt)),
      fact(t('document.pool'), 160, labels.pool(pool)),
      fact(
        t(event ? 'document.event' : 'document.timed'),
        144,
        event ? eventText(sheet, event) : extent,
      ),
    ],
    {className: 'top'},
  );
}

/** A block for each line, so that notes can run over pages. */
function notes({session, t}: Sheet): Block[] {
  if (session.notes.trim() === '') {
    return [];
  }
  const heading = repeatedHeading(t, suffix =>
    stack([space(7.5, 3), caption(t('document.notes') + suffix)]),
  );
  // A run of empty lines counts as one, or it could fill a page with nothing.
  const lines = session.notes
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap(typed => breakLines(typed, 'note', CONTENT_WIDTH_PT));
  return blocksUnder(
    [heading],
    lines.map(text => line(text, 'note')),
  );
}

/** The title, when and where the session was swum, and the coach's notes. */
export function intro(sheet: Sheet): Block[] {
  return [
    ...blocksUnder(
      [],
      [stack([space(12, 6), title(sheet), space(6, 3), facts(sheet)])],
    ),
    ...notes(sheet),
  ];
}
