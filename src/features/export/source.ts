import type {Student} from 'domain/roster';
import {sessionType, type Session} from 'domain/session';
import {LANGUAGES} from 'domain/settings';
import {createTranslator, type Translator} from 'i18n';

/** All that an exported file is made from. */
export interface ExportSource {
  session: Session;
  /** Every saved session, to tell which times beat an earlier best. */
  history: readonly Session[];
  students: ReadonlyMap<string, Student>;
  translator: Translator;
}

/**
 * Exports carry the date anyway, so a session titled only with its date, in
 * whichever language it was saved, goes by its event or as training.
 */
export function headlineOf({session, translator}: ExportSource): string {
  const defaultTitles = LANGUAGES.map(language =>
    createTranslator({...translator.locale, language}).formatLongDate(
      session.startedAt,
    ),
  );
  const ownTitle = defaultTitles.includes(session.title) ? '' : session.title;
  return (
    ownTitle ||
    session.event?.name ||
    translator.t(`swim.${sessionType(session)}`)
  );
}
