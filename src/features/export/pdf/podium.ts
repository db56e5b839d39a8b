import chunk from 'lodash/chunk';
import sumBy from 'lodash/sumBy';

import {podiumOf, type PodiumStep, type RankedSwim} from 'domain/ranking';
import type {Swim} from 'domain/session';
import {dotted, timeFrom} from 'i18n/swimLabels';

import {line, paragraph, row, space, stack, type Box} from './boxes';
import {entrantName, placeDisc} from './marks';
import {blocksUnder, type Block} from './paginate';
import {CONTENT_WIDTH_PT} from './paper';
import type {Sheet} from './sheet';

const STEP_HEIGHT_PT = {1: 48, 2: 37.5, 3: 28.5};
const MOST_ABREAST = 3;
const WIDEST_SPOT_PT = CONTENT_WIDTH_PT / 3;
const TALLEST_TEAM_PT = 45;
const GUTTER_PT = 6;

const abreast = ({swims}: PodiumStep) => Math.min(swims.length, MOST_ABREAST);

/** A relay's swimmers, two to a line. Long names are left to the table below. */
function teamLines({labels}: Sheet, {team}: Swim, widthPt: number): Box[] {
  const pairs = chunk(team.map(labels.student), 2).map(pair => dotted(...pair));
  const lines = pairs.map(pair => paragraph(pair, 'fine', 'muted', widthPt));
  return sumBy(lines, 'heightPt') <= TALLEST_TEAM_PT ? lines : [];
}

/** Swimmers who tied stand side by side on one wider step. */
function step(sheet: Sheet, shown: PodiumStep, spotPt: number): Box {
  const {place, swims, timeMs} = shown;
  const style = swims.length > MOST_ABREAST ? 'small' : 'time';
  const names = swims.map(swim =>
    stack(
      [
        entrantName(sheet, swim, spotPt - GUTTER_PT, style),
        ...teamLines(sheet, swim, spotPt - GUTTER_PT),
      ],
      {
        widthPt: spotPt,
        belowPt: 3,
      },
    ),
  );
  const block = row(
    [placeDisc(place, 18, 'time'), line(timeFrom(swims, timeMs), 'heading')],
    {
      className: `step step-${place} centred spaced`,
      heightPt: STEP_HEIGHT_PT[place],
    },
  );
  return stack(
    [
      ...chunk(names, MOST_ABREAST).map(rank =>
        row(rank, {className: 'centred bottom'}),
      ),
      block,
    ],
    {widthPt: spotPt * abreast(shown)},
  );
}

/** Nothing when nobody has a place. */
export function podium(sheet: Sheet, ranked: readonly RankedSwim[]): Block[] {
  const steps = podiumOf(ranked);
  if (steps.length === 0) {
    return [];
  }
  const spotPt = Math.min(
    WIDEST_SPOT_PT,
    CONTENT_WIDTH_PT / sumBy(steps, abreast),
  );
  const box = row(
    steps.map(shown => step(sheet, shown, spotPt)),
    {className: 'centred bottom'},
  );
  return blocksUnder([], [stack([space(12, 9), box])]);
}
