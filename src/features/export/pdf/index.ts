import escape from 'lodash/escape';

import {BRAND_NAME} from 'assets/logo';
import {isSet} from 'domain/sets';
import type {ExportSource} from 'features/export/source';
import type {PdfRequest} from 'services/documents';

import {intro} from './intro';
import {pageFrame} from './pageFrame';
import {paginate} from './paginate';
import {paperFor} from './paper';
import {results} from './results';
import {setSplits} from './setSplits';
import {setTable} from './setTable';
import {sheetOf} from './sheet';
import {styles, type FontData} from './styles';

/** Android's renderer would run scripts and fetch addresses. */
const CONTENT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; font-src data:";

/** A session as self-contained HTML, already cut into pages of `paper`. */
export function sessionPdf(
  source: ExportSource,
  fontData: FontData,
): Pick<PdfRequest, 'html' | 'paper'> {
  const {language, country} = source.translator.locale;
  const sheet = sheetOf(source);
  const paper = paperFor(country);
  const {room, surround} = pageFrame(sheet, paper);
  const opening = intro(sheet);
  const times = isSet(source.session)
    ? [...setTable(sheet), ...setSplits(sheet, room)]
    : results(sheet, room, opening);
  const pages = surround(paginate([...opening, ...times], room));

  const html = `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<meta name="format-detection" content="telephone=no, date=no, address=no">
<title>${escape(sheet.headline)} · ${BRAND_NAME}</title>
<style>${styles(paper, fontData)}</style>
</head>
<body>${pages.map(page => page.html).join('')}</body>
</html>`;
  return {html, paper};
}
