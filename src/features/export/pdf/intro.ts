import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import {line, paragraph, row, stack} from './boxes';
import {breakLines} from './lineBreaks';
import {blocksUnder, type Block} from './paginate';
import {CONTENT_WIDTH_PT} from './paper';
import type {Sheet} from './sheet';
import {repeatedHeading} from './headings';

const GUTTER_PT = 6;
const NOTES_WIDTH_PT = CONTENT_WIDTH_PT - 12;

const fact = (label: string, widthPt: number, values: string[]) =>
  stack(
    [
      line(label, 'small', 'muted'),
      ...values.map(value =>
        paragraph(value, 'fact', 'ink', widthPt - GUTTER_PT),
      ),
    ],
    {widthPt},
  );

function facts({session, headline, labels, translator, t}: Sheet) {
  const {startedAt, pool, event, swims} = session;
  const extent = [
    t('swim.swims', {count: swims.length}),
    t('swim.lanes', {count: uniqBy(swims, 'laneNumber').length}),
  ].join(' · ');
  const subject = event
    ? [...without([event.name], headline, ''), labels.discipline(event)]
    : [extent];
  return row(
    [
      fact(t('document.date'), 150, [translator.formatLongDate(startedAt)]),
      fact(t('document.start'), 66, [translator.formatTimeOfDay(startedAt)]),
      fact(t('document.pool'), 160, [labels.pool(pool)]),
      fact(t(event ? 'document.event' : 'document.timed'), 144, subject),
    ],
    {className: 'top', abovePt: 6},
  );
}

/** A block for each line, so that notes can run over pages. */
function notes({session, t}: Sheet): Block[] {
  if (session.notes.trim() === '') {
    return [];
  }
  const heading = repeatedHeading(t, suffix =>
    stack([line(t('document.notes') + suffix, 'small', 'muted')], {
      abovePt: 7.5,
      belowPt: 1.5,
    }),
  );
  // A run of empty lines counts as one, or it could fill a page with nothing.
  const lines = session.notes
    .trim()
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap(typed => breakLines(typed, 'note', NOTES_WIDTH_PT));
  return blocksUnder(
    [heading],
    lines.map(text => stack([line(text, 'note')], {className: 'quoted'})),
  );
}

/** The title, when and where the session was swum, and the coach's notes. */
export function intro(sheet: Sheet): Block[] {
  const title = paragraph(sheet.headline, 'title', 'ink', CONTENT_WIDTH_PT);
  return [
    ...blocksUnder([], [stack([title, facts(sheet)], {abovePt: 13.5})]),
    ...notes(sheet),
  ];
}
