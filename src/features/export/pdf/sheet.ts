import {bestImprovements} from 'domain/bests';
import {headlineOf, type ExportSource} from 'features/export/source';
import {createSwimLabels} from 'i18n/swimLabels';

export type Sheet = ReturnType<typeof sheetOf>;

/** What every part of the document reads, worked out once. */
export const sheetOf = (source: ExportSource) => ({
  ...source,
  t: source.translator.t,
  labels: createSwimLabels(source.translator.t, source.students),
  headline: headlineOf(source),
  improvements: bestImprovements(source.session, source.history),
});
