import compact from 'lodash/compact';

import {isSet} from 'domain/sets';
import {hasSplits} from 'domain/splits';

import {line, row, stack, type Box, type Tone} from './boxes';
import {markedFastest} from './marks';
import type {Sheet} from './sheet';

const meaning = (text: string) => line(text, 'label', 'muted');

const entry = (sign: string, tone: Tone, text: string) =>
  row([line(sign, 'sign', tone), meaning(text)], {className: 'close'});

/** Explains the marks that this session uses, and no others. */
export function legend({session, improvements, labels, t}: Sheet): Box {
  const {swims, pool} = session;
  const fastest = t(
    isSet(session) ? 'document.fastestLapOrRepeat' : 'document.fastestLap',
  );
  const achievements = [
    (isSet(session) || swims.some(hasSplits)) &&
      markedFastest(meaning(fastest)),
    improvements.size > 0 &&
      entry(
        t('document.personalBest'),
        'warm',
        t('document.personalBestKey', {length: labels.distance(pool.lengthM)}),
      ),
  ];
  const statuses = (['dnf', 'dq'] as const)
    .filter(status => swims.some(swim => swim.status === status))
    .map(status =>
      entry(t(`swim.${status}`), 'ink', t(`swim.${status}InFull`)),
    );
  const entries = compact([...achievements, ...statuses]);
  return stack([
    entries.length > 0 && row(entries, {className: 'apart', belowPt: 3}),
    swims.some(swim => swim.approximate) &&
      row([meaning(t('swim.approximateNote'))], {belowPt: 3}),
  ]);
}
