import type {PdfRequest} from 'services/documents';

export type Paper = PdfRequest['paper'];

// Whole points, because Android drops the fraction.
const A4: Paper = {widthPt: 595, heightPt: 842};
const LETTER: Paper = {widthPt: 612, heightPt: 792};

/** From the Unicode CLDR's paper sizes. */
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** The same on both papers: only the side margins differ. */
export const CONTENT_WIDTH_PT = 520;

export const paperFor = (country: string) =>
  LETTER_COUNTRIES.includes(country) ? LETTER : A4;
