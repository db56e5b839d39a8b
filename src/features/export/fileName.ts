import dayjs from 'dayjs';
import slugify from 'slugify';

import {BRAND_NAME} from 'assets/logo';
import {TITLE_LIMIT} from 'domain/session';

import {headlineOf, type ExportSource} from './source';

/** Like `Lanetap-2027-01-07-morning-set`: ASCII, without an extension. */
export function exportBaseName(source: ExportSource): string {
  const day = dayjs(source.session.startedAt).format('YYYY-MM-DD');
  // Left alone these would vanish, turning "20×50" into "2050".
  const words = headlineOf(source)
    .replace(/×/g, 'x')
    .replace(/[/:.,+_]/g, ' ');
  const slug = slugify(words, {
    lower: true,
    strict: true,
    locale: source.translator.locale.language,
  });
  // Symbols are spelled out, which can outgrow what a file system allows.
  return `${BRAND_NAME}-${day}-${slug.slice(0, TITLE_LIMIT)}`.replace(/-$/, '');
}
