import escape from 'lodash/escape';

import {headlineOf, type ExportSource} from 'features/export/source';
import type {fonts} from 'theme/tokens';

import {paperFor} from './paper';

export function sessionPdf(
  source: ExportSource,
  fontData: Record<keyof typeof fonts, string>,
) {
  const face = `@font-face{font-family:Nunito;src:url(data:font/ttf;base64,${fontData.black})}`;
  return {
    html: `<!doctype html><style>${face}</style><h1 style="font-family:Nunito">${escape(headlineOf(source))}</h1>`,
    paper: paperFor(source.translator.locale.country),
  };
}
