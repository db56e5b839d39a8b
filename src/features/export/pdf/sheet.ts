import memoize from 'lodash/memoize';

import {bestImprovements} from 'domain/bests';
import {headlineOf, type ExportSource} from 'features/export/source';
import {createSwimLabels} from 'i18n/swimLabels';

export type Sheet = ReturnType<typeof sheetOf>;

/** What every part of the document reads, worked out once. */
export function sheetOf(source: ExportSource) {
  const {t} = source.translator;
  const labels = createSwimLabels(t, source.students);
  return {
    ...source,
    t,
    labels,
    // Translating is slow, and every lane has the same labels.
    splitLabel: memoize(
      labels.split,
      split => `${split.number} ${split.distanceM}`,
    ),
    headline: headlineOf(source),
    improvements: bestImprovements(source.session, source.history),
  };
}
