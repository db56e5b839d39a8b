import {rankSwims, unranked, type RankedSwim} from 'domain/ranking';
import {hasSplits} from 'domain/splits';
import type {MessageKey} from 'i18n';
import {dotted} from 'i18n/swimLabels';

import {stack} from './boxes';
import {sectionHeading} from './headings';
import {
  blocksUnder,
  keptTogether,
  paginate,
  type Block,
  type PageRoom,
} from './paginate';
import {podium} from './podium';
import {resultColumns} from './resultColumns';
import type {Sheet} from './sheet';
import {splitGrid} from './splitGrid';
import {AFTER_TIMES, table} from './table';

const hasDetail = ({swim}: RankedSwim) =>
  hasSplits(swim) || swim.team.length > 0;

/**
 * One swim a lane. Each result has its splits beneath it if all fit on the first
 * page after `intro`; otherwise the results come first, to be seen at a glance.
 */
export function results(
  sheet: Sheet,
  room: PageRoom,
  intro: readonly Block[],
): Block[] {
  const {
    session: {event, swims},
    labels,
    t,
  } = sheet;
  const rows = event ? rankSwims(swims) : swims.map(unranked);
  const {columnHeads, plainRow, leadRow} = table(resultColumns(sheet));
  const heading = (name: MessageKey, hint?: string) =>
    sectionHeading(t, {
      title: dotted(t(name), event && labels.discipline(event)),
      hint,
      columnHeads,
    });

  const steps = podium(sheet, rows);
  const overview = [
    ...steps,
    ...blocksUnder(
      [heading('document.results')],
      keptTogether(rows.map(plainRow), room),
    ),
  ];
  if (!rows.some(hasDetail)) {
    return overview;
  }

  const hint = t(event?.isRelay ? 'document.legsKey' : 'document.splitsKey');
  function detailed(name: MessageKey, shown: readonly RankedSwim[]) {
    const above = heading(name, hint);
    const boxes = shown.map(result => {
      const lead = leadRow(result);
      const roomPt =
        room.laterPt -
        above.continued.heightPt -
        lead.heightPt -
        AFTER_TIMES.heightPt;
      return stack([
        lead,
        hasDetail(result) && splitGrid(sheet, result.swim, {roomPt}),
        AFTER_TIMES,
      ]);
    });
    return blocksUnder([above], boxes);
  }

  const together = [...steps, ...detailed('document.results', rows)];
  return paginate([...intro, ...together], room).length === 1
    ? together
    : [...overview, ...detailed('document.splits', rows.filter(hasDetail))];
}
