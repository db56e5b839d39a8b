import {BRAND_NAME} from 'assets/logo';
import {sessionType} from 'domain/session';
import {dotted} from 'i18n/swimLabels';

import {line, paragraph, row, stack, type Box} from './boxes';
import {laneRope, wordmark} from './brand';
import {legend} from './legend';
import type {PageRoom} from './paginate';
import {CONTENT_WIDTH_PT, type Paper} from './paper';
import type {Sheet} from './sheet';

const TOP_MARGIN_PT = 27;
/** Left outside the page's box, so that no rounding can spill it onto a blank sheet. */
const BOTTOM_MARGIN_PT = 24;
const RUNNING_TITLE_WIDTH_PT = 420;

const brandBand = ({session, t}: Sheet) =>
  stack(
    [
      row(
        [
          wordmark(27, 'brand'),
          line(t(`document.${sessionType(session)}Sheet`), 'fact', 'deep'),
        ],
        {className: 'spread', belowPt: 7.5},
      ),
      laneRope(),
    ],
    {abovePt: TOP_MARGIN_PT},
  );

const runningHead = ({headline}: Sheet) =>
  row(
    [
      wordmark(16.5, 'time'),
      stack([paragraph(headline, 'name', 'deep', RUNNING_TITLE_WIDTH_PT)], {
        className: 'end',
      }),
    ],
    {className: 'spread', abovePt: TOP_MARGIN_PT},
  );

function folio({session, translator, t}: Sheet, page: number, pages: number) {
  const imprint = [
    BRAND_NAME,
    translator.formatLongDate(session.startedAt),
    t('document.handTimed'),
  ];
  return row(
    [
      line(dotted(...imprint), 'small', 'deep'),
      line(t('document.page', {page, pages}), 'small'),
    ],
    {className: 'spread ruled-above', heightPt: 15},
  );
}

/** What surrounds the content of each page, and the room that it leaves. */
export function pageFrame(sheet: Sheet, paper: Paper) {
  const firstHead = brandBand(sheet);
  const laterHead = runningHead(sheet);
  const key = stack([legend(sheet)], {abovePt: 6});
  const aboveFootPt =
    paper.heightPt -
    BOTTOM_MARGIN_PT -
    key.heightPt -
    folio(sheet, 1, 1).heightPt;
  const room: PageRoom = {
    firstPt: aboveFootPt - firstHead.heightPt,
    laterPt: aboveFootPt - laterHead.heightPt,
  };

  const surround = (pages: readonly Box[][]) =>
    pages.map((content, index) =>
      stack(
        [
          stack([index === 0 ? firstHead : laterHead, ...content], {
            heightPt: aboveFootPt,
          }),
          key,
          folio(sheet, index + 1, pages.length),
        ],
        {className: 'page', widthPt: CONTENT_WIDTH_PT},
      ),
    );

  return {room, surround};
}
